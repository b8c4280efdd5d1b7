import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { meetings } from '@forum/core/features/meetings/tables';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { members } from '@forum/core/sync/system-tables';
import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';
import { useMemberName } from '@/data/use-members';
import { useRows } from '@/data/use-rows';

/** Returns a function from an id to the current name of its member, meeting, parked topic or action item. */
export function useTargetName(): (targetId: string | null) => string | undefined {
  const getMemberName = useMemberName();
  const memberRows = useRows(members);
  const meetingRows = useRows(meetings);
  const parkingRows = useRows(parkingItems);
  const actionRows = useRows(actionItems);
  return (targetId) => {
    const isTarget = ({ id }: { id: string }): boolean => id === targetId;
    const member = memberRows.find(isTarget);
    if (member) return getMemberName(member.id);
    const actionItem = actionRows.find(isTarget);
    if (actionItem) return capitalizeFirstWord(actionItem.text);
    return meetingRows.find(isTarget)?.title ?? parkingRows.find(isTarget)?.text;
  };
}

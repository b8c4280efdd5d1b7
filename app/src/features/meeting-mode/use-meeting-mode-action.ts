import { startMeeting } from '@forum/core/features/meeting-mode/commands';
import { LEAD_MEETING } from '@forum/core/features/meeting-mode/permissions';
import { planOpeningTurn } from '@forum/core/features/meeting-mode/turns';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { sortByPosition } from '@forum/core/features/meetings/agenda/timetable';
import { addMinutes, findNextMeeting, getEffectiveStatus, isStartable } from '@forum/core/features/meetings/schedule';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useRows } from '@/data/use-rows';
import { useRolePermission } from '@/features/meetings/roles/use-role-permission';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import type { ButtonProps } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';

/** Starting earlier than this before the scheduled start asks for confirmation. */
const EARLY_START_MINUTES = 60;

const EARLY_START_QUESTION = {
  title: 'Start this meeting early?',
  message: 'Everyone will see it as in progress. If you end it before it is due to begin, it goes back to Scheduled.',
  confirmLabel: 'Start now',
};

/** Returns the button that starts or opens meeting mode, or `undefined` if the member can do neither. */
export function useMeetingModeAction(meeting: Meeting): ButtonProps | undefined {
  const sync = useSync();
  const confirm = useConfirm();
  const now = useCurrentInstant();
  const canLead = useRolePermission(meeting.id, LEAD_MEETING);
  const isNext = findNextMeeting(useRows(meetings), now)?.id === meeting.id;
  const isEarly = addMinutes(now, EARLY_START_MINUTES) < meeting.startsAt;
  const href = `/meetings/${meeting.id}/live` as const;

  const start = useAction(async () => {
    if (isEarly && !(await confirm(EARLY_START_QUESTION))) return;
    const items = sortByPosition(await sync.listRows(agendaItems, { meetingId: meeting.id }));
    const issuedAt = new Date(sync.getServerTime()).toISOString();
    await sync.execute(startMeeting, { meetingId: meeting.id, issuedAt, turn: planOpeningTurn(items) });
    router.navigate(href);
  });

  if (getEffectiveStatus(meeting, now) === 'in_progress') return { icon: Timer, label: 'Open meeting mode', href };
  if (!canLead || !isStartable(meeting, now) || (isEarly && !isNext)) return undefined;
  return { icon: Timer, label: 'Start meeting', variant: isEarly ? 'secondary' : 'primary', onPress: start.run };
}

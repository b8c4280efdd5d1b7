import { actionItems } from '@forum/core/features/meetings/actions/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { ActionItemsSection } from './action-items-section';

export function MeetingActionsSection({ meeting }: { meeting: Meeting }): ReactElement {
  const items = useRows(actionItems, { meetingId: meeting.id });
  return <ActionItemsSection title="Action items" items={items} rowDetail="owner" />;
}

import { deepDives } from '@forum/core/features/deep-dives/tables';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { findNextMeeting } from '@forum/core/features/meetings/schedule';
import { meetings } from '@forum/core/features/meetings/tables';
import { buildScheduleArgs } from '@forum/core/features/parking-lot/agenda';
import { scheduleParkingItem } from '@forum/core/features/parking-lot/commands';
import { getAgendaItemId } from '@forum/core/features/parking-lot/item-rules';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRow } from '@/data/use-row';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '@/features/meetings/use-current-instant';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function NextAgendaButton({ item }: { item: ParkingItem }): ReactElement | null {
  const execute = useExecute();
  const meeting = findNextMeeting(useRows(meetings), useCurrentInstant());
  const agendaItem = useRow(agendaItems, meeting && getAgendaItemId(item.id, meeting.id));
  const hasDeepDive = useRows(deepDives, { parkingItemId: item.id }).length > 0;

  if (hasDeepDive) return null;
  if (!meeting) return <Button variant="secondary" label="Schedule a meeting to discuss it" href="/meetings/new" />;
  if (agendaItem) return <Notice icon={CalendarCheck} title={`On the agenda of ${meeting.title}`} />;
  return (
    <Button
      icon={CalendarPlus}
      label="Put on the next agenda"
      onPress={() => execute(scheduleParkingItem, buildScheduleArgs(item, meeting.id))}
    />
  );
}

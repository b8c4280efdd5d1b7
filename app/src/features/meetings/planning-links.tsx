import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { Chip } from '@/ui/chip';
import { Row, type StackProps } from '@/ui/layout';

export function PlanningLinks({ justify }: Pick<StackProps, 'justify'>): ReactElement {
  return (
    <Row wrap gap="sm" justify={justify}>
      <Chip icon={CalendarRange} label="Plan a year" href="/meetings/series" />
      <Chip icon={Vote} label="Find a date" href="/meetings/polls/new" />
    </Row>
  );
}

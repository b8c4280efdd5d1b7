import { listDates } from '@forum/core/features/wellness/days';
import { formatDate, formatRelativeDateTime } from '@forum/core/time/format';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useNow, useTimeZone, useToday } from '@/data/use-now';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { DayList } from './charts/day-list';
import { PeriodControl, useDayCount } from './charts/period-control';
import { ScoreChart } from './charts/score-chart';
import { useGroupTrends, type GroupTrends } from './use-group-trends';
import { Wheel } from './wheel/wheel';

function GroupFigures({ trends, today }: { trends: GroupTrends; today: string }): ReactElement {
  const [dayCount] = useDayCount();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const averagesByDate = new Map(trends.days.map(({ date, averages }) => [date, averages]));
  // Stored figures can end before today. Later days are unknown, so they are not listed as hidden.
  const days = listDates(trends.endDate, dayCount).map((date) => ({ date, scores: averagesByDate.get(date) }));
  const selectedDay = trends.days.find(({ date }) => date === selectedDate);
  return (
    <>
      <PeriodControl />
      {days.some(({ scores }) => scores) ? (
        <ScoreChart days={days} onSelectDate={setSelectedDate} />
      ) : (
        <Card>
          <EmptyState
            icon={Users}
            title="No averages yet"
            message="A day appears once three members have checked in."
          />
        </Card>
      )}
      <DayList days={days} today={today} onSelectDate={setSelectedDate} />
      <Text variant="small" tone="muted">
        Each figure is the average of at least three members, to the nearest half point. Nobody sees who checked in, or
        how many did.
      </Text>
      {selectedDay && (
        <Sheet title={formatDate(selectedDay.date, 'long')} onClose={() => setSelectedDate(null)}>
          <Wheel label="Group average" scores={selectedDay.averages} />
        </Sheet>
      )}
    </>
  );
}

function StaleFiguresNotice({ title, fetchedAt }: { title: string; fetchedAt: number }): ReactElement {
  const fetchTime = formatRelativeDateTime(fetchedAt, useNow(), useTimeZone());
  return <Notice tone="warning" title={title} message={`Showing the last figures you saw (${fetchTime}).`} />;
}

export function GroupTrendsScreen(): ReactElement {
  const today = useToday();
  const { trends, failure, refreshTrends } = useGroupTrends(today);
  return (
    <Screen
      title="Group trends"
      subtitle={
        <Text variant="small" tone="muted">
          The latest check-ins may be left out to keep them anonymous.
        </Text>
      }
      back={{ label: 'History', href: '/wellness/history' }}
      actions={<IconButton label="Refresh" icon={RefreshCw} onPress={refreshTrends} />}
      gap="lg"
    >
      {trends && failure && <StaleFiguresNotice title={failure.title} fetchedAt={trends.fetchedAt} />}
      {trends && <GroupFigures trends={trends} today={today} />}
      {!trends && failure && (
        <EmptyState icon={Users} {...failure} action={{ label: 'Try again', onPress: refreshTrends }} />
      )}
      {!trends && !failure && <LoadingState />}
    </Screen>
  );
}

import { listDates, MAX_PERIOD_DAYS } from '@forum/core/features/wellness/days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconText } from '@/ui/icon-text';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { DayList } from './charts/day-list';
import { PeriodControl, useDayCount } from './charts/period-control';
import { ScoreChart } from './charts/score-chart';
import { CheckInSheet } from './check-in-sheet';
import { useCheckIns } from './use-check-ins';

function History(): ReactElement {
  const today = useToday();
  const [dayCount] = useDayCount();
  const dates = listDates(today, dayCount);
  const checkIns = useCheckIns(today, MAX_PERIOD_DAYS)?.filter(({ date }) => dates.includes(date));
  const isReceivingRows = useSyncStatus((status) => status.isBackfilling && status.connection === 'online');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  if (!checkIns || (checkIns.length === 0 && isReceivingRows)) return <LoadingState />;
  if (checkIns.length === 0) {
    return (
      <EmptyState
        icon={HeartPulse}
        title={`No check-ins in the last ${dayCount} days`}
        message="Ten seconds a day is enough to see a pattern."
        action={{ label: 'Start check-in', href: '/wellness', linkMode: 'dismissTo' }}
      />
    );
  }

  const scoresByDate = new Map(checkIns.map(({ date, scores }) => [date, scores]));
  const days = dates.map((date) => ({ date, scores: scoresByDate.get(date) }));
  const selectedCheckIn = checkIns.find(({ date }) => date === selectedDate);
  return (
    <>
      <ScoreChart days={days} onSelectDate={setSelectedDate} />
      <DayList days={checkIns} today={today} onSelectDate={setSelectedDate} />
      {selectedCheckIn && <CheckInSheet checkIn={selectedCheckIn} onClose={() => setSelectedDate(null)} />}
    </>
  );
}

export function HistoryScreen(): ReactElement {
  return (
    <Screen
      title="History"
      subtitle={<IconText icon={LockKeyhole}>Only you can see this</IconText>}
      back={{ label: 'Wellness', href: '/wellness' }}
      actions={<Button variant="text" icon={Users} label="Group trends" href="/wellness/trends" />}
      gap="lg"
    >
      <PeriodControl />
      <History />
    </Screen>
  );
}

import { MAX_PERIOD_DAYS } from '@forum/core/features/wellness/days';
import type { ReactElement } from 'react';
import { useDeviceValue } from '@/data/use-device-value';
import { SegmentedControl } from '@/ui/segmented-control';

const PERIOD_OPTIONS = [7, 30, MAX_PERIOD_DAYS].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

/** The period that History and Group trends show, remembered on this device. */
export function useDayCount(): [number, (dayCount: number) => void] {
  return useDeviceValue('wellness/day-count', 7);
}

export function PeriodControl(): ReactElement {
  const [dayCount, setDayCount] = useDayCount();
  return <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />;
}

import { formatDate } from '@forum/core/time/format';
import { useMemo, type ReactElement } from 'react';
import { Select } from '@/ui/select';
import { useUpdateMonths } from './use-update-months';

interface MonthSelectProps {
  month: string;
  onChange: (month: string) => unknown;
}

export function MonthSelect({ month, onChange }: MonthSelectProps): ReactElement {
  const months = useUpdateMonths();
  const options = useMemo(() => months.map((value) => ({ value, label: formatDate(value, 'monthYear') })), [months]);
  return (
    <Select
      variant="text"
      label="Month"
      options={options}
      value={month}
      placeholder={formatDate(month, 'monthYear')}
      onChange={onChange}
    />
  );
}

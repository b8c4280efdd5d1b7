import { attendanceMarks } from '@forum/core/features/attendance/tables';
import { groupMarksByYear } from '@forum/core/features/attendance/tally';
import { meetings } from '@forum/core/features/meetings/tables';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { TallyTable } from './tally-table';

function YearTally(): ReactElement {
  const marksByYear = groupMarksByYear(useRows(attendanceMarks), useRows(meetings));
  const years = [...marksByYear.keys()].sort().reverse();
  const [selectedYear, setSelectedYear] = useState<string>();
  const year = selectedYear ?? years[0];
  if (year === undefined) {
    return (
      <EmptyState
        icon={UserCheck}
        title="No attendance yet"
        message="Once a meeting starts, its scribe marks who is present, late or absent."
        action={{ label: 'See meetings', href: '/meetings', linkMode: 'dismissTo' }}
      />
    );
  }
  const marks = marksByYear.get(year) ?? [];
  const meetingCount = new Set(marks.map(({ meetingId }) => meetingId)).size;
  return (
    <Stack gap="xs">
      <Row justify="between">
        <Select
          variant="text"
          label="Year"
          options={years.map((value) => ({ value, label: value }))}
          value={year}
          onChange={setSelectedYear}
        />
        <Text variant="small" tone="muted">
          {meetingCount} {meetingCount === 1 ? 'meeting' : 'meetings'}
        </Text>
      </Row>
      <TallyTable marks={marks} />
    </Stack>
  );
}

export function AttendanceScreen(): ReactElement {
  return (
    <Screen
      title="Attendance"
      subtitle="As marked by each meeting’s scribe."
      back={{ label: 'More', href: '/more' }}
      gap="md"
    >
      <YearTally />
    </Screen>
  );
}

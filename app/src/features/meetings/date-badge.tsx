import type { Meeting } from '@forum/core/features/meetings/tables';
import { formatDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import type { ReactElement } from 'react';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { sizes } from '@/ui/tokens';

export function DateBadge({ meeting, isNext }: { meeting: Meeting; isNext: boolean }): ReactElement {
  const date = getPlainDate(meeting.startsAt, meeting.timeZone);
  return (
    <Stack align="center" gap="xxs" style={{ minWidth: sizes.compactControl }}>
      <Text variant="overline" tone={isNext ? 'accent' : 'muted'}>
        {formatDate(date, 'monthShort')}
      </Text>
      <Text variant="title">{formatDate(date, 'day')}</Text>
    </Stack>
  );
}

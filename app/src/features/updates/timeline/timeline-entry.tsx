import { attachOutcomes } from '@forum/core/features/updates/big-rocks';
import { MAX_RATING, SECTIONS, type UpdateContent } from '@forum/core/features/updates/content';
import type { OwnUpdate } from '@forum/core/features/updates/draft';
import { SECTION_LABELS } from '@forum/core/features/updates/labels';
import { formatDate } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { Group } from '@/ui/group';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { ReviewedRockRow } from '../reviewed-rock-row';
import { SECTION_COLORS } from './section-colors';

interface TimelineEntryProps {
  update: OwnUpdate;
  /** The following month's update, which says what became of this month's big rocks. */
  nextContent: UpdateContent | undefined;
}

export function TimelineEntry({ update: { month, content, shared }, nextContent }: TimelineEntryProps): ReactElement {
  return (
    <Group>
      <ListRow
        title={<Text variant="heading">{formatDate(month, 'monthYear')}</Text>}
        trailing={shared ? 'Shared' : 'Private draft'}
        href={`/updates?month=${month}`}
        linkMode="dismissTo"
      />
      {SECTIONS.map((section) => {
        const { rating, bigRocks } = content.sections[section];
        if (rating === null && bigRocks.length === 0) return null;
        return (
          <Stack key={section} gap="sm" paddingY="md">
            <Row gap="sm">
              <Stack background={SECTION_COLORS[section]} radius="pill" padding="xs" />
              <Text variant="overline" tone="muted">
                {SECTION_LABELS[section]}
                {rating !== null && ` · ${rating} of ${MAX_RATING}`}
              </Text>
            </Row>
            {attachOutcomes(bigRocks, nextContent?.sections[section].rockReviews).map((rock, index) => (
              <ReviewedRockRow key={index} rock={rock} />
            ))}
          </Stack>
        );
      })}
    </Group>
  );
}

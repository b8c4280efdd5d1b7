import { MAX_RATING, SECTIONS, type Section } from '@forum/core/features/updates/content';
import type { OwnUpdate } from '@forum/core/features/updates/draft';
import { SECTION_LABELS } from '@forum/core/features/updates/labels';
import { addMonths } from '@forum/core/features/updates/months';
import { formatDate } from '@forum/core/time/format';
import { rangeRight } from 'es-toolkit/math/rangeRight';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing, typography } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { useOwnUpdates } from '../use-own-updates';
import { SECTION_COLORS } from './section-colors';

const BAR_HEIGHT_PER_POINT = 4;

interface RatingBarsProps {
  section: Section;
  months: readonly string[];
  updates: readonly OwnUpdate[];
}

function RatingBars({ section, months, updates }: RatingBarsProps): ReactElement {
  const points = months.map((month) => ({
    month,
    rating: updates.find((update) => update.month === month)?.content.sections[section].rating,
  }));
  const figures = points.flatMap(({ month, rating }) => (rating ? `${formatDate(month, 'month')} ${rating}` : []));
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${SECTION_LABELS[section]} ratings: ${figures.join(', ') || 'none'}`}
      gap="xs"
    >
      <Text variant="overline" tone="muted">
        {SECTION_LABELS[section]}
      </Text>
      <Row align="end" style={styles.bars}>
        {points.map(({ month, rating }) => (
          <Stack key={month} grow align="center" gap="xxs">
            <Text variant="caption">{rating}</Text>
            <Stack
              background={rating ? SECTION_COLORS[section] : 'hairline'}
              style={[styles.bar, rating ? { height: rating * BAR_HEIGHT_PER_POINT } : null]}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

/** One row of bars per section, up to `lastMonth`. A month without a rating leaves a gap. */
export function RatingChart({ lastMonth }: { lastMonth: string }): ReactElement {
  const monthCount = useIsLaptop() ? 12 : 8;
  const months = useMemo(
    () => rangeRight(monthCount).map((offset) => addMonths(lastMonth, -offset)),
    [monthCount, lastMonth],
  );
  const updates = useOwnUpdates(months) ?? [];
  return (
    <Card gap="lg">
      {SECTIONS.map((section) => (
        <RatingBars key={section} section={section} months={months} updates={updates} />
      ))}
      <Row aria-hidden>
        {months.map((month) => (
          <Text key={month} grow variant="caption" tone="muted" align="center" numberOfLines={1}>
            {formatDate(month, 'monthShort')}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of a top rating, so that the page does not shift when the ratings have loaded.
  bars: { minHeight: MAX_RATING * BAR_HEIGHT_PER_POINT + spacing.xxs + typography.caption.lineHeight },
  bar: { width: spacing.xl, height: spacing.xxs, borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
});

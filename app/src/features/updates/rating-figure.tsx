import { MAX_RATING } from '@forum/core/features/updates/content';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/ui/text';
import { typography } from '@/ui/tokens';

/** Reads "7 of 10". */
export function RatingFigure({ rating, ...props }: TextProps & { rating: number | null }): ReactElement {
  return (
    <Text variant="title" align="right" tone={rating === null ? 'muted' : 'text'} {...props}>
      {rating ?? '–'}
      <Text variant="small" tone="muted" style={{ lineHeight: typography.title.lineHeight }}>
        {` of ${MAX_RATING}`}
      </Text>
    </Text>
  );
}

import { MAX_RATING, MIN_RATING } from '@forum/core/features/updates/content';
import type { ReactElement } from 'react';
import { Row } from '@/ui/layout';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { RatingFigure } from '../rating-figure';

/** The slider's leftmost position, which stands for no rating. */
const UNRATED = MIN_RATING - 1;
/** Fits "10 of 10", so that the track keeps its length while it is dragged. */
const FIGURE_WIDTH = 64;

interface RatingSliderProps {
  label: string;
  rating: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingSlider({ label, rating, onChange }: RatingSliderProps): ReactElement {
  return (
    <Row gap="md">
      <Text aria-hidden variant="overline" tone="muted">
        Rating
      </Text>
      <Slider
        label={label}
        min={UNRATED}
        max={MAX_RATING}
        value={rating ?? UNRATED}
        onChange={(value) => onChange(value === UNRATED ? null : value)}
      />
      <RatingFigure aria-hidden rating={rating} style={{ minWidth: FIGURE_WIDTH }} />
    </Row>
  );
}

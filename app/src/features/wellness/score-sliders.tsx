import {
  DIMENSION_LABELS,
  DIMENSIONS,
  MAX_SCORE,
  MIN_SCORE,
  type Dimension,
  type Scores,
} from '@forum/core/features/wellness/scores';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Stack } from '@/ui/layout';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';

const LABEL_WIDTH = 100;
const VALUE_WIDTH = 20;
/** With less room than this beside a large label, the slider wraps below it. */
const MIN_SLIDER_WIDTH = 160;

interface ScoreSlidersProps {
  scores: Scores;
  onChange: (dimension: Dimension, score: number) => void;
}

/** The texts are hidden from screen readers, because each slider announces its own name and value. */
export function ScoreSliders({ scores, onChange }: ScoreSlidersProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack>
      {DIMENSIONS.map((dimension) => (
        <Row key={dimension} gap="md" wrap>
          <Text aria-hidden style={{ width: LABEL_WIDTH * fontScale }}>
            {DIMENSION_LABELS[dimension]}
          </Text>
          <Row grow gap="md" style={{ minWidth: MIN_SLIDER_WIDTH }}>
            <Slider
              label={DIMENSION_LABELS[dimension]}
              color={dimension}
              min={MIN_SCORE}
              max={MAX_SCORE}
              value={scores[dimension]}
              onChange={(score) => onChange(dimension, score)}
            />
            <Text aria-hidden weight="semibold" align="right" tabular style={{ minWidth: VALUE_WIDTH * fontScale }}>
              {scores[dimension]}
            </Text>
          </Row>
        </Row>
      ))}
    </Stack>
  );
}

import {
  describeScores,
  DIMENSION_LABELS,
  formatOverallScore,
  type Dimension,
  type Scores,
} from '@forum/core/features/wellness/scores';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent, type TextStyle } from 'react-native';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { WheelGraphic } from './wheel-graphic';
import { WheelInput } from './wheel-input';

const MIN_DIAMETER = 132;
const MAX_DIAMETER = 320;
/** The width of the longest label in each text variant. */
const LABEL_WIDTHS = { small: 86, caption: 74 };
/** Below this width the labels shrink, to leave more room for the wheel. */
const COMPACT_WIDTH = 340;

interface WheelProps {
  /** The wheel's name for screen readers. */
  label: string;
  scores: Scores;
  /** Makes the sectors draggable. A read-only wheel shows each score beside its label instead. */
  onChange?: (dimension: Dimension, score: number) => void;
}

/** The labelled wellness wheel, as large as its parent's width allows. */
export function Wheel({ label, scores, onChange }: WheelProps): ReactElement {
  const [width, setWidth] = useState(COMPACT_WIDTH);
  const labelVariant = width < COMPACT_WIDTH ? 'caption' : 'small';
  // A label with a score is two lines high, and would touch the rim without a gap.
  const labelGap = onChange ? 'none' : 'xs';
  const diameter = clamp(width - 2 * (LABEL_WIDTHS[labelVariant] + spacing[labelGap]), MIN_DIAMETER, MAX_DIAMETER);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another reports a width of zero.
    if (layout.width > 0) setWidth(layout.width);
  }

  function renderLabel(dimension: Dimension, align: 'start' | 'center' | 'end'): ReactElement {
    return (
      <Stack align={align}>
        <Text variant={labelVariant} tone="muted" numberOfLines={1} adjustsFontSizeToFit>
          {DIMENSION_LABELS[dimension]}
        </Text>
        {!onChange && <Text weight="semibold">{scores[dimension]}</Text>}
      </Stack>
    );
  }

  return (
    <Stack accessible role="img" aria-label={`${label}: ${describeScores(scores)}`} gap="xs" onLayout={handleLayout}>
      {renderLabel('business', 'center')}
      <Row align="stretch" gap={labelGap}>
        <Stack grow justify="around">
          {renderLabel('energy', 'end')}
          {renderLabel('relationships', 'end')}
        </Stack>
        <Stack>
          {onChange ? (
            <WheelInput scores={scores} diameter={diameter} onChange={onChange} />
          ) : (
            <WheelGraphic scores={scores} diameter={diameter} backdrop="background" />
          )}
          <Stack align="center" justify="center" style={styles.hub}>
            <Text variant="heading" allowFontScaling={false} style={getHubTextStyle(diameter)}>
              {formatOverallScore(scores)}
            </Text>
          </Stack>
        </Stack>
        <Stack grow justify="around">
          {renderLabel('family', 'start')}
          {renderLabel('health', 'start')}
        </Stack>
      </Row>
      {renderLabel('emotional', 'center')}
    </Stack>
  );
}

/** The overall score scales with the hub. Newsreader sits high in its line box, which the padding corrects. */
function getHubTextStyle(diameter: number): TextStyle {
  const fontSize = Math.round(diameter * 0.11);
  return { fontSize, lineHeight: fontSize * 1.2, paddingTop: fontSize * 0.15 };
}

const styles = StyleSheet.create({
  hub: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

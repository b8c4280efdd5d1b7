import { DIMENSION_LABELS, DIMENSIONS, type Dimension } from '@forum/core/features/wellness/scores';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row, Stack } from '@/ui/layout';
import { spacing } from '@/ui/tokens';
import type { DayScores } from './day-scores';
import { LazyScoreLines } from './lazy-score-lines';

const CHART_HEIGHT = 226;

interface ScoreChartProps {
  days: readonly DayScores[];
  onSelectDate: (date: string) => void;
}

/** The line chart with its legend, which also filters the dimensions. */
export function ScoreChart({ days, onSelectDate }: ScoreChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedDimensions, setSelectedDimensions] = useState<Dimension[]>([]);
  const isUnfiltered = selectedDimensions.length === 0;
  const dimensions = isUnfiltered ? DIMENSIONS : selectedDimensions;
  return (
    <Stack gap="sm">
      <Card paddingX="md">
        <Stack
          accessible
          role="img"
          aria-label={`Line chart of ${days.length} days. The list has the same figures.`}
          style={{ height: CHART_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <LazyScoreLines
              days={days}
              dimensions={dimensions}
              width={width}
              height={CHART_HEIGHT}
              onSelectDate={onSelectDate}
            />
          )}
        </Stack>
      </Card>
      <Row role="group" aria-label="Dimensions" wrap style={{ columnGap: spacing.sm }}>
        <Chip label="All" selected={isUnfiltered} onPress={() => setSelectedDimensions([])} />
        {DIMENSIONS.map((dimension) => (
          <Chip
            key={dimension}
            label={DIMENSION_LABELS[dimension]}
            swatch={dimension}
            selected={selectedDimensions.includes(dimension)}
            onPress={() => setSelectedDimensions(xor(selectedDimensions, [dimension]))}
          />
        ))}
      </Row>
    </Stack>
  );
}

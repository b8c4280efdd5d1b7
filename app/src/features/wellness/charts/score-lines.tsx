import { getPlottedScore } from '@forum/core/features/wellness/plotted-score';
import { MAX_SCORE, type Dimension } from '@forum/core/features/wellness/scores';
import { formatDate } from '@forum/core/time/format';
import { minBy } from 'es-toolkit/array/minBy';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing, typography } from '@/ui/tokens';
import type { DayScores } from './day-scores';

/** The library's margin above the plot, plus the date labels below it. */
const VERTICAL_MARGIN = 36;
const Y_AXIS_WIDTH = 20;
const PLOT_PADDING = spacing.lg;
const DATE_LABEL_WIDTH = 44;
const MIN_DATE_LABEL_SPACING = 64;
/** With days closer together than this, only a day that no line reaches gets a dot. */
const MIN_DOT_SPACING = 16;

export interface ScoreLinesProps {
  /** Consecutive days, oldest first. */
  days: readonly DayScores[];
  dimensions: readonly Dimension[];
  width: number;
  height: number;
  onSelectDate: (date: string) => void;
}

/** One line per dimension, interrupted at each day without scores. A tap selects the nearest day that has them. */
export function ScoreLines({ days, dimensions, width, height, onSelectDate }: ScoreLinesProps): ReactElement {
  const colors = useColors();
  const daySpacing = (width - Y_AXIS_WIDTH - 2 * PLOT_PADDING) / (days.length - 1);
  const hasAllDots = daySpacing >= MIN_DOT_SPACING;
  const labelInterval = Math.ceil(MIN_DATE_LABEL_SPACING / daySpacing);
  const points = days.map((day, index) => ({
    ...day,
    x: Y_AXIS_WIDTH + PLOT_PADDING + index * daySpacing,
    hasDot: hasAllDots || (!days[index - 1]?.scores && !days[index + 1]?.scores),
    hasLabel: (days.length - 1 - index) % labelInterval === 0,
  }));
  const dataSet = dimensions.map((dimension): DataSet => ({
    color: colors[dimension],
    dataPointsColor: colors[dimension],
    dataPointsRadius: hasAllDots ? 3 : 2,
    data: points.map(({ scores, hasDot }) => ({
      value: scores && getPlottedScore(scores, dimension, dimensions),
      hideDataPoint: !hasDot,
    })),
  }));

  function selectNearestDay({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const nearestPoint = minBy(
      points.filter(({ scores }) => scores),
      ({ x }) => Math.abs(x - locationX),
    );
    if (nearestPoint) onSelectDate(nearestPoint.date);
  }

  return (
    <View
      testID="score-lines"
      style={styles.touchArea}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestDay}
    >
      <View aria-hidden style={[styles.drawing, { height }]}>
        <LineChart
          // LineChart does not recompute its lines when only `dataSet` changes.
          key={JSON.stringify(dataSet)}
          dataSet={dataSet}
          interpolateMissingValues={false}
          extrapolateMissingValues={false}
          width={width - Y_AXIS_WIDTH}
          height={height - VERTICAL_MARGIN}
          spacing={daySpacing}
          initialSpacing={PLOT_PADDING}
          endSpacing={0}
          disableScroll
          // Even without `isAnimated`, LineChart runs timers of this duration, one line after another.
          animationDuration={0}
          thickness={hasAllDots ? 2 : 1.5}
          maxValue={MAX_SCORE}
          noOfSections={5}
          showFractionalValues={false}
          rulesType="solid"
          rulesColor={colors.hairline}
          xAxisColor={colors.control}
          yAxisThickness={0}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisTextStyle={{ ...typography.caption, color: colors.textMuted }}
          allowFontScaling={false}
        />
        {points
          .filter(({ hasLabel }) => hasLabel)
          .map(({ date, x }) => (
            <Text
              key={date}
              variant="caption"
              tone="muted"
              align="center"
              allowFontScaling={false}
              style={[styles.dateLabel, { left: x - DATE_LABEL_WIDTH / 2 }]}
            >
              {formatDate(date, 'short')}
            </Text>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { cursor: 'pointer' },
  drawing: { pointerEvents: 'none' },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
});

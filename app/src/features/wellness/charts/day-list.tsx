import { describeScores, DIMENSION_LABELS, DIMENSIONS, type Dimension } from '@forum/core/features/wellness/scores';
import { formatRelativeDate } from '@forum/core/time/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Group } from '@/ui/group';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Text } from '@/ui/text';
import { useIsLaptop } from '@/ui/use-is-laptop';
import type { DayScores } from './day-scores';

function ScoreColumns({ renderCell }: { renderCell: (dimension: Dimension) => ReactNode }): ReactElement {
  return (
    <Row aria-hidden style={styles.scoreColumns}>
      {DIMENSIONS.map((dimension) => (
        <Stack key={dimension} grow align="center" gap="xs">
          {renderCell(dimension)}
        </Stack>
      ))}
    </Row>
  );
}

function HeaderCell({ dimension }: { dimension: Dimension }): ReactElement {
  const isLaptop = useIsLaptop();
  const label = DIMENSION_LABELS[dimension];
  return (
    <>
      <Stack background={dimension} radius="pill" padding="xs" />
      <Text variant="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
        {isLaptop ? label : label.slice(0, 3)}
      </Text>
    </>
  );
}

interface DayRowProps {
  day: DayScores;
  dateLabel: string;
  onPress: () => void;
}

function DayRow({ day: { scores, note, pending }, dateLabel, onPress }: DayRowProps): ReactElement {
  const dateText = (
    <Text variant="small" weight="medium" grow>
      {dateLabel}
    </Text>
  );
  if (!scores) return <ListRow title={<Row>{dateText}</Row>} trailing="Not enough check-ins" />;
  const renderScore = (dimension: Dimension): ReactElement => (
    <Text tabular numberOfLines={1} adjustsFontSizeToFit>
      {scores[dimension]}
    </Text>
  );
  return (
    <PendingMarker pending={pending}>
      <ListRow
        accessibilityLabel={`${dateLabel}: ${describeScores(scores)}${note ? ', with a note' : ''}`}
        title={
          <Row>
            {dateText}
            <ScoreColumns renderCell={renderScore} />
          </Row>
        }
        subtitle={note}
        numberOfLines={1}
        onPress={onPress}
      />
    </PendingMarker>
  );
}

interface DayListProps {
  /** Oldest first. */
  days: readonly DayScores[];
  today: string;
  onSelectDate: (date: string) => void;
}

/** The chart's figures as a table, newest first. */
export function DayList({ days, today, onSelectDate }: DayListProps): ReactElement {
  return (
    <Group>
      <Row paddingY="md" align="end">
        <Text variant="overline" tone="muted" headingLevel={2} grow>
          By day
        </Text>
        <ScoreColumns renderCell={(dimension) => <HeaderCell dimension={dimension} />} />
      </Row>
      {[...days].reverse().map((day) => (
        <DayRow
          key={day.date}
          day={day}
          dateLabel={formatRelativeDate(day.date, today)}
          onPress={() => onSelectDate(day.date)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  scoreColumns: { width: '70%' },
});

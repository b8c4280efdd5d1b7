import { getFirstName } from '@forum/core/features/forum/member-name';
import { readLatestCheckIns } from '@forum/core/features/wellness/check-ins';
import type { Scores } from '@forum/core/features/wellness/scores';
import { checkIns } from '@forum/core/features/wellness/tables';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { definePreloadedQuery } from '@/data/preloaded-query';
import { useSync } from '@/data/sync-context';
import { useCurrentMember } from '@/data/use-members';
import { useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { darkColors, lightColors, spacing } from '@/ui/tokens';
import { useCheckIns } from './use-check-ins';
import { WheelGraphic } from './wheel/wheel-graphic';

const NARROW_WINDOW_WIDTH = 360;
const EMBLEM_SCORES: Scores = { business: 4, family: 8, health: 6, emotional: 5, relationships: 7, energy: 8.5 };

/** Two, because another device may have synced yesterday's check-in after today's. */
export const latestCheckInsQuery = definePreloadedQuery([checkIns], (sync) => readLatestCheckIns(sync, 2));

function useWheelDiameter(): number {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 72 : 104;
}

function PromptCard(): ReactElement {
  const diameter = useWheelDiameter();
  const firstName = getFirstName(useCurrentMember().displayName);
  // The card is dark in the light scheme and light in the dark one, so the emblem takes the other scheme's colours.
  const { primary, accent } = useColorScheme() === 'dark' ? lightColors : darkColors;
  return (
    <Card tone="primary" paddingX="xxl" style={styles.card}>
      <Stack grow gap="sm" align="start">
        <Text variant="title" headingLevel={2} style={styles.title}>
          How are you{'\n'}today, {firstName}?
        </Text>
        <Button compact label="Start check-in" trailingIcon={ArrowRight} href="/wellness" />
      </Stack>
      <WheelGraphic
        scores={EMBLEM_SCORES}
        diameter={diameter}
        backdrop="onPrimary"
        emblemColors={{ sector: primary, rim: accent }}
      />
    </Card>
  );
}

function DoneCard({ scores }: { scores: Scores }): ReactElement {
  const diameter = useWheelDiameter();
  return (
    <Card tone="soft" paddingX="xxl" style={styles.card}>
      <Stack grow align="start">
        <Text variant="title" headingLevel={2} style={styles.title}>
          Checked in for&nbsp;today
        </Text>
        <Button variant="text" compact label="See your history" trailingIcon={ArrowRight} href="/wellness/history" />
      </Stack>
      <WheelGraphic scores={scores} diameter={diameter} backdrop="primarySoft" />
    </Card>
  );
}

/** The first card on Home. Its states are equally high, so nothing below it moves when today's check-in is read. */
export function CheckInCard(): ReactElement {
  const sync = useSync();
  const today = useToday();
  const latestCheckIns = useCheckIns(today, 1) ?? latestCheckInsQuery.getResult(sync);
  if (!latestCheckIns) return <Card tone="sunken" style={styles.card} />;
  const checkIn = latestCheckIns.find(({ date }) => date === today);
  return checkIn ? <DoneCard scores={checkIn.scores} /> : <PromptCard />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 156 },
  title: { maxWidth: '100%', paddingTop: spacing.sm },
});

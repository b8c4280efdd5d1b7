import { formatOverallScore, type Scores } from '@forum/core/features/wellness/scores';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useCurrentMember } from '@/data/use-members';
import { useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { darkColors, lightColors } from '@/ui/tokens';
import { useCheckIns } from './use-check-ins';
import { WheelGraphic } from './wheel/wheel-graphic';

const WHEEL_DIAMETER = 104;
const EMBLEM_SCORES: Scores = { business: 4, family: 8, health: 6, emotional: 5, relationships: 7, energy: 8.5 };

function PromptCard(): ReactElement {
  const [firstName] = useCurrentMember().displayName.split(/\s/);
  // The card is dark in the light scheme and light in the dark one, so the emblem takes the other scheme's colours.
  const { primary, accent } = useColorScheme() === 'dark' ? lightColors : darkColors;
  return (
    <Card tone="primary" paddingX="xxl" style={styles.card}>
      <Stack grow gap="sm" align="start">
        <Text variant="title" headingLevel={2} style={styles.title}>
          How are you today,&nbsp;{firstName}?
        </Text>
        <Button compact label="Start check-in" trailingIcon={ArrowRight} href="/wellness" />
      </Stack>
      <WheelGraphic
        scores={EMBLEM_SCORES}
        diameter={WHEEL_DIAMETER}
        backdrop="onPrimary"
        emblemColors={{ sector: primary, rim: accent }}
      />
    </Card>
  );
}

function DoneCard({ scores }: { scores: Scores }): ReactElement {
  return (
    <Card tone="soft" paddingX="xxl" style={styles.card}>
      <Stack grow gap="xs" align="start">
        <Text variant="title" headingLevel={2} style={styles.title}>
          Checked in for&nbsp;today
        </Text>
        <Text variant="small" tone="muted">
          {formatOverallScore(scores)} overall
        </Text>
        <Button variant="text" compact label="See your history" trailingIcon={ArrowRight} href="/wellness/history" />
      </Stack>
      <WheelGraphic scores={scores} diameter={WHEEL_DIAMETER} backdrop="primarySoft" />
    </Card>
  );
}

/** The first card on Home. Its states are equally high, so nothing below it moves when today's check-in is read. */
export function CheckInCard(): ReactElement {
  const checkIns = useCheckIns(useToday(), 1);
  if (!checkIns) return <Card tone="sunken" style={styles.card} />;
  const [checkIn] = checkIns;
  return checkIn ? <DoneCard scores={checkIn.scores} /> : <PromptCard />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 162 },
  title: { maxWidth: '100%' },
});

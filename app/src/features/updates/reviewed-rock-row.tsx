import type { ReviewedRock } from '@forum/core/features/updates/big-rocks';
import { OUTCOME_LABELS } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { Row } from '@/ui/layout';
import { Pill } from '@/ui/pill';
import { Text } from '@/ui/text';

const OUTCOME_TONES = { done: 'primary', carried: 'accent', dropped: 'muted' } as const;

export function ReviewedRockRow({ rock: { text, outcome } }: { rock: ReviewedRock }): ReactElement {
  return (
    <Row gap="md">
      <Text grow tone={outcome === 'dropped' ? 'muted' : 'text'}>
        {text}
      </Text>
      {outcome && <Pill label={OUTCOME_LABELS[outcome]} tone={OUTCOME_TONES[outcome]} />}
    </Row>
  );
}

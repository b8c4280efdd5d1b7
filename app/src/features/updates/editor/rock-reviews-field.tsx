import { listRocksToReview, reviewRock, type ReviewedRock } from '@forum/core/features/updates/big-rocks';
import { ROCK_OUTCOMES, type RockOutcome, type Section } from '@forum/core/features/updates/content';
import type { DraftEditor } from '@forum/core/features/updates/draft-editor';
import { FIELD_LABELS } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Group } from '@/ui/group';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { useIsLaptop } from '@/ui/use-is-laptop';

const ACTION_LABELS: Record<RockOutcome, string> = { done: 'Done', carried: 'Carry on', dropped: 'Drop' };

interface RockReviewsFieldProps {
  draft: DraftEditor;
  section: Section;
  previousRocks: readonly string[];
}

export function RockReviewsField({ draft, section, previousRocks }: RockReviewsFieldProps): ReactElement | null {
  const showToast = useToast();
  const isLaptop = useIsLaptop();
  const reviews = useStore(draft.state, ({ values }) => values[`${section}.rockReviews`]);
  const rocks = listRocksToReview(previousRocks, reviews);
  if (rocks.length === 0) return null;

  function toggleOutcome(rock: ReviewedRock, outcome: RockOutcome): void {
    const review = { text: rock.text, outcome: rock.outcome === outcome ? null : outcome };
    const edits = reviewRock(draft.state.getState().values, section, previousRocks, review);
    if (edits) draft.setValues(edits);
    else showToast({ title: 'You already have three big rocks', message: 'Remove one to carry this one on.' });
  }

  const RockLayout = isLaptop ? Row : Stack;
  return (
    <Field label={FIELD_LABELS.rockReviews}>
      <Group>
        {rocks.map((rock) => (
          <RockLayout key={rock.text} role="group" aria-label={rock.text} gap="xs" paddingY={isLaptop ? 'sm' : 'md'}>
            <Text grow={isLaptop}>{rock.text}</Text>
            <Row gap="sm" wrap>
              {ROCK_OUTCOMES.map((outcome) => (
                <Chip
                  key={outcome}
                  label={ACTION_LABELS[outcome]}
                  selected={rock.outcome === outcome}
                  onPress={() => toggleOutcome(rock, outcome)}
                />
              ))}
            </Row>
          </RockLayout>
        ))}
      </Group>
    </Field>
  );
}

import type { Section } from '@forum/core/features/updates/content';
import type { DraftEditor } from '@forum/core/features/updates/draft-editor';
import { FIELD_LABELS, SECTION_LABELS } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Columns, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { BigRocksField } from './big-rocks-field';
import { DraftTextField } from './draft-text-field';
import { FeelingsField } from './feelings-field';
import { RatingSlider } from './rating-slider';
import { RockReviewsField } from './rock-reviews-field';

interface SectionFormProps {
  draft: DraftEditor;
  section: Section;
  previousRocks: readonly string[];
}

export function SectionForm({ draft, section, previousRocks }: SectionFormProps): ReactElement {
  const isLaptop = useIsLaptop();
  const rating = useStore(draft.state, ({ values }) => values[`${section}.rating`]);
  const feelings = useStore(draft.state, ({ values }) => values[`${section}.feelings`]);
  const title = SECTION_LABELS[section];
  const minLines = isLaptop ? 4 : 2;
  return (
    <Stack role="group" aria-label={title} gap="xl">
      <Columns gap="xl">
        {isLaptop && (
          <Text variant="title" headingLevel={2} style={{ paddingTop: spacing.sm }}>
            {title}
          </Text>
        )}
        <RatingSlider
          label={`${title} rating`}
          rating={rating}
          onChange={(value) => draft.setValues({ [`${section}.rating`]: value })}
        />
      </Columns>
      <Columns gap="xl" stackOnPhone>
        <DraftTextField
          draft={draft}
          field={`${section}.peak`}
          label={FIELD_LABELS.peak}
          placeholder="The best moment of the month"
          minLines={minLines}
        />
        <DraftTextField
          draft={draft}
          field={`${section}.valley`}
          label={FIELD_LABELS.valley}
          placeholder="The hardest one"
          minLines={minLines}
          parkingSubject={`${title} valley`}
        />
      </Columns>
      <RockReviewsField draft={draft} section={section} previousRocks={previousRocks} />
      <BigRocksField draft={draft} section={section} />
      <Columns gap="xl" stackOnPhone>
        <FeelingsField words={feelings} onChange={(words) => draft.setValues({ [`${section}.feelings`]: words })} />
        <DraftTextField
          draft={draft}
          field={`${section}.significance`}
          label={FIELD_LABELS.significance}
          detail="Optional"
          placeholder="What is at stake for you?"
          minLines={1}
        />
      </Columns>
    </Stack>
  );
}

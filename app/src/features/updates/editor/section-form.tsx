import type { Section } from '@forum/core/features/updates/content';
import { FIELD_LABELS, SECTION_LABELS } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { Columns, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ParkButton } from '../park-button';
import { BigRocksField } from './big-rocks-field';
import { DraftTextField } from './draft-text-field';
import { FeelingsField } from './feelings-field';
import { RatingSlider } from './rating-slider';
import { RockReviewsField } from './rock-reviews-field';
import type { UpdateEditor } from './use-update-editor';

interface SectionFormProps {
  editor: UpdateEditor;
  section: Section;
  previousRocks: readonly string[];
}

export function SectionForm({ editor, section, previousRocks }: SectionFormProps): ReactElement {
  const isLaptop = useIsLaptop();
  const { values, setValues } = editor;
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
          rating={values[`${section}.rating`]}
          onChange={(rating) => setValues({ [`${section}.rating`]: rating })}
        />
      </Columns>
      <Columns gap="xl" stackOnPhone>
        <DraftTextField
          editor={editor}
          field={`${section}.peak`}
          label={FIELD_LABELS.peak}
          placeholder="The best moment of the month"
          minLines={minLines}
        />
        <DraftTextField
          editor={editor}
          field={`${section}.valley`}
          label={FIELD_LABELS.valley}
          placeholder="The hardest one"
          minLines={minLines}
          detail={<ParkButton subject={`${title} valley`} text={values[`${section}.valley`]} />}
        />
      </Columns>
      <RockReviewsField editor={editor} section={section} previousRocks={previousRocks} />
      <BigRocksField editor={editor} section={section} />
      <Columns gap="xl" stackOnPhone>
        <FeelingsField
          words={values[`${section}.feelings`]}
          onChange={(words) => setValues({ [`${section}.feelings`]: words })}
        />
        <DraftTextField
          editor={editor}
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

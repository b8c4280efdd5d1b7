import { SECTIONS, type Section } from '@forum/core/features/updates/content';
import type { DraftEditor } from '@forum/core/features/updates/draft-editor';
import { FIELD_LABELS, SECTION_LABELS } from '@forum/core/features/updates/labels';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, memo, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { DraftTextField } from './draft-text-field';
import { SectionForm } from './section-form';
import { usePreviousContent } from './use-previous-content';

const SECTION_OPTIONS = SECTIONS.map((section) => ({ value: section, label: SECTION_LABELS[section] }));

interface UpdateFormProps {
  draft: DraftEditor;
  selectedSection: Section;
  onSelectSection: (section: Section) => void;
  /** Called from the end of a section, with the one that follows it. */
  onContinue: (section: Section) => void;
}

/**
 * A phone shows one section at a time. A laptop shows all three, so that Tab runs through the whole update.
 * It is memoized and each field subscribes to its own value, so a keystroke renders no other field.
 */
export const UpdateForm = memo(function UpdateForm({
  draft,
  selectedSection,
  onSelectSection,
  onContinue,
}: UpdateFormProps): ReactElement {
  const isLaptop = useIsLaptop();
  const previousContent = usePreviousContent(draft.month);
  const nextSection = isLaptop ? undefined : SECTIONS[SECTIONS.indexOf(selectedSection) + 1];
  return (
    <>
      {isLaptop ? (
        <Divider />
      ) : (
        <SegmentedControl
          label="Section"
          options={SECTION_OPTIONS}
          value={selectedSection}
          onChange={onSelectSection}
        />
      )}
      {(isLaptop ? SECTIONS : [selectedSection]).map((section) => (
        <Fragment key={section}>
          <SectionForm
            draft={draft}
            section={section}
            previousRocks={previousContent?.sections[section].bigRocks ?? []}
          />
          {!nextSection && <Divider />}
        </Fragment>
      ))}
      {nextSection ? (
        <Button
          variant="secondary"
          label={`Continue to ${SECTION_LABELS[nextSection]}`}
          trailingIcon={ArrowRight}
          onPress={() => onContinue(nextSection)}
        />
      ) : (
        <DraftTextField
          draft={draft}
          field="topic"
          label={FIELD_LABELS.topic}
          placeholder="Anything you would like to explore together?"
          parkingSubject="topic"
        />
      )}
    </>
  );
});

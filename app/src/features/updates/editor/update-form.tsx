import { SECTIONS, type Section } from '@forum/core/features/updates/content';
import { FIELD_LABELS, SECTION_LABELS } from '@forum/core/features/updates/labels';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ParkButton } from '../park-button';
import { DraftTextField } from './draft-text-field';
import { SectionForm } from './section-form';
import { usePreviousContent } from './use-previous-content';
import type { UpdateEditor } from './use-update-editor';

const SECTION_OPTIONS = SECTIONS.map((section) => ({ value: section, label: SECTION_LABELS[section] }));

interface UpdateFormProps {
  editor: UpdateEditor;
  selectedSection: Section;
  onSelectSection: (section: Section) => void;
  /** Called from the end of a section, with the one that follows it. */
  onContinue: (section: Section) => void;
}

/** A phone shows one section at a time. A laptop shows all three, so that Tab runs through the whole update. */
export function UpdateForm({ editor, selectedSection, onSelectSection, onContinue }: UpdateFormProps): ReactElement {
  const isLaptop = useIsLaptop();
  const previousContent = usePreviousContent(editor.month);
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
            editor={editor}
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
          editor={editor}
          field="topic"
          label={FIELD_LABELS.topic}
          placeholder="Anything you would like to explore together?"
          detail={<ParkButton subject="topic" text={editor.values.topic} />}
        />
      )}
    </>
  );
}

import { SECTIONS, type Section } from '@forum/core/features/updates/content';
import { FIELD_LABELS, SECTION_LABELS } from '@forum/core/features/updates/labels';
import { Fragment, useState, type ReactElement } from 'react';
import { Divider } from '@/ui/divider';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ParkButton } from '../park-button';
import { DraftTextField } from './draft-text-field';
import { SectionForm } from './section-form';
import { usePreviousContent } from './use-previous-content';
import type { UpdateEditor } from './use-update-editor';

const SECTION_OPTIONS = SECTIONS.map((section) => ({ value: section, label: SECTION_LABELS[section] }));

/** A phone shows one section at a time. A laptop shows all three, so that Tab runs through the whole update. */
export function UpdateForm({ editor }: { editor: UpdateEditor }): ReactElement {
  const isLaptop = useIsLaptop();
  const previousContent = usePreviousContent(editor.month);
  const [selectedSection, setSelectedSection] = useState<Section>('business');
  return (
    <>
      {isLaptop ? (
        <Divider />
      ) : (
        <SegmentedControl
          label="Section"
          options={SECTION_OPTIONS}
          value={selectedSection}
          onChange={setSelectedSection}
        />
      )}
      {(isLaptop ? SECTIONS : [selectedSection]).map((section) => (
        <Fragment key={section}>
          <SectionForm
            editor={editor}
            section={section}
            previousRocks={previousContent?.sections[section].bigRocks ?? []}
          />
          <Divider />
        </Fragment>
      ))}
      <DraftTextField
        editor={editor}
        field="topic"
        label={FIELD_LABELS.topic}
        placeholder="Anything you would like to explore together?"
        detail={<ParkButton subject="topic" text={editor.values.topic} />}
      />
    </>
  );
}

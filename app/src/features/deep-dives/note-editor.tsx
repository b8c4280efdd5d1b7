import { SECTION_PROMPTS, SECTION_TITLES } from '@forum/core/features/deep-dives/labels';
import { writeNote, type NoteTarget } from '@forum/core/features/deep-dives/sheet';
import { deleteNote } from '@forum/core/features/deep-dives/sheet-commands';
import { noteRevisions, type DeepDive, type NoteRevision } from '@forum/core/features/deep-dives/tables';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useSchemaForm } from '@/data/use-form';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';

const noteFormSchema = noteRevisions.args.pick({ text: true });

interface NoteEditorProps {
  deepDive: DeepDive;
  target: NoteTarget;
  onClose: () => void;
}

export function NoteEditor({ deepDive, target, onClose }: NoteEditorProps): ReactElement {
  const { section, base } = target;
  const sync = useSync();
  const execute = useExecute();
  const confirm = useConfirm();
  const form = useSchemaForm(noteFormSchema, {
    defaultValues: { text: base?.text ?? '' },
    onSubmit: ({ text }) => writeNote(sync, deepDive, target, text),
    onSuccess: onClose,
  });

  async function confirmDeletion({ id, deepDiveId }: NoteRevision): Promise<void> {
    const isConfirmed = await confirm({ title: 'Delete this note?', confirmLabel: 'Delete', destructive: true });
    if (isConfirmed && (await execute(deleteNote, { id, deepDiveId }))) onClose();
  }

  return (
    <FormSheet title={SECTION_TITLES[section]} form={form} submitLabel="Save note" onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label="Note"
        hint={SECTION_PROMPTS[section]}
        multiline
        minLines={5}
        autoFocus
      />
      {base && (
        <Row>
          <Button variant="text" compact icon={Trash} label="Delete note" onPress={() => confirmDeletion(base)} />
        </Row>
      )}
    </FormSheet>
  );
}

import { addTags, removeTags } from '@forum/core/features/vault/commands';
import { mediaTags } from '@forum/core/features/vault/tables';
import { groupTags, parseTagNames, planTagChanges, tagFormSchema } from '@forum/core/features/vault/tags';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useRows } from '@/data/use-rows';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { spacing } from '@/ui/tokens';
import { formatItemCount } from '../vault-text';

interface TagSheetProps {
  mediaIds: readonly string[];
  onSaved: () => void;
  onClose: () => void;
}

/** A tag starts checked if every item has it. One that only some have is left alone unless it is checked. */
export function TagSheet({ mediaIds, onSaved, onClose }: TagSheetProps): ReactElement {
  const sync = useSync();
  const tags = useRows(mediaTags);
  const [groups] = useState(() => groupTags(tags));
  const sharedNames = groups.filter((group) => mediaIds.every((id) => group.mediaIds.has(id))).map(({ name }) => name);

  const form = useSchemaForm(tagFormSchema, {
    defaultValues: { text: '', checkedNames: sharedNames },
    async onSubmit({ text, checkedNames }) {
      const names = [...checkedNames, ...parseTagNames(text)];
      const { additions, removedIds } = planTagChanges(tags, mediaIds, { previousNames: sharedNames, names });
      const newTags = additions.map((tag) => ({ ...tag, id: sync.generateId() }));
      if (newTags.length > 0) await sync.execute(addTags, { tags: newTags });
      if (removedIds.length > 0) await sync.execute(removeTags, { ids: removedIds });
    },
    onSuccess: onSaved,
  });
  const { field } = useController({ control: form.control, name: 'checkedNames' });

  return (
    <FormSheet form={form} title={`Tag ${formatItemCount(mediaIds.length)}`} submitLabel="Save tags" onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label="New tags"
        hint="Separate several with commas."
        autoCapitalize="none"
        autoFocus={groups.length === 0}
      />
      {groups.length > 0 && (
        <Row role="group" aria-label="Existing tags" wrap style={{ columnGap: spacing.sm }}>
          {groups.map(({ key, name }) => (
            <Chip
              key={key}
              label={name}
              selected={field.value.includes(name)}
              onPress={() => field.onChange(xor(field.value, [name]))}
            />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}

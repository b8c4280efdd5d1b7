import { editMessage } from '@forum/core/features/chat/commands';
import { messageBodySchema, type Message } from '@forum/core/features/chat/tables';
import * as z from '@forum/core/zod';
import type { ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { getSendKeyProps } from '@/ui/send-key';

const captionFormSchema = z.object({ body: messageBodySchema });
const textFormSchema = z.object({ body: messageBodySchema.min(1, 'Write something, or delete the message instead.') });

export function EditMessageSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const { id, recipientId, mediaId } = message;
  const sync = useSync();
  const form = useSchemaForm(mediaId === null ? textFormSchema : captionFormSchema, {
    defaultValues: { body: message.body },
    async onSubmit({ body }) {
      if (body.trim() !== message.body) await sync.execute(editMessage, { id, recipientId, body });
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet form={form} title="Edit message" submitLabel="Save" onClose={onClose}>
      <FormTextField
        form={form}
        name="body"
        label="Text"
        hideLabel
        multiline
        maxLines={10}
        autoFocus
        {...getSendKeyProps(form.submit)}
      />
    </FormSheet>
  );
}

import { editMessage } from '@forum/core/features/chat/commands';
import { messageBodySchema, type Message } from '@forum/core/features/chat/tables';
import * as z from '@forum/core/zod';
import { useEffect, useState, type ReactElement } from 'react';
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
  const { setFocus } = form;
  const [initialSelection, setInitialSelection] = useState<{ start: number } | undefined>({
    start: message.body.length,
  });

  useEffect(() => {
    // The message's menu holds the focus until it has closed.
    const frame = requestAnimationFrame(() => {
      setFocus('body');
      setInitialSelection(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [setFocus]);

  return (
    <FormSheet form={form} title="Edit message" submitLabel="Save" onClose={onClose}>
      <FormTextField
        form={form}
        name="body"
        label="Text"
        hideLabel
        multiline
        maxLines={10}
        selection={initialSelection}
        {...getSendKeyProps(form.submit)}
      />
    </FormSheet>
  );
}

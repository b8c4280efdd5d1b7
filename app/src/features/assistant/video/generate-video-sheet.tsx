import { generateVideo } from '@forum/core/features/assistant/generate-video';
import { MAX_VIDEO_PROMPT_LENGTH, videoPromptSchema } from '@forum/core/features/assistant/tables';
import type { MediaItem } from '@forum/core/features/media/tables';
import * as z from '@forum/core/zod';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClient } from '@/data/client-context';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSchemaForm } from '@/data/use-form';
import { useDevice } from '@/device/device-context';
import { SealedImage } from '@/features/media/sealed-image';
import { formatItemCount } from '@/features/vault/vault-text';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

const formSchema = z.object({ prompt: videoPromptSchema });

interface GenerateVideoSheetProps {
  sources: readonly MediaItem[];
  /** The number of selected items that are not the member's own uploads. */
  excludedCount: number;
  onStarted: () => void;
  onClose: () => void;
}

export function GenerateVideoSheet({
  sources,
  excludedCount,
  onStarted,
  onClose,
}: GenerateVideoSheetProps): ReactElement {
  const { session } = useClient();
  const { downscalePhoto } = useDevice().media;
  const showToast = useToast();
  const form = useSchemaForm(formSchema, {
    defaultValues: { prompt: '' },
    onSubmit: ({ prompt }) => generateVideo(session, { sources, prompt, downscalePhoto }),
    onSuccess() {
      showToast('Your video is being made');
      onStarted();
    },
  });

  return (
    <FormSheet form={form} title="Generate video" submitLabel="Generate" onClose={onClose}>
      <Text tone="muted">
        Made from {formatItemCount(sources.length)}, and added to the vault for your whole forum.
      </Text>
      <Row wrap gap="xs">
        {sources.map((source) => (
          <SealedImage key={source.id} file={source} radius="checkbox" style={styles.thumbnail} />
        ))}
      </Row>
      {excludedCount > 0 && (
        <Notice message={`${formatItemCount(excludedCount)} will be left out. Only your own uploads go to the AI.`} />
      )}
      <FormTextField
        form={form}
        name="prompt"
        label="Prompt (optional)"
        placeholder="A title, such as “Our lake retreat”"
        characterLimit={MAX_VIDEO_PROMPT_LENGTH}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 64 } });

import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { Upload } from './upload-queue';

/** One upload with its progress or failure, "Retry upload", and a button to cancel. */
export function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { fileName, progress, failure } = upload;
  return (
    <Row gap="sm">
      <Stack grow gap={failure ? 'xxs' : 'sm'}>
        <Text variant="small" weight="medium" numberOfLines={1}>
          {fileName}
        </Text>
        {failure ? (
          <Text role="alert" variant="small" tone={failure.kind === 'offline' ? 'warning' : 'negative'}>
            {failure.message}
          </Text>
        ) : (
          <ProgressBar label={`Uploading ${fileName}`} value={progress} />
        )}
      </Stack>
      {failure && failure.kind !== 'unusable' && (
        <Button label="Retry upload" variant="secondary" compact onPress={upload.retry} />
      )}
      <IconButton
        label={failure ? `Dismiss ${fileName}` : `Cancel upload of ${fileName}`}
        icon={X}
        tone="muted"
        onPress={upload.cancel}
      />
    </Row>
  );
}

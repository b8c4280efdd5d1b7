import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';
import type { Upload } from '@/features/media/upload-queue';
import { UploadRow } from '@/features/media/upload-row';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

/** Applies to the running uploads and to the failed ones separately. */
const MAX_VISIBLE_COUNT = 2;

export function UploadTray({ uploads }: { uploads: readonly Upload[] }): ReactElement {
  const [running, failed] = partition(uploads, ({ failure }) => failure === null);
  const visibleUploads = [...running.slice(0, MAX_VISIBLE_COUNT), ...failed.slice(0, MAX_VISIBLE_COUNT)];
  const hiddenCount = uploads.length - visibleUploads.length;
  const retryable = failed.filter(({ failure }) => failure?.kind !== 'unusable');
  return (
    <Stack
      role="group"
      aria-label="Uploads"
      gap="sm"
      padding="sm"
      background="card"
      radius="group"
      style={{ paddingLeft: spacing.lg }}
    >
      {visibleUploads.map((upload) => (
        <UploadRow key={upload.key} upload={upload} />
      ))}
      {hiddenCount > 0 && (
        <Row gap="lg" style={{ paddingRight: spacing.md }}>
          <Text grow variant="small" tone="muted">
            {hiddenCount} more
          </Text>
          {retryable.length > 1 && (
            <Button
              label="Retry all"
              variant="text"
              compact
              onPress={() => retryable.forEach(({ retry }) => retry())}
            />
          )}
          <Button label="Cancel all" variant="text" compact onPress={() => uploads.forEach(({ cancel }) => cancel())} />
        </Row>
      )}
    </Stack>
  );
}

import { retryVideo } from '@forum/core/features/assistant/generate-video';
import type { MediaItem } from '@forum/core/features/media/tables';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

/** Renders nothing unless `item` is the member's own failed video. */
export function RetryVideoButton({ item }: { item: MediaItem }): ReactElement | null {
  const { session } = useClient();
  const { memberId } = useSync();
  const { downscalePhoto } = useDevice().media;
  const retry = useAction(() => retryVideo(session, item.id, downscalePhoto));
  if (item.generationStatus !== 'failed' || item.uploaderId !== memberId) return null;
  return (
    <Row justify="center" paddingY="md">
      <Button icon={RotateCw} label="Retry" busy={retry.isBusy} onPress={retry.run} />
    </Row>
  );
}

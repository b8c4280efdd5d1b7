import { MAX_VIDEO_SOURCE_COUNT } from '@forum/core/features/assistant/tables';
import { isVideoSource } from '@forum/core/features/assistant/video-sources';
import { refuseUnless } from '@forum/core/sync/errors';
import { sortBy } from 'es-toolkit/array/sortBy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { ActionButton, type ItemActionProps } from '@/features/vault/actions/action-button';
import { useAuthorizeAiRequest } from '../use-authorize-ai-request';
import { GenerateVideoSheet } from './generate-video-sheet';

export function GenerateVideoAction({ items, onDone }: ItemActionProps): ReactElement {
  const { memberId } = useSync();
  const authorizeAiRequest = useAuthorizeAiRequest();
  const [isOpen, setIsOpen] = useState(false);
  const sources = items.filter((item) => isVideoSource(item, memberId));

  const { run: openSheet, isBusy } = useAction(async () => {
    refuseUnless(sources.length > 0, 'A video can use only photos and clips that you added. Select some of yours.');
    refuseUnless(
      sources.length <= MAX_VIDEO_SOURCE_COUNT,
      `Select at most ${MAX_VIDEO_SOURCE_COUNT} items for a video.`,
    );
    setIsOpen(await authorizeAiRequest());
  });

  function handleStarted(): void {
    setIsOpen(false);
    onDone?.();
  }

  return (
    <>
      <ActionButton
        label="Generate video"
        icon={Sparkles}
        disabled={items.length === 0 || isBusy}
        onPress={openSheet}
      />
      {isOpen && (
        <GenerateVideoSheet
          sources={sortBy(sources, ['sequence'])}
          excludedCount={items.length - sources.length}
          onStarted={handleStarted}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

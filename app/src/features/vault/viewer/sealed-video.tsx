import type { MediaFile } from '@forum/core/features/media/tables';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSyncStatus } from '@/data/sync-context';
import { LoadFailureNotice } from '@/features/media/load-failure-notice';
import { UncachedImage } from '@/features/media/uncached-image';
import { useMediaUri } from '@/features/media/use-media-uri';
import { Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { hideDownloadControl } from './hide-download-control';

function Player({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactElement {
  const isOffline = useSyncStatus(({ connection }) => connection === 'offline');
  const player = useVideoPlayer({ uri, useCaching: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);

  if (status === 'error')
    return <LoadFailureNotice failure={isOffline ? 'offline' : 'unavailable'} onRetry={onRetry} />;
  return (
    <VideoView
      ref={hideDownloadControl}
      player={player}
      // Android's full-screen player is another activity, where screen capture is not blocked.
      fullscreenOptions={{ enable: false }}
      nativeControls
      playsInline
      contentFit="contain"
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

export function SealedVideo({ file }: { file: MediaFile }): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const poster = useMediaUri(file, 'thumbnail');
  const { uri, progress = 0, failure, reload } = useMediaUri(file, 'full');
  return (
    <Stack justify="center" style={[styles.frame, { height: (windowWidth * file.height) / file.width }]}>
      {uri === undefined && poster.uri !== undefined && <UncachedImage uri={poster.uri} fit="contain" />}
      {uri !== undefined && <Player uri={uri} onRetry={reload} />}
      {failure && <LoadFailureNotice failure={failure} onRetry={reload} />}
      {uri === undefined && !failure && (
        <Stack padding="xl" style={styles.progress}>
          <ProgressBar label="Loading video" value={progress} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // No taller than the picture, so that the space around it takes swipes.
  frame: { maxHeight: '100%' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  progress: { marginTop: 'auto' },
});

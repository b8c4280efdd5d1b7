import type { MediaFile } from '@forum/core/features/media/tables';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Stack } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { LoadFailureNotice } from '../load-failure-notice';
import { UncachedImage } from '../uncached-image';
import { useMediaUri } from '../use-media-uri';
import { GestureSurface, type GestureSurfaceProps } from './gesture-surface';

interface ZoomablePhotoProps extends Pick<GestureSurfaceProps, 'viewport' | 'onSwipe' | 'ref'> {
  file: MediaFile;
}

/** Shows the thumbnail at once, and the full photo above it when that has arrived. */
export function ZoomablePhoto({ file, ...surfaceProps }: ZoomablePhotoProps): ReactElement {
  const colors = useColors();
  const thumbnail = useMediaUri(file, 'thumbnail');
  const photo = useMediaUri(file, 'full');
  return (
    <>
      <GestureSurface {...surfaceProps} contentSize={file}>
        <Stack grow accessible role="img" aria-label="Photo">
          {thumbnail.uri !== undefined && <UncachedImage uri={thumbnail.uri} fit="contain" />}
          {photo.uri !== undefined && <UncachedImage uri={photo.uri} fit="contain" />}
        </Stack>
      </GestureSurface>
      {photo.failure && <LoadFailureNotice failure={photo.failure} onRetry={photo.reload} />}
      {!photo.failure && photo.uri === undefined && (
        <ActivityIndicator aria-label="Loading photo" color={colors.text} />
      )}
    </>
  );
}

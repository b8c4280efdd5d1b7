import type { MediaFile } from '@forum/core/features/media/tables';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Stack, type StackProps } from '@/ui/layout';
import { UncachedImage } from './uncached-image';
import { useMediaUri } from './use-media-uri';

interface SealedImageProps extends Pick<StackProps, 'style' | 'radius'> {
  /** A `mediaItems` row, or the result of an upload. */
  file: MediaFile;
  /** The image's name for screen readers. Omit it inside a labelled control. */
  label?: string;
}

/** A file's thumbnail, cropped to the size that `style` gives it. `MediaViewer` shows the full photo. */
export function SealedImage({ file, label, style, radius }: SealedImageProps): ReactElement {
  const { uri, failure } = useMediaUri(file, 'thumbnail');
  const labelProps = label !== undefined && ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <Stack
      {...labelProps}
      align="center"
      justify="center"
      background="sunken"
      radius={radius}
      style={[{ overflow: 'hidden' }, style]}
    >
      {uri !== undefined && <UncachedImage uri={uri} fit="cover" />}
      {failure && <Icon icon={failure === 'offline' ? CloudOff : ImageOff} size="lg" tone="muted" />}
    </Stack>
  );
}

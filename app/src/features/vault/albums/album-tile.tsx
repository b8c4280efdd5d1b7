import { hasStoredFile, type MediaItem } from '@forum/core/features/media/tables';
import type { Album } from '@forum/core/features/vault/tables';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { SealedImage } from '@/features/media/sealed-image';
import { Icon } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { PendingMarker } from '@/ui/pending-marker';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { radii } from '@/ui/tokens';
import { formatItemCount } from '../vault-text';

const COVER_STYLE = { aspectRatio: 4 / 3 };

export interface AlbumSummary {
  album: Album;
  /** Newest first. */
  items: readonly MediaItem[];
}

export function AlbumTile({ album, items }: AlbumSummary): ReactElement {
  const cover = items.find(hasStoredFile);
  const countText = formatItemCount(items.length);
  return (
    <Pressable
      href={`/vault/albums/${album.id}`}
      aria-label={`${album.name}, ${countText}`}
      style={{ borderRadius: radii.group }}
    >
      {cover ? (
        <SealedImage file={cover} radius="group" style={COVER_STYLE} />
      ) : (
        <Stack align="center" justify="center" background="sunken" radius="group" style={COVER_STYLE}>
          <Icon icon={Images} size="xl" tone="muted" />
        </Stack>
      )}
      <Stack paddingY="sm" paddingX="xxs">
        <Text weight="medium" numberOfLines={1}>
          {album.name}
        </Text>
        <PendingMarker pending={album.pending}>
          <Text variant="small" tone="muted">
            {countText}
          </Text>
        </PendingMarker>
      </Stack>
    </Pressable>
  );
}

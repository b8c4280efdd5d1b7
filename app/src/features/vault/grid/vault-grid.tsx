import type { MediaItem } from '@forum/core/features/media/tables';
import { formatDate } from '@forum/core/time/format';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { ListBoundary } from '@/ui/list-boundary';
import { ListCell } from '@/ui/list-cell';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { AlbumNameSheet } from '../albums/album-name-sheet';
import { AlbumTile, type AlbumSummary } from '../albums/album-tile';
import { formatItemCount } from '../vault-text';
import { buildAlbumRows, buildItemRows, type GridRow } from './grid-rows';
import { TileRow } from './tile-row';

interface VaultGridProps {
  /** `null` leaves the albums section out. */
  albums: readonly AlbumSummary[] | null;
  items: readonly MediaItem[];
  renderTile: (item: MediaItem) => ReactElement;
  emptyState: ReactElement;
}

export function VaultGrid({ albums, items, renderTile, emptyState }: VaultGridProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [showsAllAlbums, setShowsAllAlbums] = useState(false);
  const [isCreatingAlbum, setIsCreatingAlbum] = useState(false);
  const rows = useMemo(
    () => [...(albums ? buildAlbumRows(albums, width, showsAllAlbums) : []), ...buildItemRows(items, width)],
    [albums, items, width, showsAllAlbums],
  );

  function renderRow(row: GridRow): ReactElement {
    switch (row.type) {
      case 'albums-heading':
        return (
          <Stack paddingY="md">
            <Section
              title="Albums"
              action={{ label: 'New album', icon: Plus, onPress: () => setIsCreatingAlbum(true) }}
            >
              {albums?.length === 0 && (
                <Text variant="small" tone="muted">
                  An album keeps a retreat, a dinner or a year together.
                </Text>
              )}
            </Section>
          </Stack>
        );
      case 'albums':
        return (
          <TileRow columnCount={row.columnCount} gap="md">
            {row.albums.map((summary) => (
              <AlbumTile key={summary.album.id} {...summary} />
            ))}
          </TileRow>
        );
      case 'more-albums':
        return (
          <Button label={`Show all ${row.albumCount} albums`} variant="text" onPress={() => setShowsAllAlbums(true)} />
        );
      case 'month':
        return (
          <Stack paddingY="md">
            <Section title={formatDate(row.month, 'monthYear')} detail={formatItemCount(row.itemCount)} />
          </Stack>
        );
      case 'items':
        return (
          <TileRow columnCount={row.columnCount} gap="xs">
            {row.items.map(renderTile)}
          </TileRow>
        );
    }
  }

  function openNewAlbum(albumId: string): void {
    setIsCreatingAlbum(false);
    router.push(`/vault/albums/${albumId}`);
  }

  return (
    <Stack grow onLayout={({ nativeEvent }) => setWidth((previous) => nativeEvent.layout.width || previous)}>
      <ListBoundary>
        <FlashList
          CellRendererComponent={ListCell}
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={items.length === 0 ? emptyState : null}
          contentContainerStyle={{ paddingBottom: spacing.xxl }}
        />
      </ListBoundary>
      {isCreatingAlbum && <AlbumNameSheet onSaved={openNewAlbum} onClose={() => setIsCreatingAlbum(false)} />}
    </Stack>
  );
}

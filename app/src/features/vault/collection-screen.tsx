import type { MediaItem } from '@forum/core/features/media/tables';
import type { Album } from '@forum/core/features/vault/tables';
import { xor } from 'es-toolkit/array/xor';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useBackButton } from '@/ui/use-back-button';
import { SelectionBar } from './actions/selection-bar';
import { AlbumMenu } from './albums/album-menu';
import type { AlbumSummary } from './albums/album-tile';
import { ItemTile } from './grid/item-tile';
import { TagFilter } from './grid/tag-filter';
import { VaultGrid } from './grid/vault-grid';
import { DropTarget } from './uploads/drop-target';
import { UploadTray } from './uploads/upload-tray';
import { useVaultUploads } from './uploads/use-vault-uploads';
import { useDescribeItem } from './use-describe-item';
import { useTagFilter } from './use-tag-filter';
import { formatItemCount } from './vault-text';
import { VaultViewer } from './viewer/vault-viewer';

export const BACK_TO_VAULT = { label: 'Vault', href: '/vault' };

interface CollectionScreenProps {
  /** Newest first. */
  items: readonly MediaItem[];
  /** Set on an album's screen. */
  album?: Album;
  /** Set on the vault's own screen. */
  albums?: readonly AlbumSummary[];
}

/** The whole vault or one album: a grid with uploads, a tag filter, selection and the viewer. */
export function CollectionScreen({ items, album, albums }: CollectionScreenProps): ReactElement {
  const { haptics } = useDevice();
  const { uploads, pickAndUpload, isDraggingFiles } = useVaultUploads(album?.id ?? null);
  const { groups, activeKey, setActiveKey, filteredItems } = useTagFilter(items);
  const describeItem = useDescribeItem();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedItems = selectedIds && filteredItems.filter(({ id }) => selectedIds.has(id));
  const { item: openItemId } = useLocalSearchParams<{ item?: string }>();
  const openItem = useIsFocused() && filteredItems.find(({ id }) => id === openItemId);
  useBackButton(selectedIds !== null, () => setSelectedIds(null));

  function renderTile(item: MediaItem): ReactElement {
    const toggleSelection = (): void => setSelectedIds((ids) => new Set(xor([...(ids ?? [])], [item.id])));
    return (
      <ItemTile
        item={item}
        label={describeItem(item).label}
        isSelected={selectedIds?.has(item.id)}
        onPress={selectedIds ? toggleSelection : () => router.setParams({ item: item.id })}
        onLongPress={() => {
          haptics.playFeedback('impact');
          toggleSelection();
        }}
      />
    );
  }

  const actions = selectedIds ? (
    <Row gap="lg">
      <Button
        label="Select all"
        variant="text"
        compact
        onPress={() => setSelectedIds(new Set(filteredItems.map(({ id }) => id)))}
      />
      <Button label="Done" variant="secondary" compact onPress={() => setSelectedIds(null)} />
    </Row>
  ) : (
    <Row gap="lg">
      {items.length > 0 && <Button label="Select" variant="text" compact onPress={() => setSelectedIds(new Set())} />}
      <Button label="Upload" icon={Plus} compact onPress={pickAndUpload} />
      {album && <AlbumMenu album={album} />}
    </Row>
  );
  const footer = (uploads.length > 0 || selectedItems !== null) && (
    <>
      {uploads.length > 0 && <UploadTray uploads={uploads} />}
      {selectedItems && <SelectionBar items={selectedItems} onDone={() => setSelectedIds(null)} />}
    </>
  );
  const description = album ? formatItemCount(items.length) : 'Only your forum can see what is here.';

  return (
    <Screen
      title={album?.name ?? 'Vault'}
      documentTitle="Vault"
      subtitle={selectedItems ? `${selectedItems.length} selected` : description}
      back={album && BACK_TO_VAULT}
      actions={actions}
      footer={footer}
      scroll={false}
      width="wide"
      gap="sm"
    >
      {groups.length > 0 && <TagFilter groups={groups} activeKey={activeKey} onChange={setActiveKey} />}
      <Stack grow>
        <VaultGrid
          albums={albums && activeKey === null ? albums : null}
          items={filteredItems}
          renderTile={renderTile}
          emptyState={
            <Card>
              <EmptyState
                icon={Images}
                title={album ? 'This album is empty' : 'Nothing here yet'}
                message="Photos and videos are encrypted on your device, with their location removed."
                action={{ label: 'Add photos or videos', variant: 'secondary', onPress: pickAndUpload }}
              />
            </Card>
          }
        />
        {isDraggingFiles && <DropTarget destinationName={album?.name ?? 'the vault'} />}
      </Stack>
      {openItem && (
        <VaultViewer
          item={openItem}
          items={filteredItems}
          onOpenItem={(id) => router.setParams({ item: id })}
          onClose={() => router.setParams({ item: undefined })}
        />
      )}
    </Screen>
  );
}

import { hasStoredFile, type MediaItem } from '@forum/core/features/media/tables';
import { albums, mediaTags } from '@forum/core/features/vault/tables';
import { groupTags } from '@forum/core/features/vault/tags';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useRow } from '@/data/use-row';
import { useRows } from '@/data/use-rows';
import { RetryVideoButton } from '@/features/assistant/video/retry-video-button';
import { MediaViewer } from '@/features/media/media-viewer';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DeleteAction } from '../actions/delete-action';
import { MoveAction } from '../actions/move-action';
import { TagAction } from '../actions/tag-action';
import { GenerationStatus } from '../generation-status';
import { useDescribeItem } from '../use-describe-item';
import { SealedVideo } from './sealed-video';
import { useArrowKeys, type Direction } from './use-arrow-keys';

interface VaultViewerProps {
  item: MediaItem;
  /** The list to step through. It includes `item`. */
  items: readonly MediaItem[];
  onOpenItem: (id: string) => void;
  onClose: () => void;
}

export function VaultViewer({ item, items, onOpenItem, onClose }: VaultViewerProps): ReactElement {
  const { uploaderName, dateText } = useDescribeItem()(item);
  const album = useRow(albums, item.albumId);
  const tagNames = groupTags(useRows(mediaTags, { mediaId: item.id })).map(({ name }) => name);
  const index = items.indexOf(item);
  const neighbours = { previous: items[index - 1], next: items[index + 1] };

  function openNeighbour(direction: Direction): void {
    const neighbour = neighbours[direction];
    if (neighbour) onOpenItem(neighbour.id);
  }
  function handleDeleted(): void {
    const neighbour = neighbours.next ?? neighbours.previous;
    if (neighbour) onOpenItem(neighbour.id);
    else onClose();
  }

  useArrowKeys(openNeighbour);

  const footer = (
    <Stack gap="xs" align="center" padding="sm">
      <Text role="status" variant="small" tone="muted" align="center" numberOfLines={2}>
        {[`${index + 1} of ${items.length}`, album?.name, tagNames.join(', ')].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="sm">
        <IconButton
          label="Previous"
          icon={ChevronLeft}
          tone="text"
          disabled={!neighbours.previous}
          onPress={() => openNeighbour('previous')}
        />
        <TagAction items={[item]} />
        <MoveAction items={[item]} />
        <DeleteAction items={[item]} onDone={handleDeleted} />
        <IconButton
          label="Next"
          icon={ChevronRight}
          tone="text"
          disabled={!neighbours.next}
          onPress={() => openNeighbour('next')}
        />
      </Row>
    </Stack>
  );

  return (
    <MediaViewer
      file={item}
      title={uploaderName}
      subtitle={dateText}
      footer={footer}
      onNavigate={openNeighbour}
      onClose={onClose}
    >
      {hasStoredFile(item) ? <SealedVideo key={item.id} file={item} /> : <GenerationStatus item={item} />}
      <RetryVideoButton item={item} />
    </MediaViewer>
  );
}

import { deleteReceipt } from '@forum/core/features/finance/commands';
import { mediaItems } from '@forum/core/features/media/tables';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useRow } from '@/data/use-row';
import { MediaViewer } from '@/features/media/media-viewer';
import { SealedImage } from '@/features/media/sealed-image';
import { useConfirm } from '@/ui/confirm';
import { IconButton } from '@/ui/icon-button';
import { Pressable } from '@/ui/pressable';
import { Section } from '@/ui/section';

export function ReceiptSection({ receiptId }: { receiptId: string | null }): ReactElement | null {
  const receipt = useRow(mediaItems, receiptId);
  const { memberId } = useSync();
  const execute = useExecute();
  const requestConfirmation = useConfirm();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!receipt) return null;

  async function confirmAndDelete(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this receipt?',
      message: 'The photo is erased for everyone. The entry stays.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && (await execute(deleteReceipt, { id }))) setIsViewerOpen(false);
  }

  return (
    <Section title="Receipt">
      <Pressable aria-label="Open the receipt" onPress={() => setIsViewerOpen(true)} style={styles.thumbnail}>
        <SealedImage file={receipt} radius="control" style={styles.thumbnail} />
      </Pressable>
      {isViewerOpen && (
        <MediaViewer
          file={receipt}
          title="Receipt"
          onClose={() => setIsViewerOpen(false)}
          actions={
            receipt.uploaderId === memberId && (
              <IconButton
                label="Delete receipt"
                icon={Trash}
                tone="text"
                onPress={() => confirmAndDelete(receipt.id)}
              />
            )
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 112, height: 144 } });

import { deleteVaultItems } from '@forum/core/features/vault/commands';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useIsModerator } from '@/data/use-forum';
import { useConfirm } from '@/ui/confirm';
import { formatItemCount } from '../vault-text';
import { ActionButton, type ItemActionProps } from './action-button';

const CONSEQUENCE = 'Deleted items are gone for the whole forum, and can’t be restored.';

/** Deletes those of `items` that the member may delete. */
export function DeleteAction({ items, onDone }: ItemActionProps): ReactElement {
  const { memberId } = useSync();
  const isModerator = useIsModerator();
  const execute = useExecute();
  const requestConfirmation = useConfirm();
  const ids = items.filter(({ uploaderId }) => isModerator || uploaderId === memberId).map(({ id }) => id);
  const keptCount = items.length - ids.length;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatItemCount(ids.length)}?`,
      message:
        keptCount > 0 ? `${CONSEQUENCE} The ${formatItemCount(keptCount)} added by others will stay.` : CONSEQUENCE,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && (await execute(deleteVaultItems, { ids }))) onDone?.();
  }

  return (
    <ActionButton label="Delete" icon={Trash} tone="negative" disabled={ids.length === 0} onPress={confirmAndDelete} />
  );
}

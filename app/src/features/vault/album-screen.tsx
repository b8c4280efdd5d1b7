import { albums } from '@forum/core/features/vault/tables';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useRow } from '@/data/use-row';
import { VaultGate } from '@/features/locks/vault-gate';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { BACK_TO_VAULT, CollectionScreen } from './collection-screen';
import { useVaultItems } from './use-vault-items';

function UnlockedAlbum(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const album = useRow(albums, id);
  const vaultItems = useVaultItems();
  const items = useMemo(() => vaultItems?.filter(({ albumId }) => albumId === id), [vaultItems, id]);
  if (!album) {
    return (
      <Screen title="Album" back={BACK_TO_VAULT}>
        <EmptyState title="This album is no longer there" message="Its photos and videos are still in the vault." />
      </Screen>
    );
  }
  return items ? <CollectionScreen items={items} album={album} /> : <LoadingState />;
}

export function AlbumScreen(): ReactElement {
  return (
    <VaultGate>
      <UnlockedAlbum />
    </VaultGate>
  );
}

import type { Session } from '@forum/core/client/session';
import { addVaultItem } from '@forum/core/features/vault/commands';
import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useDevice } from '@/device/device-context';
import type { DeviceMedia, PickedFile } from '@/device/media/device-media';
import { cancelUploads, createUploadQueue, type Upload, type UploadQueue } from '@/features/media/upload-queue';
import { usePickFiles } from '@/features/media/use-pick-files';
import { useUploads } from '@/features/media/use-uploads';
import { useFileDrop } from './use-file-drop';

interface VaultUploads {
  uploads: readonly Upload[];
  pickAndUpload: () => Promise<unknown>;
  isDraggingFiles: boolean;
}

const queues = new WeakMap<SyncClient, UploadQueue>();

/** One queue per sign-in, so that uploads continue while the member is on another screen. */
function getVaultQueue(session: Session, sync: SyncClient, media: DeviceMedia): UploadQueue {
  const existingQueue = queues.get(sync);
  if (existingQueue) return existingQueue;
  const queue = createUploadQueue(session, media);
  queues.set(sync, queue);
  const unsubscribe = session.state.subscribe((state) => {
    if (state.phase === 'member' && state.sync === sync) return;
    cancelUploads(queue);
    unsubscribe();
  });
  return queue;
}

/** Uploads picked or dropped files to the vault, into the album `albumId`. */
export function useVaultUploads(albumId: string | null): VaultUploads {
  const sync = useSync();
  const queue = getVaultQueue(useClient().session, sync, useDevice().media);
  const pickFiles = usePickFiles();

  function enqueueFiles(files: readonly PickedFile[]): void {
    for (const file of files) {
      queue.enqueueFile(file, {
        allowsVideos: true,
        onUploaded: (media) => sync.execute(addVaultItem, { media, albumId }),
      });
    }
  }

  const { run: pickAndUpload } = useAction(async () =>
    enqueueFiles(await pickFiles({ allowsVideos: true, allowsMultiple: true })),
  );
  return { uploads: useUploads(queue), pickAndUpload, isDraggingFiles: useFileDrop(enqueueFiles) };
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSyncStatus } from '@/data/sync-context';
import { useUnloadWarning } from '@/data/use-unload-warning';
import type { Upload, UploadQueue } from './upload-queue';

/** Returns the queue's unfinished uploads, and resumes the interrupted ones whenever the connection returns. */
export function useUploads(queue: UploadQueue): readonly Upload[] {
  const uploads = useStore(queue.uploads);
  const isOnline = useSyncStatus(({ connection }) => connection === 'online');
  useUnloadWarning(uploads.some(({ failure }) => failure === null));

  useEffect(() => {
    if (!isOnline) return;
    for (const upload of queue.uploads.getState()) {
      if (upload.failure?.kind === 'offline') upload.retry();
    }
  }, [queue, isOnline]);

  return uploads;
}

import type { Session } from '@forum/core/client/session';
import type { UploadedMedia } from '@forum/core/features/media/attachment';
import { UnusableFileError } from '@forum/core/features/media/file-format';
import { createMediaUpload, type MediaUpload } from '@forum/core/features/media/upload';
import { ConnectionRequiredError, RefusalError } from '@forum/core/sync/errors';
import { Semaphore } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceMedia, PickedFile } from '@/device/media/device-media';
import { prepareMedia } from './prepare-media';

/** Bounds memory: each running upload holds a decoded photo or a few chunks. */
const CONCURRENT_UPLOAD_COUNT = 2;

export interface Upload {
  key: number;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  /** `'offline'` and `'refused'` can be retried. */
  failure: { kind: 'offline' | 'refused' | 'unusable'; message: string } | null;
  retry: () => void;
  cancel: () => void;
}

export interface UploadDestination {
  allowsVideos: boolean;
  /** Stores the result, usually by a command. If it rejects, "Retry upload" calls it again. */
  onUploaded: (media: UploadedMedia) => unknown;
}

export interface UploadQueue {
  /** The unfinished uploads, oldest first. */
  uploads: StoreApi<readonly Upload[]>;
  enqueueFile: (file: PickedFile, destination: UploadDestination) => void;
}

function describeFailure(error: unknown, { platform }: Session): Upload['failure'] {
  if (error instanceof UnusableFileError) return { kind: 'unusable', message: error.message };
  if (error instanceof ConnectionRequiredError) return { kind: 'offline', message: error.message };
  if (error instanceof RefusalError) return { kind: 'refused', message: error.message };
  platform.logError('An upload failed unexpectedly', error);
  return { kind: 'refused', message: 'Something went wrong.' };
}

export function createUploadQueue(session: Session, media: DeviceMedia): UploadQueue {
  const uploads = createStore<readonly Upload[]>(() => []);
  const semaphore = new Semaphore(CONCURRENT_UPLOAD_COUNT);
  let nextKey = 0;

  function enqueueFile(file: PickedFile, { allowsVideos, onUploaded }: UploadDestination): void {
    const key = nextKey++;
    const controller = new AbortController();
    const isCancelled = (): boolean => controller.signal.aborted;
    let transfer: MediaUpload | undefined;
    let lastAttempt = Promise.resolve();

    function updateUpload(values: Partial<Upload>): void {
      uploads.setState((all) => all.map((upload) => (upload.key === key ? { ...upload, ...values } : upload)), true);
    }

    function removeUpload(): void {
      uploads.setState((all) => all.filter((upload) => upload.key !== key), true);
      file.release();
    }

    async function sendFile(): Promise<void> {
      if (isCancelled()) return;
      transfer ??= createMediaUpload(session, await prepareMedia(media, file, allowsVideos));
      const onProgress = (progress: number): void => updateUpload({ progress });
      const uploadedMedia = await transfer.sendParts({ signal: controller.signal, onProgress });
      if (isCancelled()) return;
      await onUploaded(uploadedMedia);
      // The file now belongs to a command, which may still be queued, so a late cancellation must not erase it.
      transfer = undefined;
      removeUpload();
    }

    function startAttempt(): void {
      updateUpload({ failure: null });
      lastAttempt = semaphore.runExclusive(sendFile).catch((error: unknown) => {
        if (!isCancelled()) updateUpload({ failure: describeFailure(error, session) });
      });
    }

    function cancelUpload(): void {
      controller.abort();
      removeUpload();
      // If this request fails, the server erases the upload when it expires.
      lastAttempt.then(() => transfer?.discardParts()).catch(() => undefined);
    }

    const upload = { key, fileName: file.name, progress: 0, failure: null, retry: startAttempt, cancel: cancelUpload };
    uploads.setState((all) => [...all, upload], true);
    startAttempt();
  }

  return { uploads, enqueueFile };
}

export function cancelUploads({ uploads }: UploadQueue): void {
  for (const upload of uploads.getState()) upload.cancel();
}

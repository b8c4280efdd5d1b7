import { useEffect, useRef, useState } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useDevice } from '@/device/device-context';
import { cancelUploads, createUploadQueue, type Upload, type UploadDestination } from './upload-queue';
import { usePickFiles } from './use-pick-files';
import { useUploads } from './use-uploads';

interface PhotoUpload {
  /** Opens the photo library. A new photo replaces the upload in progress. It never rejects. */
  pickPhoto: () => Promise<unknown>;
  /** The running or failed upload. Show it with `UploadRow`. */
  upload: Upload | undefined;
}

/**
 * Picks, seals and uploads one photo. `onUploaded` receives the value for a command's `uploadedMediaSchema` argument,
 * which `SealedImage` can already show. Unmounting cancels an unfinished upload.
 */
export function usePhotoUpload(onUploaded: UploadDestination['onUploaded']): PhotoUpload {
  const { session } = useClient();
  const { media } = useDevice();
  const pickFiles = usePickFiles();
  const [queue] = useState(() => createUploadQueue(session, media));
  const [upload] = useUploads(queue);
  const latestOnUploaded = useRef(onUploaded);

  useEffect(() => {
    latestOnUploaded.current = onUploaded;
  });
  useEffect(() => () => cancelUploads(queue), [queue]);

  const { run: pickPhoto } = useAction(async () => {
    const [file] = await pickFiles({ allowsVideos: false, allowsMultiple: false });
    if (!file) return;
    cancelUploads(queue);
    queue.enqueueFile(file, { allowsVideos: false, onUploaded: (photo) => latestOnUploaded.current(photo) });
  });

  return { pickPhoto, upload };
}

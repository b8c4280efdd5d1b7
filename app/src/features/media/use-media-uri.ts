import type { Session } from '@forum/core/client/session';
import { downloadContent, downloadPart } from '@forum/core/features/media/download';
import type { MediaFile } from '@forum/core/features/media/tables';
import type { TransferOptions } from '@forum/core/features/media/upload';
import { ConnectionRequiredError } from '@forum/core/sync/errors';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import type { DeviceMedia, MediaUri } from '@/device/media/device-media';

export type MediaVariant = 'thumbnail' | 'full';

interface MediaLoad {
  uri?: string;
  /** Set while a video downloads before playback. */
  progress?: number;
  failure?: 'offline' | 'unavailable';
}

async function openMediaUri(
  { session, media }: { session: Session; media: DeviceMedia },
  file: MediaFile,
  variant: MediaVariant,
  { signal, onProgress }: TransferOptions,
): Promise<MediaUri> {
  if (variant === 'thumbnail') return media.createImageUri(await downloadPart(session, file, 'thumbnail', signal));
  if (file.kind === 'photo') return media.createImageUri(await downloadContent(session, file, signal));
  const { mimeType, byteCount } = file;
  return media.createVideoUri(
    { mimeType, byteCount, readChunk: (index) => downloadPart(session, file, index, signal) },
    onProgress,
  );
}

/** Downloads and decrypts a file. The plaintext exists only while the calling component is mounted. */
export function useMediaUri(file: MediaFile, variant: MediaVariant): MediaLoad & { reload: () => void } {
  const { session } = useClient();
  const { media } = useDevice();
  const { status } = useSync();
  const [attemptCount, setAttemptCount] = useState(0);
  const requestKey = `${file.id}/${variant}/${attemptCount}`;
  const [result, setResult] = useState<MediaLoad & { requestKey: string }>();
  const load = result?.requestKey === requestKey ? result : undefined;

  const openUri = useEffectEvent((options: TransferOptions) =>
    openMediaUri({ session, media }, file, variant, options),
  );

  useEffect(() => {
    const controller = new AbortController();
    const reportLoad = (next: MediaLoad): void => {
      if (!controller.signal.aborted) setResult({ ...next, requestKey });
    };
    const opening = openUri({ signal: controller.signal, onProgress: (progress) => reportLoad({ progress }) }).catch(
      (error: unknown) => reportLoad({ failure: error instanceof ConnectionRequiredError ? 'offline' : 'unavailable' }),
    );
    void opening.then((opened) => opened && reportLoad({ uri: opened.uri }));
    return () => {
      controller.abort();
      setResult(undefined);
      void opening.then((opened) => opened?.release());
    };
  }, [requestKey]);

  const isOffline = load?.failure === 'offline';
  useEffect(() => {
    if (!isOffline) return;
    return status.subscribe((current, previous) => {
      if (current.connection === 'online' && previous.connection !== 'online') setAttemptCount((count) => count + 1);
    });
  }, [status, isOffline]);

  return { ...load, reload: () => setAttemptCount((count) => count + 1) };
}

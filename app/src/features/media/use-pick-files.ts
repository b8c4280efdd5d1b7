import { ConnectionRequiredError } from '@forum/core/sync/errors';
import { Linking } from 'react-native';
import { useSync } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import type { PickedFile, PickOptions } from '@/device/media/device-media';
import { useConfirm } from '@/ui/confirm';

/**
 * Returns a function that opens the photo library, and explains a denied permission. It rejects with
 * `ConnectionRequiredError` while offline.
 */
export function usePickFiles(): (options: PickOptions) => Promise<PickedFile[]> {
  const { media } = useDevice();
  const sync = useSync();
  const requestConfirmation = useConfirm();

  return async (options) => {
    if (sync.status.getState().connection === 'offline') throw new ConnectionRequiredError();
    const result = await media.pickFiles(options);
    if (result !== 'denied') return result;
    const shouldOpenSettings = await requestConfirmation({
      title: 'Allow access to your photos',
      message: 'Photo access is off for Private Forum. Turn it on in Settings. Only what you choose is ever shared.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await Linking.openSettings();
    return [];
  };
}

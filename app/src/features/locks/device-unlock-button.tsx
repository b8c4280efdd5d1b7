import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useAction } from '@/data/use-action';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useLockState } from './lock-context';

interface DeviceUnlockButtonProps {
  promptMessage: string;
  passkeyId: string | null;
  onUnlock: () => void;
}

/** Opens the system's prompt: once by itself, as soon as the app is active, and again on each press. */
export function DeviceUnlockButton({ promptMessage, passkeyId, onUnlock }: DeviceUnlockButtonProps): ReactElement {
  const { unlock } = useDevice();
  const shouldPrompt = useLockState((state) => state.activity === 'active' && !state.isManuallyLocked);
  const [hasFailed, setHasFailed] = useState(false);
  const promptController = useRef<AbortController>(null);

  const verification = useAction(async () => {
    setHasFailed(false);
    promptController.current = new AbortController();
    const result = await unlock.verifyUser({ promptMessage, passkeyId, signal: promptController.current.signal });
    setHasFailed(result === 'failed');
    if (result === 'verified') onUnlock();
  });

  // The prompt itself makes the app inactive, so prompting on every return would make it impossible to cancel.
  const promptOnce = useEffectEvent(() => {
    if (!promptController.current) void verification.run();
  });
  useEffect(() => {
    if (shouldPrompt) promptOnce();
  }, [shouldPrompt]);
  useEffect(() => () => promptController.current?.abort(), []);

  return (
    <Stack gap="md">
      {hasFailed && <Notice tone="negative" title="This device could not confirm that it’s you" message="Try again." />}
      <Button
        label={passkeyId === null ? 'Unlock' : 'Unlock with passkey'}
        icon={FingerprintPattern}
        busy={verification.isBusy}
        onPress={verification.run}
      />
    </Stack>
  );
}

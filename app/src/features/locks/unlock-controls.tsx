import { useState, type ReactElement } from 'react';
import type { UnlockSupport } from '@/device/locks/lock-parts';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { DeviceUnlockButton } from './device-unlock-button';
import { ForgotPasswordButton } from './forgot-password-button';
import { PasswordUnlockForm } from './password-unlock-form';
import { usePasskey } from './use-passkey';

interface UnlockControlsProps {
  support: UnlockSupport;
  promptMessage: string;
  onUnlock: () => void;
}

/** Verifies the member with the device's prompt where there is one, or with the account password. */
export function UnlockControls({ support, promptMessage, onUnlock }: UnlockControlsProps): ReactElement {
  const { passkeyId } = usePasskey();
  const hasDevicePrompt = support === 'screen-lock' || (support === 'passkey' && passkeyId !== null);
  const [isUsingPassword, setIsUsingPassword] = useState(!hasDevicePrompt);
  const deviceLabel = support === 'passkey' ? 'Use passkey instead' : 'Use this phone’s lock instead';
  return (
    <Stack gap="xs">
      {isUsingPassword || !hasDevicePrompt ? (
        <>
          <PasswordUnlockForm offerPasskey={support === 'passkey' && passkeyId === null} onUnlock={onUnlock} />
          <ForgotPasswordButton />
        </>
      ) : (
        <DeviceUnlockButton promptMessage={promptMessage} passkeyId={passkeyId} onUnlock={onUnlock} />
      )}
      {hasDevicePrompt && (
        <Button
          variant="text"
          label={isUsingPassword ? deviceLabel : 'Use password instead'}
          onPress={() => setIsUsingPassword(!isUsingPassword)}
        />
      )}
    </Stack>
  );
}

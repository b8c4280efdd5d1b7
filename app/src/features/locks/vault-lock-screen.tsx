import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import type { UnlockSupport } from '@/device/locks/lock-parts';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { DeviceUnlockButton } from './device-unlock-button';
import { useLocks } from './lock-context';
import { LockPanel } from './lock-panel';
import { UnlockControls } from './unlock-controls';
import { useUnlockSupport } from './use-unlock-support';

const PROMPT_MESSAGE = 'Open the vault';

/** On a phone only the phone's own lock opens the vault. A browser also takes the account password. */
function VaultUnlockControls({ support }: { support: UnlockSupport }): ReactElement {
  const { unlockVault } = useLocks();
  if (support === 'passcode-not-set') {
    return (
      <Notice
        tone="warning"
        title="Set a passcode to open the vault"
        message="This phone has no passcode. Add one in its settings, then come back."
      />
    );
  }
  if (support === 'screen-lock') {
    return <DeviceUnlockButton promptMessage={PROMPT_MESSAGE} passkeyId={null} onUnlock={unlockVault} />;
  }
  return <UnlockControls support={support} promptMessage={PROMPT_MESSAGE} onUnlock={unlockVault} />;
}

export function VaultLockScreen(): ReactElement {
  const support = useUnlockSupport();
  const hasTabBar = usePathname() === '/vault';
  return (
    <Screen title="Vault" width="wide" back={hasTabBar ? undefined : { label: 'Home', href: '/' }}>
      {support && (
        <LockPanel
          title="The vault is locked"
          headingLevel={2}
          message="Confirm that it’s you to see photos and videos."
        >
          <VaultUnlockControls support={support} />
        </LockPanel>
      )}
    </Screen>
  );
}

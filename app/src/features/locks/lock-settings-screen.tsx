import { LOCK_TIMEOUT_MINUTES } from '@forum/core/features/locks/background-timeout';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useLocks } from './lock-context';
import { PasskeyRow } from './passkey-row';
import { useIsSharedComputer } from './use-is-shared-computer';
import { useUnlockSupport } from './use-unlock-support';

const DEVICE_METHODS = {
  'screen-lock': { title: 'This phone’s lock', subtitle: 'Your face, fingerprint or passcode' },
  'passcode-not-set': {
    title: 'This phone’s lock',
    subtitle: 'Not set. The vault stays shut until you set a passcode.',
  },
  'password-only': { title: 'Passkey', subtitle: 'Not available on this device' },
};

export function LockSettingsScreen(): ReactElement {
  const isSharedComputer = useIsSharedComputer();
  const { lockAllTabs } = useLocks();
  const support = useUnlockSupport();
  return (
    <Screen
      title="App lock"
      subtitle={`The app and the vault lock at every start, and after ${LOCK_TIMEOUT_MINUTES} minutes in the background.`}
      back={{ label: 'More', href: '/more' }}
    >
      {isSharedComputer && (
        <Notice
          icon={Monitor}
          title="This is a shared computer"
          message="Nothing is saved here. Closing or reloading this tab signs you out."
        />
      )}
      {support && (
        <Section title="Unlock with">
          <Group>
            {support === 'passkey' ? (
              <PasskeyRow />
            ) : (
              <ListRow icon={FingerprintPattern} {...DEVICE_METHODS[support]} />
            )}
            <ListRow icon={KeyRound} title="Your account password" subtitle="Works offline too" />
          </Group>
        </Section>
      )}
      <Button variant="secondary" icon={LockKeyhole} label="Lock now" onPress={lockAllTabs} />
    </Screen>
  );
}

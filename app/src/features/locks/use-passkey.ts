import { useAccount } from '@/data/client-context';
import { useDeviceValue } from '@/data/use-device-value';
import { useDevice } from '@/device/device-context';

interface Passkey {
  passkeyId: string | null;
  /** Resolves to whether one was added. A passkey opens the vault, so check the account password first. */
  addPasskey: () => Promise<boolean>;
  removePasskey: () => void;
}

/** The passkey that unlocks the app in this browser, until the member signs out. Suspends on first use. */
export function usePasskey(): Passkey {
  const { unlock } = useDevice();
  const account = useAccount();
  const [passkeyId, setPasskeyId] = useDeviceValue<string | null>('device/locks/passkey-id', null);

  async function addPasskey(): Promise<boolean> {
    const createdId = account && (await unlock.createPasskey(account));
    if (createdId !== null) setPasskeyId(createdId);
    return createdId !== null;
  }

  return { passkeyId, addPasskey, removePasskey: () => setPasskeyId(null) };
}

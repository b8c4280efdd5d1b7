import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { AddPasskeySheet } from './add-passkey-sheet';
import { usePasskey } from './use-passkey';

export function PasskeyRow(): ReactElement {
  const { passkeyId, removePasskey } = usePasskey();
  const confirm = useConfirm();
  const [isAdding, setIsAdding] = useState(false);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove the passkey?',
      message: 'This browser will ask for your password instead.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) removePasskey();
  }

  const action =
    passkeyId === null
      ? { label: 'Add', accessibilityLabel: 'Add passkey', onPress: () => setIsAdding(true) }
      : { label: 'Remove', accessibilityLabel: 'Remove passkey', onPress: confirmRemoval };
  return (
    <>
      <ListRow
        icon={FingerprintPattern}
        title="Passkey"
        subtitle={passkeyId === null ? 'Your fingerprint, face or device PIN' : 'In use in this browser'}
        actions={<Button variant="secondary" compact {...action} />}
      />
      {isAdding && <AddPasskeySheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

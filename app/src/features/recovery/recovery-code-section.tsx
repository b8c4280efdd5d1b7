import { createRecoveryCode } from '@forum/core/features/recovery/password-operations';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useAccount, useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useCopyText } from '@/data/use-copy-text';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { CodeDisplay } from '@/ui/code-display';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Columns } from '@/ui/layout';
import { Pill } from '@/ui/pill';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function RecoveryCodeSheet({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
  const { sharing } = useDevice();
  const email = useAccount()?.email ?? '';
  const copyText = useCopyText();
  const saving = useAction(() =>
    sharing.shareFile({
      fileName: 'private-forum-recovery-code.txt',
      mimeType: 'text/plain',
      content: `Private Forum recovery code for ${email}\n\n${code}\n\nTo use it, sign in with an email code.\n`,
    }),
  );
  return (
    <Sheet
      title="Your recovery code"
      sharing={saving.isBusy}
      onClose={onClose}
      footer={<Button label="I have saved it" onPress={onClose} />}
    >
      <Text tone="muted">It is shown only now. Keep it away from this device: on paper, or in a password manager.</Text>
      <CodeDisplay code={code} />
      <Columns>
        <Button variant="secondary" icon={Copy} label="Copy" onPress={() => copyText(code)} />
        <Button variant="secondary" icon={Download} label="Save file" onPress={saving.run} />
      </Columns>
    </Sheet>
  );
}

interface RecoveryCodeSectionProps {
  hasRecoveryCode: boolean;
  onCreated: () => Promise<void>;
}

export function RecoveryCodeSection({ hasRecoveryCode, onCreated }: RecoveryCodeSectionProps): ReactElement {
  const { session } = useClient();
  const confirm = useConfirm();
  const [code, setCode] = useState<string | null>(null);
  const creation = useAction(async () => {
    setCode(await createRecoveryCode(session));
    await onCreated();
  });

  async function requestReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace your recovery code?',
      message: 'The one you have now stops working.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed) await creation.run();
  }

  return (
    <Section title="Recovery code" detail={hasRecoveryCode && <Pill label="Active" />}>
      <Card gap="lg">
        <Text tone="muted">
          If you lose your phone and forget your password, a recovery code brings everything back. Without one, your
          private history would stay closed.
        </Text>
        {hasRecoveryCode ? (
          <Button variant="secondary" label="Replace my code" busy={creation.isBusy} onPress={requestReplacement} />
        ) : (
          <Button label="Make a recovery code" busy={creation.isBusy} onPress={creation.run} />
        )}
      </Card>
      {code !== null && <RecoveryCodeSheet code={code} onClose={() => setCode(null)} />}
    </Section>
  );
}

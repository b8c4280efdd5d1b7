import { revokeInvite } from '@forum/core/features/forum/commands';
import { buildInviteLink, formatInviteCode } from '@forum/core/features/forum/invite-code';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useCopyText } from '@/data/use-copy-text';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { CodeDisplay } from '@/ui/code-display';
import { useConfirm } from '@/ui/confirm';
import { Columns, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { QrCode } from './qr-code';

function ShareableCode({ code, onShare }: { code: string; onShare: (text: string) => unknown }): ReactElement {
  const { network, sharing } = useDevice();
  const copyText = useCopyText();
  const link = buildInviteLink(network.serverUrl, code);
  const invitation = `Join our forum with the code ${formatInviteCode(code)}: ${link}`;
  return (
    <Stack gap="md">
      <Stack align="center">
        <QrCode label="QR code of the invite link" text={link} />
      </Stack>
      <CodeDisplay code={formatInviteCode(code)} />
      <Columns>
        <Button variant="secondary" icon={Copy} label="Copy code" onPress={() => copyText(formatInviteCode(code))} />
        <Button variant="secondary" icon={Link} label="Copy link" onPress={() => copyText(link)} />
      </Columns>
      {sharing.canShareText() && <Button icon={Share} label="Share link" onPress={() => onShare(invitation)} />}
    </Stack>
  );
}

interface InviteSheetProps {
  inviteId: string;
  /** `undefined` if this member holds no copy of the code. */
  code: string | undefined;
  description: string;
  onClose: () => void;
}

export function InviteSheet({ inviteId, code, description, onClose }: InviteSheetProps): ReactElement {
  const sync = useSync();
  const confirm = useConfirm();
  const { sharing } = useDevice();
  const share = useAction(sharing.shareText);
  const revocation = useAction(() => sync.execute(revokeInvite, { id: inviteId }));

  async function requestRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this code?',
      message: 'Nobody else can join with it. Members who already joined stay.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (isConfirmed && (await revocation.run())) onClose();
  }

  return (
    <Sheet title="Invite code" sharing={share.isBusy} onClose={onClose}>
      <Text variant="small" tone="muted">
        {description}
      </Text>
      {code !== undefined && <ShareableCode code={code} onShare={share.run} />}
      <Button variant="destructive" label="Revoke code" busy={revocation.isBusy} onPress={requestRevocation} />
    </Sheet>
  );
}

import { invites } from '@forum/core/features/forum/tables';
import { listVouchAnnouncements } from '@forum/core/features/recovery/vouches';
import { DAY_MS } from '@forum/core/time/plain-date';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useDeviceValue } from '@/data/use-device-value';
import { useKeyStatus } from '@/data/use-key-status';
import { useMemberName } from '@/data/use-members';
import { useNow } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Notice } from '@/ui/notice';
import { PromptCard } from '@/ui/prompt-card';
import { useRecoveryStatus } from './recovery-status-context';
import { StartOverNotice } from './start-over-notice';

const REMINDER_INTERVAL_MS = 90 * DAY_MS;

export function PendingStartOver(): ReactElement | null {
  const { data, refresh } = useRecoveryStatus();
  if (!data?.startOverAt) return null;
  const message = 'Someone with access to your email asked to start over with your account.';
  return <StartOverNotice startOverAt={data.startOverAt} message={message} onCancelled={refresh} />;
}

export function RecoveryCodePrompt(): ReactElement | null {
  const { data } = useRecoveryStatus();
  const now = useNow();
  const [hiddenUntil, setHiddenUntil] = useDeviceValue('recovery/prompt-hidden-until', 0);
  if (!data || data.hasRecoveryCode || now < hiddenUntil) return null;
  return (
    <PromptCard
      title="If you lose your phone"
      message="A recovery code brings everything back, even if you forget your password."
      action={{ label: 'Set up recovery', href: '/recovery' }}
      dismissal={{ label: 'Later', onPress: () => setHiddenUntil(now + REMINDER_INTERVAL_MS) }}
    />
  );
}

export function VouchAnnouncements(): ReactElement[] {
  const { memberId: viewerId } = useSync();
  const getName = useMemberName();
  const [dismissedIds, setDismissedIds] = useDeviceValue<string[]>('recovery/dismissed-vouches', []);
  const announcements = listVouchAnnouncements(useKeyStatus().vouches, useRows(invites), useNow());
  return announcements
    .filter(({ id }) => !dismissedIds.includes(id))
    .map(({ id, memberId, vouchedBy }) => {
      const voucher = vouchedBy === viewerId ? 'You' : getName(vouchedBy);
      const outcome = memberId === viewerId ? 'you. Welcome back' : `${getName(memberId)}, who is back on a new device`;
      return (
        <Notice
          key={id}
          icon={Handshake}
          message={`${voucher} vouched for ${outcome}.`}
          onDismiss={() => setDismissedIds([...dismissedIds, id])}
        />
      );
    });
}

import { formatInviteCode } from '@forum/core/features/forum/invite-code';
import type { InviteStatus } from '@forum/core/features/forum/invite-status';
import { inviteCodes, type Invite } from '@forum/core/features/forum/tables';
import { formatDate, formatTime } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTimeZone } from '@/data/use-now';
import { useRow } from '@/data/use-row';
import { ListRow } from '@/ui/list-row';
import { Pill } from '@/ui/pill';
import { InviteSheet } from './invite-sheet';

const CLOSED_STATUS_LABELS = { revoked: 'Revoked', used: 'Used', expired: 'Expired' };

interface InviteRowProps {
  invite: Invite;
  status: InviteStatus;
  /** Whether the invite's sheet is open. */
  isSelected: boolean;
  onSelect: (inviteId: string | null) => void;
}

export function InviteRow({ invite, status, isSelected, onSelect }: InviteRowProps): ReactElement {
  const timeZone = useTimeZone();
  const code = useRow(inviteCodes, invite.id)?.code;
  const title = code === undefined ? 'Invite code' : formatInviteCode(code);
  const usage = `${invite.useCount} of ${invite.maxUses} used`;

  if (status !== 'open') {
    const issueDate = formatDate(getPlainDate(invite.createdAt, timeZone));
    return (
      <ListRow
        title={title}
        tone="muted"
        subtitle={`${usage} · Issued ${issueDate}`}
        trailing={<Pill tone="muted" label={CLOSED_STATUS_LABELS[status]} />}
      />
    );
  }
  const expiryDate = formatDate(getPlainDate(invite.expiresAt, timeZone), 'short');
  const description = `${usage} · Expires ${expiryDate}, ${formatTime(invite.expiresAt, timeZone)}`;
  return (
    <>
      <ListRow icon={Ticket} title={title} subtitle={description} chevron onPress={() => onSelect(invite.id)} />
      {isSelected && (
        <InviteSheet inviteId={invite.id} code={code} description={description} onClose={() => onSelect(null)} />
      )}
    </>
  );
}

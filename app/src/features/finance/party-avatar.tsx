import { KITTY_ID } from '@forum/core/features/finance/tables';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Avatar } from '@/ui/avatar';

export function PartyAvatar({ partyId }: { partyId: string }): ReactElement {
  if (partyId === KITTY_ID) return <Avatar name="Kitty" icon={PiggyBank} size="sm" tone="primary" />;
  return <MemberAvatar memberId={partyId} size="sm" />;
}

import type { SharedUpdate } from '@forum/core/features/updates/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMemberName } from '@/data/use-members';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import type { PressTarget } from '@/ui/pressable';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { useDescribeSharing } from './use-describe-sharing';

interface MemberUpdateRowProps {
  month: string;
  memberId: string;
  update: SharedUpdate | undefined;
  isSelected: boolean;
  isBesideEditor: boolean;
}

export function MemberUpdateRow({
  month,
  memberId,
  update,
  isSelected,
  isBesideEditor,
}: MemberUpdateRowProps): ReactElement {
  const isLaptop = useIsLaptop();
  const getMemberName = useMemberName();
  const describeSharing = useDescribeSharing();
  const isOwn = memberId === useSync().memberId;

  function getTarget(): PressTarget {
    if (isOwn && (isLaptop || !update)) return { href: `/updates?month=${month}`, linkMode: 'dismissTo' };
    if (!update) return {};
    return { href: `/updates/${month}/${memberId}`, linkMode: isLaptop && !isBesideEditor ? 'replace' : undefined };
  }

  return (
    <PendingMarker pending={update?.pending}>
      <ListRow
        {...getTarget()}
        leading={<MemberAvatar memberId={memberId} tone={update || isOwn ? undefined : 'muted'} />}
        title={isOwn ? 'Your update' : getMemberName(memberId)}
        subtitle={update ? describeSharing(update) : isOwn && 'Private until you share it'}
        tone={update || isOwn ? undefined : 'muted'}
        selected={isLaptop && isSelected}
        chevron={!isLaptop && (isOwn || update !== undefined)}
      />
    </PendingMarker>
  );
}

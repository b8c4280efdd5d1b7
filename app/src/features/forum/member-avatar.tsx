import { members } from '@forum/core/sync/system-tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useRow } from '@/data/use-row';
import { Avatar, type AvatarProps } from '@/ui/avatar';

export function MemberAvatar({
  memberId,
  tone,
  size,
}: Omit<AvatarProps, 'name'> & { memberId: string | null }): ReactElement {
  const name = useRow(members, memberId)?.displayName;
  const isCurrentMember = useSync().memberId === memberId;
  if (!name) return <Avatar name="–" size={size} tone="muted" />;
  return <Avatar name={name} size={size} tone={tone ?? (isCurrentMember ? 'accent' : 'soft')} />;
}

import type { RoleAssignment } from '@forum/core/features/meetings/roles/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMemberName } from '@/data/use-members';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Row, Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { sizes } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { useShortName } from '../use-short-name';
import { ROLE_LABELS } from './role-labels';

/** Fits an avatar and the longest role label. In a narrower pane the holders wrap. */
const LAPTOP_MIN_WIDTH = 164;

export function RoleHolder({ assignment, onPress }: { assignment: RoleAssignment; onPress: () => void }): ReactElement {
  const isLaptop = useIsLaptop();
  const getMemberName = useMemberName();
  const getShortName = useShortName();
  const isMine = assignment.memberId === useSync().memberId;
  const name = getMemberName(assignment.memberId);
  const roleLabel = ROLE_LABELS[assignment.role];
  const avatar = <MemberAvatar memberId={assignment.memberId} />;
  return (
    <Pressable
      aria-label={`${roleLabel}: ${name}`}
      onPress={onPress}
      outset={isLaptop}
      style={{ flex: 1, minWidth: isLaptop ? LAPTOP_MIN_WIDTH : sizes.touchTarget }}
    >
      {isLaptop ? (
        <Row gap="md" paddingY="md">
          {avatar}
          <Stack style={{ flexShrink: 1 }}>
            <Text weight="medium" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="small" tone={isMine ? 'accent' : 'muted'} numberOfLines={1}>
              {isMine ? `${roleLabel} · You` : roleLabel}
            </Text>
          </Stack>
        </Row>
      ) : (
        <Stack gap="xxs" paddingY="xs">
          <Row justify="center" paddingY="xxs">
            {avatar}
          </Row>
          <Text variant="small" weight="medium" align="center" numberOfLines={1}>
            {getShortName(assignment.memberId)}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {roleLabel}
          </Text>
        </Stack>
      )}
    </Pressable>
  );
}

import type { ItemStatus } from '@forum/core/features/meeting-mode/turns';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMemberName } from '@/data/use-members';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { useShortName } from '@/features/meetings/use-short-name';
import { Avatar } from '@/ui/avatar';
import { Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { sizes } from '@/ui/tokens';

const STATUS_LABELS: Record<ItemStatus, string> = { completed: 'has spoken', current: 'speaking', upcoming: 'waiting' };

interface SpeakerProps {
  memberId: string;
  status: ItemStatus;
  /** How many speakers share a row. */
  columnCount: number;
  onPress: (() => unknown) | undefined;
}

export function Speaker({ memberId, status, columnCount, onPress }: SpeakerProps): ReactElement {
  const name = useMemberName()(memberId);
  const shortName = useShortName()(memberId);
  const isCurrent = status === 'current';
  const label = `${name}, ${STATUS_LABELS[status]}`;
  // Rounded down, so that a rounding error never wraps the last column.
  const widthPercent = Math.floor(1000 / columnCount) / 10;
  const content = (
    <Stack align="center" gap="sm" paddingY="xs">
      {status === 'completed' ? (
        <Avatar name={name} icon={Check} size="compact" tone="muted" />
      ) : (
        <MemberAvatar memberId={memberId} size="compact" tone={isCurrent ? 'primary' : undefined} />
      )}
      <Text variant="caption" tone={isCurrent ? 'text' : 'muted'} numberOfLines={1} style={styles.name}>
        {shortName}
      </Text>
    </Stack>
  );
  return (
    <Stack
      role="listitem"
      aria-label={label}
      accessible={!onPress}
      style={[styles.cell, { width: `${widthPercent}%` }]}
    >
      {onPress ? (
        <Pressable aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        content
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: sizes.touchTarget },
  name: { maxWidth: '100%' },
});

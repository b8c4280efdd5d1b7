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
  onPress: (() => unknown) | undefined;
}

export function Speaker({ memberId, status, onPress }: SpeakerProps): ReactElement {
  const name = useMemberName()(memberId);
  const shortName = useShortName()(memberId);
  const isCurrent = status === 'current';
  const label = `${name}, ${STATUS_LABELS[status]}`;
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
    <Stack role="listitem" aria-label={label} accessible={!onPress} style={styles.cell}>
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
  cell: { width: '12.5%', minWidth: sizes.touchTarget },
  name: { maxWidth: '100%' },
});

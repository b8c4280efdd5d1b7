import type { Message } from '@forum/core/features/chat/tables';
import type { MessageItem } from '@forum/core/features/chat/timeline';
import { formatTime } from '@forum/core/time/format';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '@/data/sync-context';
import { useTimeZone } from '@/data/use-now';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { useShortName } from '@/features/meetings/use-short-name';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { PendingLabel } from '@/ui/pending-marker';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { radii, spacing } from '@/ui/tokens';
import { useMessageActions } from './message-actions-context';
import { MessageBubble } from './message-bubble';
import { ReactionSummary } from './reaction-summary';

function DeliveryStatus({ message, time }: { message: Message; time: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.status}>
      {message.pending ? (
        <PendingLabel />
      ) : (
        <>
          <Text variant="caption" tone="muted">
            {time} · Sent
          </Text>
          <Icon icon={Check} size="xs" tone="muted" />
        </>
      )}
    </Row>
  );
}

export function MessageRow({ item }: { item: MessageItem }): ReactElement {
  const { message, reactions, startsGroup, endsGroup } = item;
  const actions = useMessageActions();
  const isOwn = useSync().memberId === message.senderId;
  const senderName = useShortName()(message.senderId);
  const time = formatTime(message.sentAt, useTimeZone());
  const [isHovered, setIsHovered] = useState(false);
  const [isMenuButtonFocused, setIsMenuButtonFocused] = useState(false);
  const openMenu = (): void => actions.openMenu(message.id);

  return (
    <Stack
      role="article"
      align={isOwn ? 'end' : 'start'}
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.row, startsGroup && styles.firstInGroup]}
    >
      {startsGroup && !isOwn && (
        <Text variant="caption" tone="muted" style={styles.sender}>
          {senderName} · {time}
        </Text>
      )}
      <Row style={[styles.bubbleRow, isOwn && styles.reversed]}>
        {endsGroup && !isOwn && (
          <Stack style={styles.avatar}>
            <MemberAvatar memberId={message.senderId} size="sm" />
          </Stack>
        )}
        <MessageBubble entry={item} isOwn={isOwn} />
        <Pressable
          aria-label={`Options: ${senderName}, ${time}`}
          onPress={openMenu}
          onFocus={() => setIsMenuButtonFocused(true)}
          onBlur={() => setIsMenuButtonFocused(false)}
          style={styles.menuButton}
        >
          {(isHovered || isMenuButtonFocused) && <Icon icon={Ellipsis} tone="muted" />}
        </Pressable>
      </Row>
      {reactions.length > 0 && <ReactionSummary reactions={reactions} onPress={openMenu} />}
      {isOwn && endsGroup ? <DeliveryStatus message={message} time={time} /> : message.pending && <PendingLabel />}
    </Stack>
  );
}

const AVATAR_COLUMN_WIDTH = 36;

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xxs, paddingLeft: AVATAR_COLUMN_WIDTH },
  firstInGroup: { paddingTop: spacing.md },
  sender: { padding: spacing.xs },
  bubbleRow: { maxWidth: '100%' },
  reversed: { flexDirection: 'row-reverse' },
  avatar: { position: 'absolute', bottom: 0, left: -AVATAR_COLUMN_WIDTH },
  menuButton: { alignItems: 'center', borderRadius: radii.pill },
  // Equals the height of `PendingLabel`, so that the row keeps its height when the message is sent.
  status: { minHeight: 22 },
});

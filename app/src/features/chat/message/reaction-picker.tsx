import { addReaction, removeReaction } from '@forum/core/features/chat/commands';
import { REACTION_EMOJIS, type MessageReaction } from '@forum/core/features/chat/tables';
import type { MessageEntry } from '@forum/core/features/chat/thread-window';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { Row, Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes } from '@/ui/tokens';
import { useReactionGroups } from './use-reaction-groups';

interface ReactionPickerProps {
  entry: MessageEntry;
  recipientId: string | null;
  onPicked: () => void;
}

/** The emojis to react with, and who has reacted. Picking the member's current emoji removes it. */
export function ReactionPicker({ entry, recipientId, onPicked }: ReactionPickerProps): ReactElement {
  const colors = useColors();
  const sync = useSync();
  const execute = useExecute();
  const groups = useReactionGroups(entry.reactions);
  const messageId = entry.message.id;
  const ownEmoji = entry.reactions.find(({ memberId }) => memberId === sync.memberId)?.emoji;
  const selectedStyle = { backgroundColor: colors.primarySoft, borderWidth: 1, borderColor: colors.primary };

  function toggleReaction(emoji: MessageReaction['emoji']): Promise<boolean> {
    onPicked();
    if (emoji === ownEmoji) return execute(removeReaction, { messageId });
    return execute(addReaction, { messageId, recipientId, emoji });
  }

  return (
    <Stack gap="sm">
      <Row justify="between">
        {REACTION_EMOJIS.map((emoji) => (
          <Pressable
            key={emoji}
            aria-label={emoji === ownEmoji ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => toggleReaction(emoji)}
            style={[styles.option, emoji === ownEmoji ? selectedStyle : { backgroundColor: colors.card }]}
          >
            <Text variant="heading" allowFontScaling={false}>
              {emoji}
            </Text>
          </Pressable>
        ))}
      </Row>
      {groups.map(({ emoji, names }) => (
        <Text key={emoji} variant="small" tone="muted">
          {emoji} {names.join(', ')}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    width: sizes.control,
    height: sizes.control,
    flexShrink: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
});

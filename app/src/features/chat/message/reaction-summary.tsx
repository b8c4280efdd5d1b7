import type { MessageReaction } from '@forum/core/features/chat/tables';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { useReactionGroups } from './use-reaction-groups';

interface ReactionSummaryProps {
  reactions: readonly MessageReaction[];
  onPress: () => void;
}

/** A pill that overlaps the lower edge of its message's bubble. */
export function ReactionSummary({ reactions, onPress }: ReactionSummaryProps): ReactElement {
  const colors = useColors();
  const groups = useReactionGroups(reactions);
  return (
    <Pressable
      aria-label={`Reactions: ${groups.map(({ emoji, names }) => `${emoji} ${names.join(', ')}`).join('; ')}`}
      onPress={onPress}
      style={styles.target}
      shapeStyle={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      {groups.map(({ emoji, names }) => (
        <Text key={emoji} variant="small" weight="medium" tone="muted">
          {names.length > 1 ? `${emoji} ${names.length}` : emoji}
        </Text>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', marginTop: -spacing.lg, marginBottom: -spacing.xs, marginHorizontal: spacing.sm },
  pill: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});

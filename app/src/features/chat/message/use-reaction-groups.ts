import { REACTION_EMOJIS, type MessageReaction } from '@forum/core/features/chat/tables';
import { useShortName } from '@/features/meetings/use-short-name';

/** Returns each emoji among `reactions` with the names of those who chose it. */
export function useReactionGroups(reactions: readonly MessageReaction[]): { emoji: string; names: string[] }[] {
  const getShortName = useShortName();
  return REACTION_EMOJIS.map((emoji) => ({
    emoji,
    names: reactions.filter((reaction) => reaction.emoji === emoji).map(({ memberId }) => getShortName(memberId)),
  })).filter(({ names }) => names.length > 0);
}

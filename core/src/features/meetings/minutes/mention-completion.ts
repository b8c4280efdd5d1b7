import { buildNameIndex, findMentions, MAX_MENTION_LENGTH, normalizeName, type NamedMember } from './mentions';

export interface MentionCompletion {
  member: NamedMember;
  /** The text and the caret index after the completion is accepted. */
  text: string;
  caretIndex: number;
}

const PARTIAL_MENTION_PATTERN = /(?<![\p{L}\p{N}])@(?! )([^@\n]*)$/u;

/** The rest of the word under the caret, and one space, both of which a completion replaces. */
const WORD_REMAINDER_PATTERN = /^[\p{L}\p{M}\p{N}]* ?/u;

/** Returns a completion for each member with a name that continues the mention typed before `caretIndex`. */
export function listMentionCompletions(
  text: string,
  caretIndex: number,
  members: readonly NamedMember[],
): MentionCompletion[] {
  const precedingText = text.slice(Math.max(0, caretIndex - MAX_MENTION_LENGTH), caretIndex);
  const partialName = PARTIAL_MENTION_PATTERN.exec(precedingText)?.[1];
  if (partialName === undefined) return [];

  const prefix = text.slice(0, caretIndex - partialName.length);
  const suffix = text.slice(caretIndex).replace(WORD_REMAINDER_PATTERN, '');
  const typedName = normalizeName(partialName);
  const candidates = members.filter(({ name }) => ` ${normalizeName(name)}`.includes(` ${typedName}`));

  // A mention that already identifies its member needs no completion, so Enter after it starts a new line.
  const [mention] = findMentions(
    text.slice(prefix.length - 1, caretIndex + MAX_MENTION_LENGTH),
    buildNameIndex(members),
  );
  const isComplete =
    mention?.start === 0 && mention.memberIds.length === 1 && mention.end > partialName.trimEnd().length;
  if (isComplete) return [];

  return candidates.map((member) => {
    const completedText = `${prefix}${member.name} `;
    return { member, text: completedText + suffix, caretIndex: completedText.length };
  });
}

import { MAX_MENTION_LENGTH, normalizeName, type NamedMember } from './mentions';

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
  const typedName = normalizeName(text.slice(prefix.length, prefix.length + MAX_MENTION_LENGTH));
  return members
    .filter((member) => {
      const name = normalizeName(member.name);
      const isAlreadyComplete = typedName.startsWith(name);
      return !isAlreadyComplete && ` ${name}`.includes(` ${normalizeName(partialName)}`);
    })
    .map((member) => {
      const completedText = `${prefix}${member.name} `;
      return { member, text: completedText + suffix, caretIndex: completedText.length };
    });
}

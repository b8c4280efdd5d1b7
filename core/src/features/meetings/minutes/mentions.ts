export interface NamedMember {
  id: string;
  name: string;
}

export interface Mention {
  /** The range of the mention in its text, including the `@`. `end` is exclusive. */
  start: number;
  end: number;
  /** The members whom the mention fits. It is unambiguous if there is exactly one. */
  memberIds: readonly string[];
}

/** The ids of the members who answer to each normalized name. */
export type NameIndex = ReadonlyMap<string, readonly string[]>;

/** A display name has at most 60 characters; decomposed accents and extra spaces can lengthen it as typed. */
export const MAX_MENTION_LENGTH = 90;

/** An `@` inside a word, as in an email address, starts no mention. */
const MENTION_START_PATTERN = /(?<![\p{L}\p{N}])@(?=[^\s@])/gu;

/** Matches text that continues a name: more letters, `-Marie` or `'Brien`, but not a possessive `'s`. */
const NAME_CONTINUATION_PATTERN = /^(?:[\p{L}\p{M}\p{N}]|-\p{L}|['’](?!s(?!\p{L}))\p{L})/iu;

const UNKNOWN_NAME_PATTERN = /^[\p{L}\p{M}\p{N}'’-]+/u;

/** Removes differences of case, accents, apostrophe style and spacing. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** For "mary ann cole": "mary", "mary ann", "mary cole", "mary c.", "cole", "maryanncole" and "mary.ann.cole". */
function listShortNames(fullName: string): string[] {
  const words = fullName.split(' ');
  const [firstWord, ...otherWords] = words;
  const lastWord = otherWords.at(-1);
  if (!firstWord || !lastWord) return [];
  const leadingNames = otherWords.map((_, index) => words.slice(0, index + 1).join(' '));
  const joinedNames = [
    `${firstWord} ${lastWord}`,
    `${firstWord} ${lastWord.charAt(0)}.`,
    words.join(''),
    words.join('.'),
  ];
  return [...new Set([...leadingNames, ...joinedNames, lastWord])];
}

function indexMembers(members: readonly NamedMember[], listNames: (fullName: string) => string[]): NameIndex {
  const index = new Map<string, string[]>();
  for (const member of members) {
    for (const name of listNames(normalizeName(member.name.trim()))) {
      index.set(name, [...(index.get(name) ?? []), member.id]);
    }
  }
  return index;
}

/** A full name overrides another member's short name, so that "Sam" can be mentioned beside "Sam Lee". */
export function buildNameIndex(members: readonly NamedMember[]): NameIndex {
  return new Map([...indexMembers(members, listShortNames), ...indexMembers(members, (fullName) => [fullName])]);
}

/** Returns the longest known name after the `@` at `start`, else the word there as a mention of nobody. */
function readMention(line: string, start: number, nameIndex: NameIndex): Mention | undefined {
  const text = line.slice(start + 1, start + 1 + MAX_MENTION_LENGTH);
  for (let length = text.length; length > 0; length--) {
    if (NAME_CONTINUATION_PATTERN.test(text.slice(length))) continue;
    const memberIds = nameIndex.get(normalizeName(text.slice(0, length)));
    if (memberIds) return { start, end: start + 1 + length, memberIds };
  }
  const unknownName = UNKNOWN_NAME_PATTERN.exec(text)?.[0];
  return unknownName ? { start, end: start + 1 + unknownName.length, memberIds: [] } : undefined;
}

/** Returns the mentions in one line, in order and without overlaps. */
export function findMentions(line: string, nameIndex: NameIndex): Mention[] {
  const mentions: Mention[] = [];
  for (const { index } of line.matchAll(MENTION_START_PATTERN)) {
    if (index < (mentions.at(-1)?.end ?? 0)) continue;
    const mention = readMention(line, index, nameIndex);
    if (mention) mentions.push(mention);
  }
  return mentions;
}

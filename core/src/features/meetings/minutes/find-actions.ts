import { trimEnd } from 'es-toolkit/string/trimEnd';
import { trimStart } from 'es-toolkit/string/trimStart';
import { buildNameIndex, findMentions, type Mention, type NamedMember, type NameIndex } from './mentions';

export interface ParsedAction {
  text: string;
  /** `null` unless the first mention fits exactly one member. */
  ownerId: string | null;
  /** Present if the first mention fits nobody or several members. */
  unclearMention?: { text: string; candidateIds: readonly string[] };
}

/** Indentation, bullets and list numbers such as `1.`, `(2)` or `a)`. */
const LIST_PREFIX_PATTERN = /^[\s\-*+>•◦▪●‣·–—]*(?:\(?(?:\d{1,3}(?:\.\d{1,3})*[.)]?|(?:[a-z]|[ivx]{2,4})[.)])\s*)?/i;

/** `[ ]`, `Action:`, or both. */
const MARKER_PATTERN = /^(?:(?:\[\s*\]\s*)?action(?: item)?\s*[:：]|\[\s*\])/i;

const PUNCTUATION_ONLY_PATTERN = /^[\s.,;:!]*$/;
const SEPARATORS = [' ', '\t', '\u00a0', ',', ';', ':', '-', '–', '—'];

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

/** Returns the range of the marker that makes `line` an action. `end` is exclusive. */
export function findActionMarker(line: string): { start: number; end: number } | undefined {
  const start = LIST_PREFIX_PATTERN.exec(line)?.[0].length ?? 0;
  const marker = MARKER_PATTERN.exec(line.slice(start))?.[0];
  return marker ? { start, end: start + marker.length } : undefined;
}

/** Removes the owner's mention from either end of `content`. Within a sentence it is part of the wording and stays. */
function removeOwnerMention(content: string, { start, end }: Mention): string {
  const isParenthesized = content[start - 1] === '(' && content[end] === ')';
  const before = content.slice(0, isParenthesized ? start - 1 : start);
  const after = content.slice(isParenthesized ? end + 1 : end);
  if (PUNCTUATION_ONLY_PATTERN.test(after)) return trimEnd(before, SEPARATORS);
  if (before === '' && SEPARATORS.includes(after.charAt(0))) return trimStart(after, SEPARATORS);
  return content;
}

function parseAction(content: string, nameIndex: NameIndex): ParsedAction {
  const [mention] = findMentions(content, nameIndex);
  if (!mention) return { text: content, ownerId: null };
  const [ownerId, ...otherIds] = mention.memberIds;
  if (ownerId !== undefined && otherIds.length === 0) return { text: removeOwnerMention(content, mention), ownerId };
  const unclearMention = { text: content.slice(mention.start, mention.end), candidateIds: mention.memberIds };
  return { text: content, ownerId: null, unclearMention };
}

/** Returns one action for each line of `minutes` that starts with `Action:` or `[ ]` and names a task. */
export function findActions(minutes: string, members: readonly NamedMember[]): ParsedAction[] {
  const nameIndex = buildNameIndex(members);
  return splitLines(minutes)
    .flatMap((line) => {
      const marker = findActionMarker(line);
      return marker ? [parseAction(line.slice(marker.end).trim(), nameIndex)] : [];
    })
    .filter(({ text }) => text !== '');
}

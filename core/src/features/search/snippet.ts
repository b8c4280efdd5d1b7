import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { foldText } from './matching';

const LEADING_CONTEXT_LENGTH = 36;
const EXCERPT_LENGTH = 160;

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

/** Maps an index of `foldText(text)` to the last corresponding index of `text`, by binary search. */
function findSourceIndex(text: string, foldedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where two terms match at one index, the longer one is used. */
function createTermPattern(terms: readonly string[]): RegExp {
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  return new RegExp(longestFirst.map(escapeRegExp).join('|'), 'g');
}

/** Keeps the end of `text`, without a partial word or half a surrogate pair. */
function truncateStart(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `…${text.slice(-maxLength).replace(/^\S{0,15}\s+|^[\udc00-\udfff]/, '')}`;
}

/** Keeps the start of `text`, without a partial word or half a surrogate pair. */
function truncateEnd(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/\s+\S{0,15}$|[\ud800-\udbff]$/, '')}…`;
}

function extractExcerpt(text: string, termPattern: RegExp): string {
  const matchIndex = findSourceIndex(text, foldText(text).search(termPattern));
  const leadingContext = truncateStart(text.slice(0, matchIndex), LEADING_CONTEXT_LENGTH);
  const excerpt = leadingContext + truncateEnd(text.slice(matchIndex), EXCERPT_LENGTH - leadingContext.length);
  return excerpt.replace(/\s+/g, ' ').trim();
}

/** Returns one line of `text` around the first match of `terms`, split at the edges of every match in it. */
export function buildSnippet(text: string, terms: readonly string[]): SnippetPart[] {
  const termPattern = createTermPattern(terms);
  const excerpt = extractExcerpt(text, termPattern);
  const parts: SnippetPart[] = [];
  let previousEnd = 0;
  for (const match of foldText(excerpt).matchAll(termPattern)) {
    const foldedEnd = match.index + match[0].length;
    const start = Math.max(previousEnd, findSourceIndex(excerpt, match.index));
    // A match may end inside a character that folds to several, such as ß.
    const end = Math.max(findSourceIndex(excerpt, foldedEnd), findSourceIndex(excerpt, foldedEnd - 1) + 1);
    parts.push({ text: excerpt.slice(previousEnd, start), isMatch: false });
    parts.push({ text: excerpt.slice(start, end), isMatch: true });
    previousEnd = end;
  }
  parts.push({ text: excerpt.slice(previousEnd), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

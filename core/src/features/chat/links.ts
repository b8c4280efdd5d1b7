import { LinkifyIt } from 'linkify-it';

export interface TextSegment {
  text: string;
  /** Set for a link: `text` with its scheme in lower case. */
  url?: string;
}

const linkifier = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

/** Splits `text` at its http(s) links. Any other scheme stays text. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { schema, index, lastIndex, raw } of linkifier.match(text) ?? []) {
    if (schema !== 'http:' && schema !== 'https:') continue;
    // A phone's keyboard capitalizes the scheme, which Android then fails to resolve.
    segments.push({ text: text.slice(startIndex, index) }, { text: raw, url: schema + raw.slice(schema.length) });
    startIndex = lastIndex;
  }
  return [...segments, { text: text.slice(startIndex) }].filter((segment) => segment.text !== '');
}

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks distinguish words. */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u05c1\u05c2]|[\u064b-\u0655]/g;

/** Equivalences that Unicode normalization lacks. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '\n': ' ',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** A quoted phrase or a single word. */
const TERM_PATTERN = /"[^"]*"|[^\s"]+/g;

/** Removes differences of case, accents, character width and quotation style. The length may change. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITIC_PATTERN, '')
      .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
      // Recomposes Hangul syllables and voiced kana, so that a term never matches a part of one.
      .normalize('NFC')
  );
}

/** Returns the folded terms of `query`. */
export function parseQuery(query: string): string[] {
  const terms = foldText(query).match(TERM_PATTERN) ?? [];
  return terms.map((term) => term.replaceAll('"', '').trim()).filter((term) => term !== '');
}

/** Terms match as substrings, so scripts that are written without spaces need no word segmentation. */
export function containsAllTerms(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}

export function containsAnyTerm(text: string, terms: readonly string[]): boolean {
  const foldedText = foldText(text);
  return terms.some((term) => foldedText.includes(term));
}

import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';

const SHORTHAND = new Map(
  Object.entries({
    i: 'I',
    im: 'I’m',
    ive: 'I’ve',
    cant: 'can’t',
    didnt: 'didn’t',
    doesnt: 'doesn’t',
    dont: 'don’t',
    isnt: 'isn’t',
    wasnt: 'wasn’t',
    bc: 'because',
    'w/': 'with',
    'w/o': 'without',
  }),
);

const FILLER_WORD = /(?<=^| )(?:[Uu]m+|[Uu]h+|[Bb]asically),? /g;
const LOWER_CASE_WORD = /(?<=^| )[a-z/]+(?=$|[ ,!?'’])/g;
/** The space after a sentence, but not after an abbreviation such as "e.g." or "vs.". */
const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\.\w\.|\b(?:vs|etc|approx|Inc|Ltd)\.) /;

/** Fixes spacing, filler words, shorthand and capitals. */
export function tidyLine(line: string): string {
  return line
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ([,.!?;:])(?= |$)/g, '$1')
    .replace(FILLER_WORD, '')
    .replace(LOWER_CASE_WORD, (word) => SHORTHAND.get(word) ?? word)
    .split(SENTENCE_BOUNDARY)
    .map(capitalizeFirstWord)
    .join(' ');
}

/** Applies `tidyLine` to each line, and ends each with a period unless it has other punctuation. */
export function tidyProse(text: string): string {
  return text
    .split('\n')
    .map((line) => tidyLine(line).replace(/[\p{L}\p{N}%]$/u, '$&.'))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}

export type DecimalMark = '.' | ',';

interface NumberText {
  isNegative: boolean;
  /** ASCII digits with their separators. */
  digits: string;
  /** The text around the digits, such as a currency symbol. */
  affix: string;
}

const MAX_TEXT_LENGTH = 64;

/** Groups of three digits, or Indian groups of two, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Converts full-width and Arabic digits, typographic minus signs, apostrophes and spaces to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/[−–]/g, '-')
    .replace(/[\u200b-\u200f]/g, '')
    .trim();
}

/** Separates the sign and affix of "-$1,240.75", "1 240,75 €" or "(30.00)" from the digits. */
export function splitNumberText(text: string): NumberText | undefined {
  // The dot of an abbreviation, as in "kr.50", is not a decimal mark.
  const normalizedText = normalizeCharacters(text).replace(/([a-z])\./gi, '$1');
  if (normalizedText.length > MAX_TEXT_LENGTH) return undefined;
  const match = /^([^\d.,]*)([.,]?\d(?:[\d., ']*\d)?[.,]?)([^\d]*)$/.exec(normalizedText);
  if (!match) return undefined;
  const [, prefix = '', digits = '', suffix = ''] = match;
  const surroundingText = prefix + suffix;
  return { isNegative: /-|\(.*\)/.test(surroundingText), digits, affix: surroundingText.replace(/[-+()'\s]/g, '') };
}

/** Returns the value of `digits` if they are well formed with `decimalMark`, so that other separators group digits. */
export function readDecimal(digits: string, decimalMark: DecimalMark): number | undefined {
  const [integer = '', fraction = '', ...surplusParts] = digits.split(decimalMark);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (surplusParts.length > 0 || !isIntegerValid || !/^\d*$/.test(fraction)) return undefined;
  return Number(`0${integer.replace(/\D/g, '')}.${fraction}`);
}

/** Returns the decimal marks with which `digits` are well formed: both for "1,240" and "60", one for "72,50". */
export function listValidDecimalMarks(digits: string): DecimalMark[] {
  return (['.', ','] as const).filter((decimalMark) => readDecimal(digits, decimalMark) !== undefined);
}

/** Whether the value of `digits` depends on the decimal mark, as for "1,240". */
export function isAmbiguousDecimal(digits: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
}

import type { ParkingIntent } from './intent';

const FLAG = String.raw`(?:(?:not|non|neither)[ -]?)?(?:(?:very|really|both) )?(?:urgent|important)\b`;
const CONJUNCTION = String.raw`[ ,/&]+(?:(?:and|but|or|nor) )?`;

/** The source of a pattern for "urgent", "urgent and important", "important but not urgent" and the like. */
export const PRIORITY_PHRASE = `${FLAG}(?:${CONJUNCTION}${FLAG})?`;

const INTRODUCTION = String.raw`(?:and )?(?:it['’]?s|it is|this is|as|(?:mark|make|flag)(?: it| this)?(?: as)?) `;
const LEADING_LABEL = new RegExp(
  String.raw`^\(?(?:as )?(?:${FLAG}${CONJUNCTION}${FLAG}\)?|${FLAG}(?:[:,.!)]| [-–—]|$))`,
  'i',
);
const LEADING_PHRASE = new RegExp(`^${FLAG}`, 'i');
const TRAILING_PHRASE = new RegExp(String.raw`\(?\b(?:${INTRODUCTION})?${PRIORITY_PHRASE}\)?$`, 'i');

/** After one of these words, a priority phrase completes the sentence: "decide what is important". */
const INCOMPLETE_SENTENCE = /\b(?:is|are|was|be|feels?|seems?|becomes?|most|more|so|what['’]?s|the)\s*$/i;
const NEGATED_SENTENCE = /(?:n['’]t|\bisnt|\bless|\bnever|\bno longer|\bnot (?:that|so|too))\s*$/i;

type PrioritizedText = Omit<ParkingIntent, 'type'>;

function hasFlag(phrases: readonly string[], flag: 'urgent' | 'important'): boolean {
  const negation = new RegExp(`(?:not|non|neither|nor|not \\w+ or)[ -]?(?:very |really )?${flag}`, 'i');
  return phrases.some((phrase) => phrase.toLowerCase().includes(flag) && !negation.test(phrase));
}

/**
 * Reads "urgent" and "important" from `commandText` and from either end of `itemText`. A phrase that may belong to the
 * item's own sentence, as in "urgent care clinic", sets its flag and stays in the text.
 */
export function parsePriority(commandText: string, itemText: string): PrioritizedText {
  const phrases = [commandText, (LEADING_LABEL.exec(itemText) ?? LEADING_PHRASE.exec(itemText))?.[0] ?? ''];
  let text = itemText.replace(LEADING_LABEL, '');

  const trailingMatch = TRAILING_PHRASE.exec(text);
  const precedingText = text.slice(0, trailingMatch?.index);
  if (trailingMatch && !NEGATED_SENTENCE.test(precedingText)) {
    phrases.push(trailingMatch[0]);
    if (!INCOMPLETE_SENTENCE.test(precedingText)) text = precedingText;
  }
  return { text, isUrgent: hasFlag(phrases, 'urgent'), isImportant: hasFlag(phrases, 'important') };
}

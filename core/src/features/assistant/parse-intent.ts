import { trim } from 'es-toolkit/string/trim';
import { capitalizeFirstWord } from '../../text/capitalize-first-word';
import type { Intent } from './intent';
import { parsePriority, PRIORITY_PHRASE } from './parse-priority';

const POLITE_OPENING =
  /^(?:(?:hey|hi|hello|ok|okay|so|um|assistant|please|kindly|just|(?:can|could|would|will) you|i(?:['’]?d| would) like(?: you)? to|i (?:want|need)(?: you)? to|let['’]?s)\b[\s,.!:]*)+/i;
/** The lookbehind keeps "hard to please" and "say thanks" whole. */
const POLITE_CLOSING = /(?<!\b(?:to|say|give|a))(?:[\s,.!?]+(?:please|thanks|thank you))+[\s.!?]*$/i;

const PARKING_LOT = String.raw`parking[ -]?lot\b`;
const DESTINATION = `(?:to|in|into|on|onto) (?:(?:the|our|my) )?${PARKING_LOT}`;
const ITEM_MODIFIERS = `(?:(?:an?|another|this) )?(?:new )?(?:${PRIORITY_PHRASE},? )?`;
const ITEM_NOUN = String.raw`(?:item|topic)\b`;

/** Each matches a command that the item's text follows. */
const PARKING_PREFIXES = [
  `(?:add|put) ${ITEM_MODIFIERS}(?:${ITEM_NOUN} )?${DESTINATION}`,
  `(?:add|create|make|new) ${ITEM_MODIFIERS}${PARKING_LOT} ${ITEM_NOUN}`,
  `add ${ITEM_MODIFIERS}${PARKING_LOT}`,
].map((source) => new RegExp(`^${source}(?: (?:about|called|saying) )?`, 'i'));
const PARKING_INFIX = new RegExp(
  String.raw`^(?:add|put) ([^]+) ${DESTINATION}([ ,.]+(?:as |it['’]?s |it is )?${PRIORITY_PHRASE})?$`,
  'i',
);

const EXPLICIT_REMEMBER = /^remember(?: that(?![\w'’])| this:|[:,]|$)/i;
const IMPLICIT_REMEMBER = /^remember (?!(?:when|what|where|who|why|how|if|whether)\b)/i;
const QUESTION = /\?\s*$|\b(?:can|could) you remember\b/i;

/** These match text in lower case and without punctuation. */
const QUESTION_OPENING = '(?:(?:tell|show|give|remind)(?: me)? |list )?(?:(?:what|when|where)(?:s|re| is| are)? )?';
const QUERY_PATTERNS = [
  ['show-next-meeting', '(?:(?:my|our|the) )?(?:next|upcoming) (?:forum meeting|meeting|forum)|do we meet next'],
  ['start-check-in', '(?:(?:start|begin|open|do) )?(?:(?:my|a|the|todays) )?(?:daily |wellness )*check ?in'],
  ['list-action-items', '(?:do i have any |my )?(?:open )?(?:action items?|actions)(?: do i have)?'],
  ['show-balance', '(?:how much (?:money )?)?(?:do )?i owe(?: anything| anyone| the forum)?|my balance'],
] as const;

function trimPunctuation(text: string): string {
  return trim(text.replace(/^\s*[-–—]\s|\s[-–—]\s*$/g, ''), [...' \n,;:']);
}

function parseQuery(request: string): Intent | null {
  const words = request
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  const match = QUERY_PATTERNS.find(([, source]) =>
    new RegExp(`^${QUESTION_OPENING}(?:${source})(?: is| are)?(?: now| today| again| for me)*$`).test(words),
  );
  return match ? { type: match[0] } : null;
}

function buildParkingIntent(commandText: string, itemText: string): Intent {
  const { text, ...priority } = parsePriority(commandText, trimPunctuation(itemText));
  const title = capitalizeFirstWord(trimPunctuation(text).replace(/\.$/, ''));
  return { type: 'add-parking-item', text: title, ...priority };
}

function parseParkingCommand(request: string): Intent | null {
  for (const pattern of PARKING_PREFIXES) {
    const prefix = pattern.exec(request)?.[0];
    if (prefix) return buildParkingIntent(prefix, request.slice(prefix.length).replace(/^(?:\.+\s|…)/, ''));
  }
  const [, itemText, priorityText = ''] = PARKING_INFIX.exec(request) ?? [];
  return itemText ? buildParkingIntent(priorityText, itemText) : null;
}

function parseRememberCommand(request: string, isQuestion: boolean): Intent | null {
  const match = EXPLICIT_REMEMBER.exec(request) ?? (isQuestion ? null : IMPLICIT_REMEMBER.exec(request));
  return match && { type: 'remember', fact: capitalizeFirstWord(trimPunctuation(request.slice(match[0].length))) };
}

/** A final question mark stays, as part of an item's text, unless it belongs to an opening such as "Could you". */
function removePoliteness(message: string): string {
  const text = message.replace(/[^\S\n]+/g, ' ').trim();
  const opening = POLITE_OPENING.exec(text)?.[0] ?? '';
  const finalPunctuation = /\byou\b/i.test(opening) ? /[.!?…]+$/ : /[.!…]+$/;
  return text.slice(opening.length).replace(POLITE_CLOSING, '').replace(finalPunctuation, '');
}

/** Recognizes the fixed commands, whether typed or dictated. Returns `null` for any other message. */
export function parseIntent(message: string): Intent | null {
  const request = removePoliteness(message);
  return parseQuery(request) ?? parseParkingCommand(request) ?? parseRememberCommand(request, QUESTION.test(message));
}

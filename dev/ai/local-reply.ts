import type { ProviderReply, ReplyRequest } from '@forum/core/features/assistant/ai-schemas';
import { parseIntent } from '@forum/core/features/assistant/parse-intent';
import { intersection } from 'es-toolkit/array';

const MAX_RECALLED_FACT_COUNT = 15;
const RECALL_ALL_PATTERN = /\bwhat do you (?:remember|know)(?: about me)?\W*$/i;
const STOP_WORDS = new Set(
  'about and are can did does for from has have how know our remember tell that the this was what when where who why with you your'.split(
    ' ',
  ),
);
const HELP_TEXT =
  'I don’t know about that yet. I can add a parking lot item, find your next meeting, start a check-in, ' +
  'list your action items, say what you owe, and recall what you asked me to remember.';

function listKeywords(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.replace(/s$/, ''));
}

function findRelevantFacts({ message, facts }: ReplyRequest): string[] {
  if (RECALL_ALL_PATTERN.test(message)) return facts;
  const keywords = listKeywords(message);
  return facts.filter((fact) => intersection(listKeywords(fact), keywords).length > 0);
}

/** Proposes a fixed command, or quotes the facts that share a keyword with the message. */
export function buildLocalReply(request: ReplyRequest): ProviderReply {
  const proposal = parseIntent(request.message);
  if (proposal) return { text: 'I can do that for you.', proposal };
  const quotes = findRelevantFacts(request)
    .slice(-MAX_RECALLED_FACT_COUNT)
    .map((fact) => `“${fact}”`);
  return { text: quotes.length > 0 ? ['You told me:', ...quotes].join('\n') : HELP_TEXT, proposal: null };
}

import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { Session } from '../../client/session';
import { requireForumConnection } from '../../client/session-guards';
import { ConnectionRequiredError, refuseUnless } from '../../sync/errors';
import type { SyncClient } from '../../sync/sync-client-types';
import { AI_CALL_OPTIONS, readAiResult } from './ai-request';
import { addExchange, updateExchange } from './commands';
import { executeIntent } from './execute-intent';
import { MAX_MESSAGE_LENGTH } from './intent';
import { parseIntent } from './parse-intent';
import { assistantReplyRoute } from './routes';
import { assistantMemories, MAX_FACT_COUNT, type AssistantExchange, type AssistantReply } from './tables';

const SYNC_TIMEOUT_MS = 15_000;

interface MessageOptions {
  timeZone: string;
  /** Called before a message leaves the device. Resolves to whether it may. */
  authorizeAiRequest: () => Promise<boolean>;
}

/** Syncs first, so that a fact that was deleted on another device is not sent. */
async function readCurrentFacts(sync: SyncClient): Promise<string[]> {
  await withTimeout(sync.waitUntilSynced, SYNC_TIMEOUT_MS).catch((cause: unknown) => {
    throw new ConnectionRequiredError({ cause });
  });
  const memories = await sync.listRows(assistantMemories);
  return memories.slice(-MAX_FACT_COUNT).map(({ fact }) => fact);
}

/** Earlier exchanges are never sent: they can quote deleted facts and other members' content. */
async function requestProviderReply(session: Session, message: string): Promise<AssistantReply> {
  const response = readCurrentFacts(requireForumConnection(session).sync).then((facts) =>
    session.api.call(assistantReplyRoute, { body: { message, facts } }, AI_CALL_OPTIONS),
  );
  return readAiResult(session, response);
}

/**
 * Answers a fixed command on the device, and any other message through the provider. Stores the exchange and returns
 * its reply, or returns `null` if the AI request was not authorized.
 */
export async function sendAssistantMessage(
  session: Session,
  message: string,
  { timeZone, authorizeAiRequest }: MessageOptions,
): Promise<AssistantReply | null> {
  const { sync } = requireForumConnection(session);
  refuseUnless(
    message.length <= MAX_MESSAGE_LENGTH,
    `Shorten your message to ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters.`,
  );
  const intent = parseIntent(message);
  if (!intent && !(await authorizeAiRequest())) return null;
  const reply = intent ? await executeIntent(sync, intent, timeZone) : await requestProviderReply(session, message);
  await sync.execute(addExchange, { id: sync.generateId(), content: { message, reply } });
  return reply;
}

/** Carries out the exchange's proposal, and replaces the proposal with its result. */
export async function confirmProposal(
  sync: SyncClient,
  { id, content: { message, reply } }: AssistantExchange,
  timeZone: string,
): Promise<void> {
  if (!reply.proposal) return;
  const { text, links } = await executeIntent(sync, reply.proposal, timeZone);
  await sync.execute(updateExchange, { id, content: { message, reply: { text: `${reply.text}\n\n${text}`, links } } });
}

export function dismissProposal(
  sync: SyncClient,
  { id, content: { message, reply } }: AssistantExchange,
): Promise<void> {
  return sync.execute(updateExchange, { id, content: { message, reply: { text: reply.text } } });
}

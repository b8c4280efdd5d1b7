import type { Session } from '../../client/session';
import { requireForumConnection } from '../../client/session-guards';
import { ConnectionRequiredError } from '../../sync/errors';
import { AiError } from './ai-error';
import { aiStatusRoute, type AiOutcome } from './routes';

export const AI_CALL_OPTIONS = { timeoutMs: 30_000 };

/** Call it before a request, so that no content is sent to a server that has no provider. */
export async function requireAiProvider({ api }: Session): Promise<void> {
  const { isSetUp } = await api.call(aiStatusRoute, {});
  if (!isSetUp) throw new AiError('not-set-up');
}

/** Returns the result of an AI route. Rejects with `AiError`, or `ConnectionRequiredError` if the device is offline. */
export async function readAiResult<Result>(session: Session, response: Promise<AiOutcome<Result>>): Promise<Result> {
  const outcome = await response.catch((error: unknown) => {
    const isOnline = requireForumConnection(session).sync.status.getState().connection === 'online';
    throw error instanceof ConnectionRequiredError && isOnline ? new AiError('unavailable') : error;
  });
  if ('failure' in outcome) throw new AiError(outcome.failure);
  return outcome.result;
}

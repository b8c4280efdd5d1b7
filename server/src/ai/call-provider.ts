import { once } from 'node:events';
import type { AiOutcome } from '@forum/core/features/assistant/routes';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';

interface ProviderCall<Result> {
  run: (signal: AbortSignal) => Promise<unknown>;
  resultSchema: z.ZodType<Result>;
  timeoutMs: number;
  /** Lets the caller end the call before its timeout. */
  controller?: AbortController;
}

/** Never rejects: an error, a malformed result, a timeout and an abort all give the failure `'unavailable'`. */
export async function callProvider<Result>(
  logger: FastifyBaseLogger,
  { run, resultSchema, timeoutMs, controller = new AbortController() }: ProviderCall<Result>,
): Promise<AiOutcome<Result>> {
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // The race also ends a call to a provider that ignores `signal`.
    const result = await Promise.race([once(signal, 'abort'), run(signal)]);
    signal.throwIfAborted();
    return { result: await resultSchema.parseAsync(result) };
  } catch (error) {
    // A provider's error can quote the request, so only its class is logged.
    const errorType = error instanceof Error ? error.constructor.name : typeof error;
    logger.warn({ errorType, isAborted: signal.aborted }, 'AI provider call failed');
    return { failure: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

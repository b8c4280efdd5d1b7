import { getKeyScope, parseArgs, type ParsedArgs } from '@forum/core/sync/args';
import type { Command, CommandContext, Reader } from '@forum/core/sync/command';
import { RefusalError, refuseUnless } from '@forum/core/sync/errors';
import type { CommandFrame, RetryReason } from '@forum/core/sync/protocol';
import { getCiphertextEpoch } from '@forum/core/sync/sealed';
import { forums, members } from '@forum/core/sync/system-tables';
import { ZodError } from 'zod';
import { auditCommand } from './audit';
import type { CommitPlan, SyncEngineOptions } from './engine-types';

/** The command gets no receipt, and the device sends it again. */
export class RetryError extends Error {
  constructor(readonly reason: RetryReason) {
    super(`Command must be retried: ${reason}`);
  }
}

function parseOrRefuse(command: Command, input: unknown, actorId: string): ParsedArgs {
  try {
    return parseArgs(command, input, actorId);
  } catch (error) {
    if (error instanceof ZodError) throw new RefusalError('Something in it is missing, too long or not valid.');
    throw error;
  }
}

function requireCurrentKeys({ sealedArgs }: ParsedArgs, { actor, forum }: CommandContext): void {
  for (const sealedArg of sealedArgs) {
    const { content } = sealedArg.value;
    refuseUnless('ciphertext' in content, 'Its text was not encrypted.');
    const epoch = getCiphertextEpoch(content.ciphertext);
    const needsForumKey = getKeyScope(sealedArg, actor.id) === 'forum';
    refuseUnless(needsForumKey === (epoch !== null), 'Its text was encrypted for the wrong readers.');
    if (needsForumKey && (epoch !== forum.epoch || forum.keyRotationRequired)) throw new RetryError('stale-key');
  }
}

/** Runs a received command. Throws `RefusalError` or `RetryError`. */
export async function planCommand(
  { registry, effects }: SyncEngineOptions,
  { read, now, forumId, actorId }: { read: Reader; now: string; forumId: string; actorId: string },
  frame: CommandFrame,
): Promise<CommitPlan> {
  const command = registry.commands.get(frame.name);
  if (!command) throw new RetryError('outdated');
  const actor = await read.getRow(members, actorId);
  const forum = await read.getRow(forums, forumId);
  // The delta that ends the membership also closes the socket, so this reply is never acted on.
  if (!forum || !actor?.active) throw new RetryError('unavailable');

  const context = { read, actor, forum, now };
  const parsed = parseOrRefuse(command, frame.args, actorId);
  requireCurrentKeys(parsed, context);
  const changes = await command.run(context, parsed.args);

  const plans: CommitPlan[] = [{ changes }];
  for (const effect of effects) {
    if (effect.command === command) plans.push(await effect.run(context, parsed.args));
  }
  plans.push({ changes: await auditCommand(context, command, parsed.args, changes) });
  return mergePlans(plans);
}

export function mergePlans(plans: readonly CommitPlan[]): CommitPlan {
  const changes = plans.flatMap((plan) => plan.changes);
  const tasks = plans.flatMap((plan) => plan.inTransaction ?? []);
  if (tasks.length === 0) return { changes };
  return {
    changes,
    async inTransaction(transaction) {
      for (const task of tasks) await task(transaction);
    },
  };
}

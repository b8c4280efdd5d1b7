import { getKeyScope, parseArgs, type ParsedArgs } from '@forum/core/sync/args';
import type { Command, CommandContext, Reader } from '@forum/core/sync/command';
import { RefusalError, refuseUnless } from '@forum/core/sync/errors';
import type { CommandFrame, RetryReason } from '@forum/core/sync/protocol';
import { getCiphertextEpoch } from '@forum/core/sync/sealed';
import { forums, members } from '@forum/core/sync/system-tables';
import { ZodError } from 'zod';
import { isWithinInputLimits } from '../input-limits';
import { auditCommand } from './audit';
import type { CommandEffect, CommitPlan, SyncEngineOptions } from './engine-types';
import { ReadFailureError } from './forum-reader';

/** The command gets no receipt, and the device sends it again. */
export class RetryError extends Error {
  constructor(readonly reason: RetryReason) {
    super(`Command must be retried: ${reason}`);
  }
}

function parseOrRefuse(command: Command, input: unknown, actorId: string): ParsedArgs {
  refuseUnless(isWithinInputLimits(input), 'It is too large to send.');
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

/** Every commit that changes a member's public key also writes their `members` row. */
async function requireCurrentPairKeys(
  { sealedArgs }: ParsedArgs,
  { read, actor }: CommandContext,
  membersVersion: number,
): Promise<void> {
  for (const sealedArg of sealedArgs) {
    const scope = getKeyScope(sealedArg, actor.id);
    const recipient = typeof scope === 'object' ? await read.getRow(members, scope.pairWith) : undefined;
    if (recipient && recipient.version > membersVersion) throw new RetryError('stale-key');
  }
}

async function runCommand(
  command: Command,
  effects: readonly CommandEffect[],
  context: CommandContext,
  { args, membersVersion }: CommandFrame,
): Promise<CommitPlan> {
  const parsed = parseOrRefuse(command, args, context.actor.id);
  requireCurrentKeys(parsed, context);
  if (membersVersion !== undefined) await requireCurrentPairKeys(parsed, context, membersVersion);
  const changes = await command.run(context, parsed.args);

  const plans: CommitPlan[] = [{ changes }];
  for (const effect of effects) {
    if (effect.command === command) plans.push(await effect.run(context, parsed.args));
  }
  plans.push({ changes: await auditCommand(context, command, parsed.args, changes) });
  return mergePlans(plans);
}

/** Runs a received command. Throws `RefusalError`, `RetryError` or `ReadFailureError`. */
export async function planCommand(
  { registry, effects, logger }: SyncEngineOptions,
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
  try {
    return await runCommand(command, effects, context, frame);
  } catch (error) {
    if (error instanceof RefusalError || error instanceof RetryError || error instanceof ReadFailureError) throw error;
    // Planning is deterministic, so a retry would block the device's outbox for ever. A refusal keeps the text.
    logger.error({ err: error, command: command.name }, 'Command threw an unexpected error');
    throw new RefusalError('Something went wrong with it. Check it and try again.');
  }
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

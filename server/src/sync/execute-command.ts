import { RefusalError } from '@forum/core/sync/errors';
import type { CommandFrame, Receipt } from '@forum/core/sync/protocol';
import type { ChannelDependencies, ForumChannel, Subscriber } from './forum-channel';
import { planCommand, RetryError } from './plan-command';

/**
 * Commits a command or its refusal, which delivers the receipt to `sender`. If the command already has a receipt,
 * commits nothing and returns that receipt. The receipts' primary key detects this, so a first attempt needs no read.
 */
export async function executeCommand(
  dependencies: ChannelDependencies,
  channel: ForumChannel,
  { sender, actorId }: { sender: Subscriber; actorId: string },
  frame: CommandFrame,
): Promise<Receipt | undefined> {
  const { forumId } = channel;
  const commitId = frame.id;
  try {
    await channel.commit({
      commitId,
      actorId,
      sender,
      // A refusal is a commit too, so it is also conditional on the version that it read.
      async createPlan({ read, now }) {
        try {
          return await planCommand(dependencies, { read, now, forumId, actorId }, frame);
        } catch (error) {
          if (error instanceof RefusalError) return { changes: [], refusal: error.message };
          throw error;
        }
      },
    });
  } catch (error) {
    if (!(error instanceof RefusalError || error instanceof RetryError)) throw error;
    const storedReceipt = await dependencies.history.findReceipt(forumId, actorId, frame.id);
    if (storedReceipt || error instanceof RetryError) await channel.refresh();
    if (storedReceipt) return storedReceipt;
    if (error instanceof RetryError) throw error;
    dependencies.logger.warn({ err: error.cause, command: frame.name }, 'Command violated a database constraint');
    await channel.commit({ commitId, actorId, sender, createPlan: () => ({ changes: [], refusal: error.message }) });
  }
  return undefined;
}

import type { RefusedCommand, SyncClient } from '../../sync/sync-client-types';
import type * as z from '../../zod';
import { sendMessage } from './commands';
import { getThreadId } from './threads';

/** A `message.sent` command that the server refused. */
export interface FailedMessage extends RefusedCommand {
  args: z.input<typeof sendMessage.args>;
}

function isFailedMessage(command: RefusedCommand): command is FailedMessage {
  return command.name === sendMessage.name && sendMessage.args.safeParse(command.args).success;
}

export function listFailedMessages(
  refusedCommands: readonly RefusedCommand[],
  memberId: string,
  threadId: string,
): FailedMessage[] {
  return refusedCommands
    .filter(isFailedMessage)
    .filter(({ args }) => getThreadId(memberId, args.recipientId) === threadId);
}

/** The refusal is dismissed only once the message is queued again, so its text is never lost. */
export async function retryFailedMessage(sync: SyncClient, { id, args }: FailedMessage): Promise<void> {
  await sync.execute(sendMessage, args);
  await sync.dismissRefusedCommand(id);
}

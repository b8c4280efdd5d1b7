import type { QueuedCall } from '../command';
import type { OutboxEntry } from '../replica/outbox';

type Call = NonNullable<OutboxEntry['call']>;

/**
 * Returns the first call in `laterEntries` that retracts `earlier`. Send it under the id of `earlier`: its receipt then
 * also stops a copy of `earlier` that is still in transit on a previous socket.
 */
export function findRetractingCall(earlier: Call, laterEntries: readonly OutboxEntry[]): Call | undefined {
  const earlierCall = { name: earlier.command.name, args: earlier.args as QueuedCall['args'] };
  return laterEntries.find(({ call }) => call?.command.retracts?.(call.args, earlierCall))?.call;
}

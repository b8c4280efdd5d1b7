import { getKeyScope, parseArgs, sealArgs } from '../args';
import { RefusalError, refuseUnless } from '../errors';
import { generateId } from '../ids';
import { MAX_FRAME_BYTES, type CommandFrame, type Receipt } from '../protocol';
import type { OutboxEntry } from '../replica/outbox';
import type { Replica } from '../replica/replica';
import type { SyncClientOptions } from '../sync-client-types';
import { forums, members } from '../system-tables';
import { getBackoffDelay } from './backoff';
import { findRetractingCall } from './retraction';

/** A command without a receipt after this long is sent again. The timeout doubles with each failure. */
const RECEIPT_TIMEOUT_MS = 10_000;
const MAX_RECEIPT_TIMEOUT_MS = 10 * 60_000;

interface SenderHandlers {
  sendFrame: (frame: CommandFrame) => void;
  /** Called for a command that can never be sent, which would otherwise block the outbox. */
  onUnsendable: (receipt: Receipt) => void;
}

/** Sends the outbox over one subscription, one command at a time, so that no command overtakes another. */
export class CommandSender {
  /** Set from the start of sealing until a receipt arrives or a retry delay ends. */
  private isBusy = false;
  private isStopped = false;
  private inFlightId: string | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** The version of the forum row for which a key rotation was last attempted. */
  private rotatedAtVersion: number | undefined;

  constructor(
    private readonly options: SyncClientOptions,
    private readonly replica: Replica,
    private readonly handlers: SenderHandlers,
  ) {}

  sendNext(): void {
    if (this.isBusy || this.isStopped) return;
    const [forum] = this.replica.views.get(forums) ?? [];
    const [entry] = this.replica.outbox.entries;
    if (forum && this.rotatedAtVersion !== forum.version && this.options.sealer.needsKeyRotation()) {
      this.rotatedAtVersion = forum.version;
      const id = generateId(this.options.platform.crypto);
      void this.sendCommand(id, () => this.createRotationFrame(id));
    } else if (entry) {
      void this.sendCommand(entry.stored.id, () => this.createEntryFrame(entry));
    }
  }

  handleReceipt({ commandId }: Receipt): void {
    if (commandId !== this.inFlightId) return;
    this.failureCount = 0;
    this.resume();
  }

  retryAfterBackoff(): void {
    this.retryAfter(getBackoffDelay(this.failureCount));
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private resume(): void {
    clearTimeout(this.timer);
    this.isBusy = false;
    this.inFlightId = undefined;
    this.sendNext();
  }

  private retryAfter(delay: number): void {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    this.timer = setTimeout(() => {
      this.failureCount += 1;
      this.rotatedAtVersion = undefined;
      this.resume();
    }, delay);
  }

  private async sendCommand(commandId: string, createFrame: () => Promise<CommandFrame>): Promise<void> {
    this.isBusy = true;
    this.inFlightId = commandId;
    try {
      const frame = await createFrame();
      if (this.isStopped || this.inFlightId !== commandId) return;
      this.retryAfter(Math.min(RECEIPT_TIMEOUT_MS * 2 ** this.failureCount, MAX_RECEIPT_TIMEOUT_MS));
      this.handlers.sendFrame(frame);
    } catch (error) {
      if (this.isStopped || this.inFlightId !== commandId) return;
      if (error instanceof RefusalError) return this.handlers.onUnsendable({ commandId, refusal: error.message });
      this.options.platform.logError('Sealing a command failed', error);
      const isRotation = commandId !== this.replica.outbox.entries[0]?.stored.id;
      // Another device can rotate the key, and commands without sealed values need not wait for it.
      if (isRotation) this.resume();
      else this.retryAfterBackoff();
    }
  }

  private async createRotationFrame(id: string): Promise<CommandFrame> {
    const { sealer, memberId } = this.options;
    const { command, args: input } = await sealer.createKeyRotation();
    const args = await sealArgs(parseArgs(command, input, memberId), sealer, memberId);
    return { type: 'command', id, name: command.name, args };
  }

  private async createEntryFrame(head: OutboxEntry): Promise<CommandFrame> {
    const { sealer, memberId } = this.options;
    refuseUnless(head.call, 'It was written in another version of the app.');
    const call = findRetractingCall(head.call, this.replica.outbox.entries.slice(1)) ?? head.call;
    const hasRecipient = call.sealedArgs.some((sealedArg) => typeof getKeyScope(sealedArg, memberId) === 'object');
    const membersVersion = hasRecipient ? this.getMembersVersion() : undefined;
    const args = await sealArgs(call, sealer, memberId).catch((cause: unknown) => {
      throw hasRecipient ? new RefusalError('That member can no longer be reached in the forum.', { cause }) : cause;
    });
    const frame: CommandFrame = { type: 'command', id: head.stored.id, name: call.command.name, args, membersVersion };
    const frameBytes = new TextEncoder().encode(JSON.stringify(frame)).length;
    refuseUnless(frameBytes <= MAX_FRAME_BYTES, 'It is too large to send.');
    return frame;
  }

  /** Call before sealing: the views change only after the sealer has loaded the keys that came with them. */
  private getMembersVersion(): number {
    return Math.max(0, ...(this.replica.views.get(members) ?? []).map(({ version }) => version));
  }
}

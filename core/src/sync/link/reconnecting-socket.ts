import type { Platform, Socket, Unsubscribe } from '../../platform';
import { SYNC_PATH, type ClientFrame, type ServerFrame } from '../protocol';
import { getBackoffDelay, MAX_BACKOFF_MS } from './backoff';

const IDLE_PING_DELAY_MS = 20_000;
const REQUEST_PING_DELAY_MS = 2000;
const RESPONSE_TIMEOUT_MS = 10_000;
/** The slowest upload that the heartbeat tolerates: 20 KB a second. */
const MIN_BYTES_PER_MS = 20;
/** A slower round trip says too little about the server's clock. */
const MAX_CLOCK_SAMPLE_MS = 2000;

interface SocketEvents {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  onClose: () => void;
  /** Reports the server's clock minus the device's, in milliseconds. */
  onClockOffset: (offset: number) => void;
}

/** Keeps a socket to the server open, and detects with a heartbeat one that hangs without closing. */
export class ReconnectingSocket {
  private socket: Socket | undefined;
  private isOpen = false;
  /** The next reconnection, the next ping, or the deadline for a response. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isAwaitingResponse = false;
  private failureCount = 0;
  private lastPing = { id: 0, sentAt: 0 };
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly platform: Platform,
    private readonly events: SocketEvents,
  ) {
    this.connect();
    this.unsubscribe = platform.network.subscribeToConnectivity((isOnline) => {
      if (!isOnline) this.reconnect(MAX_BACKOFF_MS);
      else if (!this.socket) this.connect();
      else if (this.isOpen) this.sendPing(false);
    });
  }

  sendFrame(frame: ClientFrame): void {
    if (!this.isOpen) return;
    const text = JSON.stringify(frame);
    if (!this.isAwaitingResponse) this.schedulePing(REQUEST_PING_DELAY_MS + text.length / MIN_BYTES_PER_MS);
    this.socket?.send(text);
  }

  /** Returns the id that the pong will carry. */
  sendPing(flush: boolean): number {
    const id = this.lastPing.id + 1;
    this.lastPing = { id, sentAt: this.platform.clock.now() };
    if (this.isOpen) this.expectResponse();
    this.sendFrame({ type: 'ping', id, flush });
    return id;
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }

  reconnect(delay = getBackoffDelay(this.failureCount++)): void {
    this.closeSocket();
    this.setTimer(() => this.connect(), delay);
    this.events.onClose();
  }

  close(): void {
    this.unsubscribe();
    this.closeSocket();
  }

  private closeSocket(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = undefined;
    this.isOpen = false;
    this.isAwaitingResponse = false;
    socket?.close();
  }

  private connect(): void {
    const { network } = this.platform;
    this.expectResponse();
    const socket: Socket = network.openSocket(network.serverUrl.replace(/^http/, 'ws') + SYNC_PATH, {
      onOpen: () => {
        if (this.socket !== socket) return;
        this.isOpen = true;
        this.isAwaitingResponse = false;
        this.events.onOpen();
      },
      onMessage: (text) => {
        if (this.socket === socket) this.handleMessage(text);
      },
      onClose: () => {
        if (this.socket === socket) this.reconnect();
      },
    });
    this.socket = socket;
  }

  private handleMessage(text: string): void {
    let frame: ServerFrame;
    try {
      frame = JSON.parse(text) as ServerFrame;
    } catch {
      // Skipping a frame would let the next one advance the cursor past its rows.
      return this.reconnect();
    }
    this.isAwaitingResponse = false;
    this.schedulePing(IDLE_PING_DELAY_MS);
    if (frame.type === 'pong' && frame.id === this.lastPing.id) {
      const { sentAt } = this.lastPing;
      const roundTrip = this.platform.clock.now() - sentAt;
      const isUsable = roundTrip >= 0 && roundTrip <= MAX_CLOCK_SAMPLE_MS;
      if (isUsable) this.events.onClockOffset(Math.round(frame.serverTime - sentAt - roundTrip / 2));
    }
    this.events.onFrame(frame);
  }

  private expectResponse(): void {
    if (this.isAwaitingResponse) return;
    this.isAwaitingResponse = true;
    this.setTimer(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  private schedulePing(delay: number): void {
    this.setTimer(() => this.sendPing(false), delay);
  }

  private setTimer(callback: () => void, delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delay);
  }
}

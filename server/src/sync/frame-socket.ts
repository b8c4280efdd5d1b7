import { clientFrameSchema, MAX_FRAME_BYTES, type ClientFrame, type ServerFrame } from '@forum/core/sync/protocol';
import type { WebSocket } from 'ws';

const MAX_FRAMES_PER_SECOND = 5000;
const MAX_BYTES_PER_SECOND = 2 * MAX_FRAME_BYTES;
const MAX_UNAUTHENTICATED_FRAME_BYTES = 4096;
const MAX_UNANSWERED_FRAMES = 32;
const MAX_UNREAD_BYTES = 16 * 1024 * 1024;
const POLICY_VIOLATION = 1008;

function parseFrame(data: Buffer): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** A WebSocket that carries validated frames, and closes on a peer that is malformed, flooding, stalled or gone. */
export class FrameSocket {
  private windowStart = 0;
  private windowFrameCount = 0;
  private windowByteCount = 0;
  private maxFrameBytes = MAX_UNAUTHENTICATED_FRAME_BYTES;
  private unansweredCount = 0;
  private largestBatchBytes = 0;
  private isAwaitingPong = false;
  private unreadBytesAtPing = 0;

  /** `handleFrame` must not reject. */
  constructor(
    private readonly socket: WebSocket,
    handleFrame: (frame: ClientFrame) => Promise<void>,
  ) {
    socket.on('pong', () => (this.isAwaitingPong = false));
    // `ws` answers each ping itself, whether or not the peer reads.
    socket.on('ping', (data) => {
      if (this.exceedsRateLimit(data.length) || this.isStalled) socket.terminate();
    });
    socket.on('message', (data: Buffer) => {
      if (!this.isOpen) return;
      if (data.length > this.maxFrameBytes) return this.reject('Frame too large');
      if (this.exceedsRateLimit(data.length)) return this.reject('Too many frames');
      const frame = parseFrame(data);
      if (!frame) return this.reject('Malformed frame');
      this.unansweredCount += 1;
      void handleFrame(frame).finally(() => (this.unansweredCount -= 1));
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** One batch, such as a catch-up, may be of any size. The limit applies to what accumulates behind it. */
  private get isStalled(): boolean {
    return this.socket.bufferedAmount > MAX_UNREAD_BYTES + this.largestBatchBytes;
  }

  /** Call once the peer is authenticated. Parsing a large frame blocks the process. */
  allowLargeFrames(): void {
    this.maxFrameBytes = MAX_FRAME_BYTES;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendEncodedFrames([Buffer.from(JSON.stringify(frame))]);
  }

  sendEncodedFrames(frames: readonly Buffer[]): void {
    if (!this.isOpen) return;
    if (this.isStalled) return this.socket.terminate();
    const unreadBytes = this.socket.bufferedAmount;
    for (const frame of frames) this.socket.send(frame, { binary: false });
    this.largestBatchBytes = Math.max(this.largestBatchBytes, this.socket.bufferedAmount - unreadBytes);
  }

  /** Terminates the socket if the peer has neither answered nor read anything since the previous call. */
  checkLiveness(): void {
    const isDraining = this.socket.bufferedAmount < this.unreadBytesAtPing;
    if (this.isAwaitingPong && !isDraining) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.unreadBytesAtPing = this.socket.bufferedAmount;
    this.socket.ping();
  }

  reject(reason: string): void {
    this.socket.close(POLICY_VIOLATION, reason);
  }

  close(): void {
    this.socket.close();
  }

  terminate(): void {
    this.socket.terminate();
  }

  private exceedsRateLimit(byteCount: number): boolean {
    const now = performance.now();
    if (now - this.windowStart >= 1000) {
      this.windowStart = now;
      this.windowFrameCount = 0;
      this.windowByteCount = 0;
    }
    this.windowFrameCount += 1;
    this.windowByteCount += byteCount;
    return (
      this.windowFrameCount > MAX_FRAMES_PER_SECOND ||
      this.windowByteCount > MAX_BYTES_PER_SECOND ||
      this.unansweredCount >= MAX_UNANSWERED_FRAMES
    );
  }
}

import type { ThreadSettings } from '@forum/core/features/chat/tables';

/** The open thread, as its screen passes it down. */
export interface Thread {
  threadId: string;
  peerId: string | null;
  /** False once the peer has left the forum. */
  isWritable: boolean;
  settings: ThreadSettings | undefined;
}

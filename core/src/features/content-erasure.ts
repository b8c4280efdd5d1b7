import type { Change } from '../sync/changes';
import type { CommandContext } from '../sync/command';
import { eraseAssistantData } from './assistant/erasure';
import { eraseChatContent } from './chat/deletion';
import { erasePreparationSheets } from './deep-dives/release';
import { eraseUpdates } from './updates/erasure';
import { eraseUploads } from './vault/erasure';

/** Returns the changes that erase a feature's content by `context.actor`, who is leaving. It runs on the server. */
export type ErasureHandler = (context: CommandContext) => Promise<Change[]>;

/** One line per feature. */
const erasureHandlers: readonly ErasureHandler[] = [
  eraseChatContent,
  eraseUpdates,
  eraseUploads,
  erasePreparationSheets,
  eraseAssistantData,
];

export async function collectErasureChanges(context: CommandContext): Promise<Change[]> {
  return (await Promise.all(erasureHandlers.map((handler) => handler(context)))).flat();
}

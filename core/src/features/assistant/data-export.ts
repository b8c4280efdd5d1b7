import type { SectionExporter } from '../my-data/data-export';
import { assistantMemories } from './tables';

export const exportAssistantMemory: SectionExporter = async (sync) => ({
  title: 'Assistant memory',
  entries: (await sync.listRows(assistantMemories)).map(({ fact }) => fact),
});

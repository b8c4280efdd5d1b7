import type { Session } from '../../client/session';
import { requireAccount, requireForumConnection } from '../../client/session-guards';
import type { SyncClient } from '../../sync/sync-client-types';
import { formatDate } from '../../time/format';
import { exportAssistantMemory } from '../assistant/data-export';
import { exportPreparationSheets } from '../deep-dives/data-export';
import { exportUpdates } from '../updates/data-export';
import { exportCheckIns } from '../wellness/data-export';
import { recordDataExport } from './commands';

interface ExportSection {
  title: string;
  /** Paragraphs of plain text, oldest first. */
  entries: string[];
}

/** Reads what the member of `sync` wrote in one feature. */
export type SectionExporter = (sync: SyncClient) => Promise<ExportSection>;

/** One line per feature. */
const sectionExporters: readonly SectionExporter[] = [
  exportUpdates,
  exportCheckIns,
  exportPreparationSheets,
  exportAssistantMemory,
];

/** Makes editors that guess the encoding read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

function formatSection({ title, entries }: ExportSection): string {
  return [`${title}\n${'='.repeat(title.length)}`, ...(entries.length > 0 ? entries : ['None.'])].join('\n\n');
}

/** Returns what the member wrote as plain text, once the server has audited the export. */
export async function exportMyData(session: Session, today: string): Promise<string> {
  const { sync } = requireForumConnection(session);
  const { displayName, email } = requireAccount(session);
  await sync.execute(recordDataExport, {});
  // A new device may still be receiving older rows.
  await sync.waitUntilSynced();
  const sections = await Promise.all(sectionExporters.map((exportSection) => exportSection(sync)));
  const header = `Private Forum: what ${displayName} (${email}) wrote\nDownloaded on ${formatDate(today, 'full')}`;
  return `${BYTE_ORDER_MARK}${[header, ...sections.map(formatSection)].join('\n\n\n')}\n`;
}

import { attendanceMarks, meetingRsvps } from '@forum/core/features/attendance/tables';
import { ledgerEntries } from '@forum/core/features/finance/tables';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { meetingMinutes } from '@forum/core/features/meetings/minutes/tables';
import { delay } from 'es-toolkit/promise/delay';
import { useEffect } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';

/** The lazy tables that grow with a forum's age. The vault's are left out: they are read only once it is unlocked. */
const PRELOADED_TABLES = [agendaItems, meetingMinutes, meetingRsvps, attendanceMarks, ledgerEntries];

/** Lets Home render first, and the member's writes run between two loads. */
const LOAD_INTERVAL_MS = 250;

/** Loads large tables while the member looks at Home, so that their screens open without reading storage. */
export function TablePreload(): null {
  const sync = useSync();
  const isBackfilling = useSyncStatus((status) => status.isBackfilling);
  useEffect(() => {
    // A table's first load decrypts all its rows under the replica's lock, which would delay the pages that Home needs.
    if (isBackfilling) return;
    const controller = new AbortController();
    async function loadTables(): Promise<void> {
      for (const table of PRELOADED_TABLES) {
        await delay(LOAD_INTERVAL_MS, { signal: controller.signal });
        await sync.loadTable(table);
      }
    }
    // The screen that needs a table shows its failure.
    loadTables().catch(() => undefined);
    return () => controller.abort();
  }, [sync, isBackfilling]);
  return null;
}

import type { SyncClient } from '../../sync/sync-client-types';
import type { UploadedMedia } from '../media/attachment';
import { addExpense, callForDues, correctEntry, recordFine, recordPayment } from './commands';
import type { EntryContent } from './tables';

const COMMANDS_BY_KIND = { expense: addExpense, payment: recordPayment, dues: callForDues, fine: recordFine };

/** Adds an entry, or corrects the revision `previousId`. Returns the id of the new revision. */
export async function saveEntry(
  sync: SyncClient,
  { kind, ...content }: EntryContent & { receipt?: UploadedMedia | null },
  previousId?: string,
): Promise<string> {
  const id = sync.generateId();
  if (previousId === undefined) await sync.execute(COMMANDS_BY_KIND[kind], { ...content, id });
  else await sync.execute(correctEntry, { ...content, id, previousId });
  return id;
}

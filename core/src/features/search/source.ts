import type { SyncClient } from '../../sync/sync-client-types';
import type { AnyTable, Row } from '../../sync/table';
import type { Message } from '../chat/tables';

/** A part of a document that its screen can scroll to. */
export interface Passage {
  anchor: string;
  text: string;
}

/** One searchable text, and the screen that shows it. */
export interface SearchDocument {
  /** Unique among the sources of one kind. */
  id: string;
  text: string;
  path: string;
  /** The parts of `text`, in order. Without them, a result opens at `path`. */
  passages?: readonly Passage[];
  /** Where the text is, such as a meeting's title. */
  label: string;
  /** The text's author or owner. */
  memberId: string | null;
  at: string | null;
  /** Set for a chat message, which can expire while it is shown. */
  message?: Message;
}

/** Receives the next documents, and resolves to whether the scan continues. */
export type DocumentVisitor = (documents: readonly SearchDocument[]) => Promise<boolean>;

export interface SearchSource {
  /** The tables whose changes can alter or remove a document. */
  tables: readonly AnyTable[];
  /** Visits every document, newest first. */
  scanDocuments: (sync: SyncClient, visit: DocumentVisitor) => Promise<unknown>;
  /** Returns the current state of those documents among `ids` that still exist. */
  readDocuments: (sync: SyncClient, ids: readonly string[]) => Promise<SearchDocument[]>;
}

export function joinPassages(passages: readonly Passage[]): Pick<SearchDocument, 'text' | 'passages'> {
  return { passages, text: passages.map(({ text }) => text).join('\n') };
}

/** A source for eager and lazy tables. `listDocuments` returns the newest first. */
export function defineListSource(
  tables: readonly AnyTable[],
  listDocuments: (sync: SyncClient) => Promise<SearchDocument[]>,
): SearchSource {
  return {
    tables,
    scanDocuments: async (sync, visit) => visit(await listDocuments(sync)),
    readDocuments: async (sync, ids) => (await listDocuments(sync)).filter(({ id }) => ids.includes(id)),
  };
}

/** A source with at most one document per row of a paged table, under the row's id. */
export function definePagedSource<T extends AnyTable>(
  table: T,
  toDocument: (row: Row<T>, sync: SyncClient) => SearchDocument | undefined,
): SearchSource {
  return {
    tables: [table],
    scanDocuments: (sync, visit) =>
      sync.scanRows(table, (rows) => visit(rows.flatMap((row) => toDocument(row, sync) ?? []))),
    async readDocuments(sync, ids) {
      const documents: SearchDocument[] = [];
      for (const id of ids) {
        const row = await sync.getRow(table, id);
        const current = row && toDocument(row, sync);
        if (current) documents.push(current);
      }
      return documents;
    },
  };
}

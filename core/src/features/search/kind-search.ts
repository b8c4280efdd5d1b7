import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../../platform';
import type { SyncClient } from '../../sync/sync-client-types';
import { SOURCES_BY_KIND, type SearchKind } from './kinds';
import { containsAllTerms, containsAnyTerm } from './matching';
import { buildSnippet, type SnippetPart } from './snippet';
import type { SearchDocument, SearchSource } from './source';

export const PAGE_SIZE = 20;

/** How long matching may hold the main thread before it yields: half a frame. */
const TIME_SLICE_MS = 8;

export interface SearchResult extends Omit<SearchDocument, 'text' | 'passages'> {
  source: SearchSource;
  snippet: SnippetPart[];
}

export interface KindSearchState {
  results: readonly SearchResult[];
  /** `'paused'` means that a further result exists, which `loadMore` adds. */
  status: 'scanning' | 'paused' | 'complete' | 'failed';
}

interface KindSearchOptions {
  sync: SyncClient;
  kind: SearchKind;
  /** From `parseQuery`. Not empty. */
  terms: readonly string[];
  onChange: (state: KindSearchState) => void;
  onError: (error: unknown) => void;
}

/**
 * Scans the replica for one kind of result, a page at a time. It keeps only its results and stores nothing. Results
 * follow edits and deletions; a row that arrives after the scan has passed is not added.
 */
export class KindSearch {
  private state: KindSearchState = { results: [], status: 'scanning' };
  private resultLimit = PAGE_SIZE;
  private sliceStartTime = 0;
  private isStopped = false;
  private subscriptions: Unsubscribe[] = [];
  private resumeScan: (() => void) | undefined;
  private readonly changedSources = new Set<SearchSource>();
  private readonly sourcesAwaitingRefresh = new Set<SearchSource>();
  private readonly resultsMutex = new Mutex();

  constructor(private readonly options: KindSearchOptions) {}

  start(): void {
    const { sync, kind } = this.options;
    this.subscriptions = SOURCES_BY_KIND[kind].flatMap((source) =>
      source.tables.map((table) => sync.subscribeToTable(table, () => this.queueRefresh(source))),
    );
    this.scanSources().catch(this.reportFailure);
  }

  stop(): void {
    this.isStopped = true;
    this.resumeScan?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  loadMore(): void {
    if (this.state.status !== 'paused') return;
    this.resultLimit += PAGE_SIZE;
    this.setState({ status: 'scanning' });
    this.resumeScan?.();
  }

  private setState(changes: Partial<KindSearchState>): void {
    if (this.isStopped) return;
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }

  /** The results are dropped, because they can no longer be kept current. */
  private readonly reportFailure = (error: unknown): void => {
    if (this.isStopped) return;
    this.options.onError(error);
    this.setState({ results: [], status: 'failed' });
    this.stop();
  };

  private matchDocument(source: SearchSource, candidate: SearchDocument): SearchResult | undefined {
    const { terms } = this.options;
    if (!containsAllTerms(candidate.text, terms)) return undefined;
    const { text, passages, ...details } = candidate;
    const anchor = passages?.find((passage) => containsAnyTerm(passage.text, terms))?.anchor;
    const path = anchor ? `${details.path}?match=${anchor}` : details.path;
    return { ...details, path, source, snippet: buildSnippet(text, terms) };
  }

  private async scanSources(): Promise<void> {
    const { sync, kind } = this.options;
    for (const source of SOURCES_BY_KIND[kind]) {
      await source.scanDocuments(sync, (documents) => this.visitDocuments(source, documents));
    }
    this.setState({ status: 'complete' });
  }

  private async visitDocuments(source: SearchSource, documents: readonly SearchDocument[]): Promise<boolean> {
    for (const candidate of documents) {
      if (Date.now() - this.sliceStartTime >= TIME_SLICE_MS) await this.yieldToEventLoop();
      if (this.isStopped) break;
      const result = this.matchDocument(source, candidate);
      if (result) await this.addResult(result);
    }
    return !this.isStopped;
  }

  private async yieldToEventLoop(): Promise<void> {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    this.sliceStartTime = Date.now();
  }

  private async addResult(result: SearchResult): Promise<void> {
    if (this.state.results.length >= this.resultLimit) {
      await new Promise<void>((resolve) => {
        this.resumeScan = resolve;
        this.setState({ status: 'paused' });
      });
    }
    await this.resultsMutex.runExclusive(async () => {
      // After a change of its tables, the scan's copy of a row may be outdated.
      const { source, id } = result;
      const currentResults = this.changedSources.has(source) ? await this.readResults(source, [id]) : [result];
      this.setState({ results: [...this.state.results, ...currentResults] });
    });
  }

  private async readResults(source: SearchSource, ids: readonly string[]): Promise<SearchResult[]> {
    const documents = await source.readDocuments(this.options.sync, ids);
    return documents.flatMap((current) => this.matchDocument(source, current) ?? []);
  }

  /** All changes that arrive during one refresh share a single further refresh. */
  private queueRefresh(source: SearchSource): void {
    this.changedSources.add(source);
    if (this.sourcesAwaitingRefresh.has(source)) return;
    this.sourcesAwaitingRefresh.add(source);
    this.resultsMutex.runExclusive(() => this.refreshResults(source)).catch(this.reportFailure);
  }

  private async refreshResults(source: SearchSource): Promise<void> {
    this.sourcesAwaitingRefresh.delete(source);
    const ids = this.state.results.filter((result) => result.source === source).map(({ id }) => id);
    if (ids.length === 0) return;
    const currentResults = await this.readResults(source, ids);
    const results = this.state.results.flatMap((result) =>
      ids.includes(result.id) ? currentResults.filter(({ id }) => id === result.id) : result,
    );
    this.setState({ results });
  }
}

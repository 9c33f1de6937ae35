import type { Cipher } from '../crypto/encryption';
import type { Transaction } from '../storage/Database';
import type { EntityIndex, EntityUpdate } from '../storage/entityLog';
import { readEntities } from '../storage/readEntities';
import { processInBatches } from '../processInBatches';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { ProgressListener } from '../progress';
import type { RecordSummary } from './record';
import { summarizeEntity } from './summarizeRecord';
import { encryptPage, tryDecryptPage, type SummaryPage as Page } from './summaryPage';

const PAGE_COUNT = 128;
/** A larger batch of decrypted records outlives minor collections, which raises peak memory. */
const REBUILD_BATCH_SIZE = 50;
/** This many summaries are read or written within a frame without a JIT. */
const MAX_SUMMARIES_BEFORE_YIELD = 1500;

/** Summaries to store by record id, where null removes one, grouped by page index. */
type PageEdits = Map<number, Map<string, RecordSummary | null>>;

function getPageIndex(recordId: string): number {
  return parseInt(recordId.slice(0, 2), 16) % PAGE_COUNT;
}

/** Returns a function that counts processed summaries, and yields after a frame's worth. */
function createYielder(): (summaryCount: number) => Promise<void> {
  let countSinceYield = 0;
  return async (summaryCount) => {
    countSinceYield += summaryCount;
    if (countSinceYield < MAX_SUMMARIES_BEFORE_YIELD) return;
    countSinceYield = 0;
    await yieldToEventLoop();
  };
}

/**
 * One profile's record summaries, stored in a fixed number of encrypted pages: unlocking decrypts
 * the pages instead of the records, and a save rewrites one page.
 */
export class SummaryIndex implements EntityIndex {
  private readonly pages: Page[] = Array.from({ length: PAGE_COUNT }, () => []);
  /** `pages`, split in advance so that the lists are rebuilt by native copies after a save. */
  private readonly activePages: Page[] = [...this.pages];
  private readonly trashedPages: Page[] = [...this.pages];
  private readonly uncommittedPages = new WeakMap<Transaction, Map<number, Page>>();
  private readonly stagedEdits = new WeakMap<Transaction, PageEdits>();
  private lists: { active: Page; trashed: Page } | null = null;

  constructor(private readonly profile: Cipher & { id: string }) {}

  /** Rebuilds damaged pages, or all of them when none is stored (after a restore or migration). */
  async loadPages(transaction: Transaction, onProgress?: ProgressListener): Promise<void> {
    const rows = await transaction.selectRows<{ pageIndex: number; body: Uint8Array }>(
      'SELECT page_index AS pageIndex, body FROM summary_pages WHERE log_id = ?',
      [this.profile.id],
    );
    const damagedIndexes = new Set<number>();
    const yieldIfDue = createYielder();
    for (const { pageIndex, body } of rows) {
      const page = tryDecryptPage(this.profile, pageIndex, body);
      if (page) this.setPage(pageIndex, page);
      else damagedIndexes.add(pageIndex);
      await yieldIfDue(page?.length ?? 0);
    }
    if (rows.length > 0 && damagedIndexes.size === 0) return;

    const edits: PageEdits = new Map();
    for (const pageIndex of damagedIndexes) edits.set(pageIndex, new Map());
    const records = await transaction.selectRows<{ id: string }>(
      "SELECT id FROM entities WHERE collection = 'record' AND log_id = ?",
      [this.profile.id],
    );
    const ids = records
      .map(({ id }) => id)
      .filter((id) => rows.length === 0 || damagedIndexes.has(getPageIndex(id)));
    // Reading by batch keeps only the summaries in memory, not every decrypted record.
    await processInBatches(
      ids,
      async (batch) => {
        for (const [id, entity] of await readEntities(transaction, this.profile, batch))
          addEdit(edits, id, summarizeEntity(this.profile, id, entity));
      },
      onProgress,
      REBUILD_BATCH_SIZE,
    );
    await this.writePages(transaction, edits);
  }

  /** Unordered. The array is replaced, never changed, so it can key a memo. */
  getActiveSummaries(): Page {
    return this.getLists().active;
  }

  getTrashedSummaries(): Page {
    return this.getLists().trashed;
  }

  findSummary(recordId: string): RecordSummary | undefined {
    return this.pages[getPageIndex(recordId)]?.find(({ id }) => id === recordId);
  }

  stageUpdates(transaction: Transaction, updates: readonly EntityUpdate[]): void {
    const edits = this.stagedEdits.get(transaction) ?? (new Map() as PageEdits);
    this.stagedEdits.set(transaction, edits);
    for (const { id, collection, entity } of updates) {
      if (collection !== 'record') continue;
      addEdit(edits, id, entity && summarizeEntity(this.profile, id, entity));
    }
  }

  async writeStagedUpdates(transaction: Transaction): Promise<void> {
    const edits = this.stagedEdits.get(transaction);
    this.stagedEdits.delete(transaction);
    if (edits) await this.writePages(transaction, edits);
  }

  private setPage(pageIndex: number, page: Page): void {
    const trashed = page.filter(({ deletedAt }) => deletedAt !== undefined);
    this.pages[pageIndex] = page;
    this.trashedPages[pageIndex] = trashed;
    this.activePages[pageIndex] =
      trashed.length === 0 ? page : page.filter(({ deletedAt }) => deletedAt === undefined);
    this.lists = null;
  }

  private getLists(): { active: Page; trashed: Page } {
    return (this.lists ??= {
      active: ([] as Page).concat(...this.activePages),
      trashed: ([] as Page).concat(...this.trashedPages),
    });
  }

  private async writePages(transaction: Transaction, edits: PageEdits): Promise<void> {
    if (edits.size === 0) return;
    const uncommitted = this.uncommittedPages.get(transaction) ?? new Map<number, Page>();
    this.uncommittedPages.set(transaction, uncommitted);

    const yieldIfDue = createYielder();
    for (const [pageIndex, summaries] of edits) {
      const current = uncommitted.get(pageIndex) ?? this.pages[pageIndex] ?? [];
      const page = current.filter(({ id }) => !summaries.has(id));
      for (const summary of summaries.values()) if (summary) page.push(summary);
      uncommitted.set(pageIndex, page);
      await transaction.executeStatement(
        `INSERT INTO summary_pages VALUES (?, ?, ?)
         ON CONFLICT (log_id, page_index) DO UPDATE SET body = excluded.body`,
        [[this.profile.id, pageIndex, encryptPage(this.profile, pageIndex, page)]],
      );
      await yieldIfDue(page.length);
    }
    transaction.runAfterCommit(() => {
      for (const [pageIndex, page] of uncommitted) this.setPage(pageIndex, page);
    });
  }
}

function addEdit(edits: PageEdits, recordId: string, summary: RecordSummary | null): void {
  const pageIndex = getPageIndex(recordId);
  const summaries = edits.get(pageIndex) ?? new Map<string, RecordSummary | null>();
  edits.set(pageIndex, summaries.set(recordId, summary));
}

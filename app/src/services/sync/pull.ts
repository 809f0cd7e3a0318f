import { SYNC_PAGE, type SyncPage } from '@stockbed/domain';
import { readState } from '../database/state';
import type { SyncContext } from './types';
import { createPace } from './pace';
import { partsOf, storePage } from './storePage';

/** Parsing a page holds up the screen, so the phone asks for less than the server would give. */
const LARGEST_PAGE = 2_000;

type OnPage = (page: SyncPage) => void;

export function createPuller({ database, api, platform, status, exchange }: SyncContext) {
  const pace = createPace({ start: SYNC_PAGE.usual, max: LARGEST_PAGE });

  const fetchPage = (since: string | undefined, signal: AbortSignal) =>
    pace.time(
      () => api.pull({ since, limit: pace.size() }, { signal }),
      ({ hasMore }) => hasMore,
    );

  async function store(page: SyncPage, onPage: OnPage) {
    const before = await database.read(readState);
    const now = new Date().toISOString();
    const nothingNew =
      page.cursor === before.cursor &&
      JSON.stringify(page.supplier) === JSON.stringify(before.supplier);
    await database.writeInParts(
      partsOf(page, before.cursor),
      (db, part) => storePage(db, part, now, platform.newId),
      { quiet: nothingNew },
    );
    status.setState(
      page.hasMore ? { pullProgress: page.progress } : { pullProgress: null, lastSyncedAt: now },
    );
    onPage(page);
  }

  const firstRowsAreShown = () => status.getState().pullProgress !== null;

  /** Fetches each page while the one before is stored, until a batch is waiting to be sent. */
  async function pullPages(signal: AbortSignal, onPage: OnPage) {
    let page = await fetchPage((await database.read(readState)).cursor, signal);
    while (page.hasMore && firstRowsAreShown() && !exchange.isAwaited()) {
      const next = fetchPage(page.cursor, signal);
      // A failed fetch must not end the turn while a page is still being stored.
      await Promise.all([store(page, onPage), next.catch(() => undefined)]);
      page = await next;
    }
    await store(page, onPage);
    return page.hasMore;
  }

  return {
    resetPace: pace.reset,
    async pull(signal: AbortSignal, onPage: OnPage) {
      let hasMore: boolean;
      do hasMore = await exchange.take(() => pullPages(signal, onPage));
      while (hasMore);
    },
  };
}

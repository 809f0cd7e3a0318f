import { SYNC_PAGE, type SyncPage } from '@stockbed/domain';
import { readState } from '../database/state';
import type { SyncContext } from './types';
import { createPace } from './pace';
import { storePage } from './storePage';

export function createPuller({ database, api, platform, status, exchange }: SyncContext) {
  const pace = createPace({ start: SYNC_PAGE.usual, max: SYNC_PAGE.max });

  async function pullPage(signal: AbortSignal): Promise<SyncPage> {
    const before = await database.read(readState);
    const page = await pace.time(
      () => api.pull({ since: before.cursor, limit: pace.size() }, { signal }),
      ({ hasMore }) => hasMore,
    );
    const now = new Date().toISOString();
    const nothingNew =
      page.cursor === before.cursor &&
      JSON.stringify(page.supplier) === JSON.stringify(before.supplier);
    await database.write((db) => storePage(db, page, now, platform.newId), { quiet: nothingNew });
    status.setState(
      page.hasMore ? { pullProgress: page.progress } : { pullProgress: null, lastSyncedAt: now },
    );
    return page;
  }

  return {
    resetPace: pace.reset,
    async pull(signal: AbortSignal, onPage: (page: SyncPage) => void) {
      let page: SyncPage;
      do {
        page = await exchange.runExclusive(() => pullPage(signal));
        onPage(page);
      } while (page.hasMore);
    },
  };
}

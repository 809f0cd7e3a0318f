/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Listing } from '@stockbed/domain';
import type { QueueItem } from '../../review/queue';
import { link, PATHS, reviewLink } from '../links';
import type { WaitingNursery } from '../queries';
import { counted } from './format';
import { ListingRow } from './ListingRow';
import { countWaiting, NurseryFilter } from './NurseryFilter';
import { DeskPage, type DeskProps } from './Page';
import { CauseChip, DecisionNotice, Empty } from './parts';

const QueueRow = ({ item, nursery }: { item: QueueItem; nursery?: string }) => (
  <li>
    <a href={reviewLink(item.id, { nursery })}>
      <ListingRow listing={item}>
        <CauseChip item={item} />
      </ListingRow>
    </a>
  </li>
);

interface Props extends DeskProps {
  nurseries: WaitingNursery[];
  items: QueueItem[];
  nextCursor: string | null;
  isFirstPage: boolean;
  decided?: Listing;
}

export function QueuePage({ nurseries, items, nextCursor, isFirstPage, decided, ...desk }: Props) {
  const { nursery } = desk;
  const waiting = countWaiting(nurseries, nursery);
  return (
    <DeskPage {...desk} title="Review queue" section={PATHS.queue}>
      <DecisionNotice listing={decided} />
      <div class="heading">
        <div>
          <h1>Review queue</h1>
          <p class="muted">{counted(waiting, 'listing')} waiting, oldest first</p>
        </div>
        {items[0] && (
          <a class="button primary" href={reviewLink(items[0].id, { nursery })}>
            Start reviewing
          </a>
        )}
      </div>
      <div class="with-filter">
        <NurseryFilter path={PATHS.queue} nurseries={nurseries} chosen={nursery} />
        <div class="stack">
          {items.length === 0 ? (
            <Empty title="Nothing is waiting">Listings appear here as nurseries submit them.</Empty>
          ) : (
            <ol class="card rows">
              {items.map((item) => (
                <QueueRow item={item} nursery={nursery} />
              ))}
            </ol>
          )}
          <div class="heading">
            {!isFirstPage && (
              <a class="link" href={link(PATHS.queue, { nursery })}>
                Back to the oldest
              </a>
            )}
            {nextCursor && (
              <a class="link" href={link(PATHS.queue, { nursery, cursor: nextCursor })}>
                Newer listings
              </a>
            )}
          </div>
        </div>
      </div>
    </DeskPage>
  );
}

/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { QueueItem } from '../../review/queue';
import { link, PATHS } from '../links';
import type { WaitingNursery } from '../queries';
import { counted, figure, money, priceShift, signedPercent } from './format';
import { ListingRow } from './ListingRow';
import { countWaiting, NurseryFilter } from './NurseryFilter';
import { DeskPage, type DeskProps } from './Page';
import { Chip, Empty, Notice } from './parts';

/** A move this large may be a slipped decimal point, so it stands out. */
const LARGE_SHIFT = 0.25;

function PriceRow({ change }: { change: QueueItem }) {
  const { unitPrice, currency } = change;
  const approvedPrice = change.lastApproved?.unitPrice ?? null;
  const shift = priceShift(approvedPrice, unitPrice);
  const isLarge = Math.abs(shift) > LARGE_SHIFT;
  return (
    <li>
      <label>
        <input type="checkbox" name={change.id} value={change.version} checked />
        <ListingRow listing={change}>
          <span class="muted">was {money(approvedPrice, currency)}</span>
          <Chip tone={isLarge ? 'warning' : 'plain'}>
            {isLarge && 'Large: '}
            {signedPercent(shift)}
          </Chip>
        </ListingRow>
      </label>
    </li>
  );
}

interface Props extends DeskProps {
  nurseries: WaitingNursery[];
  changes: QueueItem[];
  outcome: { approved: number; outdated: number };
}

export function PricesPage({ nurseries, changes, outcome, ...desk }: Props) {
  const { nursery } = desk;
  const later = countWaiting(nurseries, nursery) - changes.length;
  return (
    <DeskPage {...desk} title="Price changes" section={PATHS.prices}>
      {outcome.approved > 0 && (
        <Notice tone="good">Approved {counted(outcome.approved, 'price change')}.</Notice>
      )}
      {outcome.outdated > 0 && (
        <Notice tone="warning">
          Left out {counted(outcome.outdated, 'listing')} that changed, or that someone else
          reviewed, while you were looking.
        </Notice>
      )}
      <div>
        <h1>Price changes</h1>
        <p class="muted">These listings are as last approved, except for the price.</p>
      </div>
      <div class="with-filter">
        <NurseryFilter path={PATHS.prices} nurseries={nurseries} chosen={nursery} />
        {changes[0] ? (
          <form class="stack" method="post" action={link(PATHS.prices, { nursery })}>
            <input type="hidden" name="epoch" value={changes[0].epoch} />
            <ol class="card rows">
              {changes.map((change) => (
                <PriceRow change={change} />
              ))}
            </ol>
            <div class="card heading sticky-foot">
              <p class="muted">
                Untick any to leave them in the queue.
                {later > 0 && ` ${figure(later)} more will follow these ${figure(changes.length)}.`}
              </p>
              <button class="button primary">Approve selected</button>
            </div>
          </form>
        ) : (
          <Empty title="No price changes are waiting">Everything else is in the queue.</Empty>
        )}
      </div>
    </DeskPage>
  );
}

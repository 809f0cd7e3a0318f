/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { describeSize, type Listing } from '@stockbed/domain';
import type { PropsWithChildren } from 'hono/jsx';
import { money, timeAgo } from './format';
import { BotanicalName, Thumbnail } from './parts';

type Props = PropsWithChildren<{ listing: Listing & { nurseryName: string; statusSince: string } }>;

/** A waiting listing in a list. The children stand under its price. */
export const ListingRow = ({ listing, children }: Props) => (
  <span class="row">
    <Thumbnail photo={listing.photos[0]} />
    <span class="lines">
      <strong>{listing.commonName}</strong>
      <span class="muted">
        <BotanicalName name={listing.botanicalName} />
      </span>
      <span class="muted">{describeSize(listing, 'metric')}</span>
    </span>
    <span class="lines source">
      <span>{listing.nurseryName}</span>
      <span class="muted">Submitted {timeAgo(listing.statusSince)}</span>
    </span>
    <span class="lines figures">
      <strong class="price">{money(listing.unitPrice, listing.currency)}</strong>
      {children}
    </span>
  </span>
);

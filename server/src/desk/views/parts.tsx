/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { botanicalParts, type Listing, type Photo } from '@stockbed/domain';
import type { PropsWithChildren } from 'hono/jsx';
import type { QueueItem } from '../../review/queue';

export type Tone = 'good' | 'warning' | 'bad' | 'info' | 'plain';

export const Notice = ({ tone, children }: PropsWithChildren<{ tone: Tone }>) => (
  <p class={`notice ${tone}`} role={tone === 'bad' || tone === 'warning' ? 'alert' : 'status'}>
    {children}
  </p>
);

export const Chip = ({ tone, children }: PropsWithChildren<{ tone: Tone }>) => (
  <span class={`chip ${tone}`}>{children}</span>
);

export const Empty = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <div class="card empty">
    <h2>{title}</h2>
    <p class="muted">{children}</p>
  </div>
);

export const Thumbnail = ({ photo, alt = '' }: { photo?: Photo; alt?: string }) =>
  photo ? <img class="thumb" src={`${photo.url}?size=thumb`} alt={alt} loading="lazy" /> : null;

export const BotanicalName = ({ name }: { name: string | null }) => (
  <>{botanicalParts(name ?? '').map(({ text, italic }) => (italic ? <i>{text}</i> : text))}</>
);

/** Why a listing is in the queue. */
export function CauseChip({ item }: { item: QueueItem }) {
  const before = item.statusHistory.at(-2)?.status;
  if (before === 'rejected') return <Chip tone="bad">Resubmitted</Chip>;
  if (!item.lastApproved) return <Chip tone="info">New</Chip>;
  if (item.changedFields.join() === 'unitPrice') return <Chip tone="plain">Price only</Chip>;
  if (before === 'withdrawn') return <Chip tone="plain">Relisted</Chip>;
  return <Chip tone="warning">Changed</Chip>;
}

/** Confirms the decision that led to this page. */
export function DecisionNotice({ listing }: { listing?: Listing }) {
  if (listing?.status !== 'approved' && listing?.status !== 'rejected') return null;
  return (
    <Notice tone={listing.status === 'approved' ? 'good' : 'info'}>
      <strong>{listing.commonName}</strong> is {listing.status}. The nursery has been notified.
    </Notice>
  );
}

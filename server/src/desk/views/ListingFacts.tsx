/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatCaliper, formatLength, REVIEWED_FIELDS, type Listing } from '@stockbed/domain';
import type { Child } from 'hono/jsx';
import type { QueueItem } from '../../review/queue';
import { figure, money, timeAgo } from './format';
import { BotanicalName, Thumbnail } from './parts';

type ReviewedField = (typeof REVIEWED_FIELDS)[number];

/** How each reviewed field reads. A value is null when the field is blank. */
const FACTS: Record<ReviewedField, { label: string; value(listing: Listing): Child }> = {
  commonName: { label: 'Common name', value: ({ commonName }) => commonName },
  botanicalName: {
    label: 'Botanical name',
    value: ({ botanicalName }) => botanicalName && <BotanicalName name={botanicalName} />,
  },
  category: {
    label: 'Category',
    value: ({ category }) => category?.replace(/^./, (initial) => initial.toUpperCase()),
  },
  heightCm: { label: 'Height', value: ({ heightCm: cm }) => cm && formatLength(cm, 'metric') },
  spreadCm: { label: 'Spread', value: ({ spreadCm: cm }) => cm && formatLength(cm, 'metric') },
  caliperMm: { label: 'Caliper', value: ({ caliperMm: mm }) => mm && formatCaliper(mm, 'metric') },
  containerSize: { label: 'Container size', value: ({ containerSize }) => containerSize },
  grade: { label: 'Grade', value: ({ grade }) => grade },
  notes: { label: 'Notes', value: ({ notes }) => notes },
  unitPrice: {
    label: 'Unit price',
    value: (listing) => money(listing.unitPrice, listing.currency),
  },
  photos: {
    label: 'Photos',
    value: ({ photos }) =>
      photos.map((photo, index) => <Thumbnail photo={photo} alt={`Photo ${index + 1}`} />),
  },
};

/** These head the page. */
const SHOWN_ELSEWHERE: ReviewedField[] = ['commonName', 'botanicalName', 'photos'];

export const Specification = ({ listing }: { listing: Listing }) => (
  <section class="card" aria-labelledby="specification">
    <h2 id="specification" class="kicker">
      Specification
    </h2>
    <dl class="facts">
      {REVIEWED_FIELDS.filter((field) => !SHOWN_ELSEWHERE.includes(field) && listing[field]).map(
        (field) => (
          <div>
            <dt>{FACTS[field].label}</dt>
            <dd>{FACTS[field].value(listing)}</dd>
          </div>
        ),
      )}
      <div>
        <dt>In stock</dt>
        <dd>{figure(listing.quantity ?? 0)}</dd>
      </div>
    </dl>
  </section>
);

export function ChangesSinceApproval({ item }: { item: QueueItem }) {
  const { lastApproved, changedFields } = item;
  if (!lastApproved) return null;
  return (
    <section class="card changes" aria-labelledby="changes">
      <h2 id="changes" class="kicker">
        Changed since the last approval
      </h2>
      {changedFields.length === 0 ? (
        <p>Nothing. It is as it was approved {timeAgo(lastApproved.updatedAt)}.</p>
      ) : (
        <table>
          <thead>
            <tr>
              <th scope="col">Field</th>
              <th scope="col">Was</th>
              <th scope="col">Now</th>
            </tr>
          </thead>
          <tbody>
            {changedFields.map((field) => (
              <tr>
                <th scope="row">{FACTS[field].label}</th>
                <td class="was">{FACTS[field].value(lastApproved) ?? 'Not given'}</td>
                <td class="now">{FACTS[field].value(item) ?? 'Not given'}</td>
              </tr>
            ))}
          </tbody>
        </table>
      )}
    </section>
  );
}

export function EarlierRejection({ listing }: { listing: Listing }) {
  const before = listing.statusHistory.at(-2);
  if (before?.status !== 'rejected') return null;
  return (
    <section class="card bad" aria-labelledby="earlier">
      <h2 id="earlier" class="kicker">
        Rejected {timeAgo(before.at)}
      </h2>
      <p class="typed">{before.reason}</p>
    </section>
  );
}

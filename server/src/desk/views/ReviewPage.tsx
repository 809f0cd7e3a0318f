/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { FIELD_LIMITS, type Listing } from '@stockbed/domain';
import type { QueueItem } from '../../review/queue';
import type { FormState } from '../forms';
import { link, PATHS, reviewLink } from '../links';
import { Field } from './Field';
import { timeAgo } from './format';
import { ChangesSinceApproval, EarlierRejection, Specification } from './ListingFacts';
import { DeskPage, type DeskProps } from './Page';
import { BotanicalName, CauseChip, Chip, DecisionNotice, Notice } from './parts';

function Gallery({ item: { photos, lastApproved } }: { item: QueueItem }) {
  return (
    <ul class="gallery" aria-label="Photos">
      {photos.map(({ key, url, width, height }, index) => (
        <li>
          <a href={url} target="_blank">
            <img
              src={url}
              width={width}
              height={height}
              alt={`Photo ${index + 1} of ${photos.length}`}
            />
          </a>
          {lastApproved?.photos.every((old) => old.key !== key) && (
            <Chip tone="warning">New photo</Chip>
          )}
        </li>
      ))}
    </ul>
  );
}

/** Says why a decision was not recorded, or why none can be made. */
function Obstacle({ item, form: { refusal } }: { item: QueueItem; form: FormState }) {
  if (item.status !== 'pending') {
    return (
      <Notice tone="warning">
        This listing is no longer waiting: it was {item.status} {timeAgo(item.statusSince)}.
        {item.rejectionReason && ` The reason given was “${item.rejectionReason}”`}
      </Notice>
    );
  }
  if (refusal?.code === 'conflict') {
    return (
      <Notice tone="warning">
        <strong>This listing changed while you were looking,</strong> so your decision was not
        recorded. It is shown as it is now. Check it and decide again.
      </Notice>
    );
  }
  return refusal && !refusal.details.fields?.reason ? (
    <Notice tone="bad">{refusal.message}</Notice>
  ) : null;
}

function reasonError({ typed, refusal }: FormState) {
  const error = refusal?.details.fields?.reason;
  return (
    error && (typed?.reason?.trim() ? error : 'Give a reason, so the nursery knows what to fix.')
  );
}

function DecisionForm({ item, nursery, form }: Pick<Props, 'item' | 'nursery' | 'form'>) {
  const error = reasonError(form);
  // While the reason is being mended, a change to the listing must not slip in unannounced.
  const seen = error ? form.typed : item;
  return (
    <form class="card stack" method="post" action={reviewLink(item.id, { nursery })}>
      <input type="hidden" name="version" value={seen?.version} />
      <input type="hidden" name="epoch" value={seen?.epoch} />
      <Field
        name="reason"
        label="Reason for rejection"
        hint="Needed only to reject. The nursery sees your exact words."
        error={error}
        control={(attributes) => (
          <textarea {...attributes} rows={2} maxlength={FIELD_LIMITS.reason.max}>
            {form.typed?.reason}
          </textarea>
        )}
      />
      <div class="button-pair">
        <button class="button danger" name="decision" value="reject">
          Reject
        </button>
        <button class="button primary" name="decision" value="approve">
          Approve
        </button>
      </div>
    </form>
  );
}

interface Props extends DeskProps {
  item: QueueItem;
  nextId?: string;
  decided?: Listing;
  form: FormState;
}

export function ReviewPage({ item, nextId, decided, form, ...desk }: Props) {
  const { nursery } = desk;
  const isWaiting = item.status === 'pending';
  return (
    <DeskPage {...desk} title={item.commonName} section={PATHS.queue}>
      <DecisionNotice listing={decided} />
      <Obstacle item={item} form={form} />
      <div class="heading">
        <div class="lines">
          <h1>{item.commonName}</h1>
          <p class="subtitle">
            <BotanicalName name={item.botanicalName} />
          </p>
          <p class="muted">
            {isWaiting && <CauseChip item={item} />}{' '}
            <a href={link(PATHS.queue, { nursery: item.supplierId })}>{item.nurseryName}</a>
            {isWaiting && ` · submitted ${timeAgo(item.statusSince)}`}
          </p>
        </div>
        <nav class="button-pair" aria-label="Queue">
          <a class="button" href={link(PATHS.queue, { nursery })}>
            Back to queue
          </a>
          {nextId && (
            <a class="button" href={reviewLink(nextId, { nursery })}>
              Skip to next
            </a>
          )}
        </nav>
      </div>
      <div class="review">
        <Gallery item={item} />
        <div class="stack">
          {isWaiting && <EarlierRejection listing={item} />}
          {isWaiting && <ChangesSinceApproval item={item} />}
          <Specification listing={item} />
          {isWaiting && <DecisionForm item={item} nursery={nursery} form={form} />}
        </div>
      </div>
    </DeskPage>
  );
}

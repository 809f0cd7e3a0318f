import { LISTING_FIELDS, SITE_FIELDS, type Problem } from '@stockbed/domain';
import { i18n } from '../i18n';
import type { Review } from '../services';
import type { FieldValues } from '../services/outbox/types';
import { isListing } from '../services/outbox/view';
import type { ReviewField } from '../services/reviews/fieldChoices';
import type { ReviewAction } from '../services/reviews/review';
import { refusalMessage } from './messages';

/** The phone runs the same rules first, so the server faults only what the phone could not know. */
const SERVER_PROBLEMS: Record<string, Problem> = {
  photos: 'unknown_photo',
  locationId: 'unknown_site',
};

const FIGURES: ReviewField[] = ['quantity', 'reserved', 'unitPrice'];

export const fieldsIn = (values: FieldValues) =>
  [...LISTING_FIELDS, ...SITE_FIELDS].filter((field) => values[field] !== undefined);

export const actionName = (action: ReviewAction) =>
  action === 'makePrimary' ? i18n.t('sync.makePrimary') : i18n.t(`action.${action}`);

/** The server's own sentences are for programmers, and in English, so they are never shown. */
export function refusalReason({ error, subject }: Pick<Review, 'error' | 'subject'>): string {
  const fields = Object.keys(error?.fields ?? {}).map((path) => path.replace(/\..*/, ''));
  if (fields.length > 0) {
    const problems = fields.map((field) => [field, SERVER_PROBLEMS[field] ?? 'invalid']);
    return refusalMessage({ code: 'invalid', problems: Object.fromEntries(problems) });
  }
  const code = error?.code;
  if (code === 'wrong_status' && isListing(subject)) {
    return refusalMessage({ code, status: subject.status });
  }
  if (code === 'not_found') return refusalMessage({ code });
  if (code === 'too_large') return i18n.t('failure.too_large');
  return i18n.t(code === 'site_in_use' ? 'sync.siteInUse' : 'sync.otherRefusal');
}

/** Why a change waits for the user, with the two sides of any figure in dispute. */
export function whyInReview(
  review: Review,
  write: (values: FieldValues, field: ReviewField) => string,
): string {
  const { cause, intent, action, choices } = review;
  if (cause === 'refused') return i18n.t('sync.why.refused', { reason: refusalReason(review) });
  if (cause !== 'conflict') return i18n.t(`sync.why.${cause}`);
  if (intent === 'delete') return i18n.t('sync.why.deletion');

  const labelOf = ({ field }: { field: ReviewField }) => i18n.t(`label.${field}`);
  const disputes = choices
    .filter(({ overlaps }) => overlaps)
    .map(({ field }) =>
      i18n.t(FIGURES.includes(field) ? 'sync.why.figures' : 'sync.why.overlap', {
        label: labelOf({ field }),
        mine: write(review.mine, field),
        theirs: write(review.subject, field),
      }),
    );
  if (disputes.length > 0) return disputes.join('\n');
  if (action?.possible === false) return i18n.t('sync.why.status');

  const changes = intent === 'recreate' ? [i18n.t('sync.apply.recreate')] : choices.map(labelOf);
  if (action) changes.push(actionName(action.name));
  return i18n.t('sync.why.straightforward', { changes: changes.join(', ') });
}

import {
  limitsOf,
  LISTING_FIELDS,
  LISTING_STATUSES,
  SITE_FIELDS,
  type ErrorCode,
  type Problem,
  type Refusal,
} from '@stockbed/domain';
import { i18n } from '../i18n';
import { failureOf, RefusedError } from '../services';

const LABELLED_FIELDS = [...LISTING_FIELDS, ...SITE_FIELDS];

const CODES_WITH_OWN_WORDS = [
  'no_supplier_access',
  'wrong_password',
  'wrong_code',
  'too_many_attempts',
  'too_large',
  'not_found',
] as const satisfies ErrorCode[];

/** What to say beside a field. */
export const problemMessage = (field: string, problem: Problem): string =>
  i18n.t(`problem.${problem}`, limitsOf(field));

function labelledProblem([name, problem]: [string, Problem]) {
  const field = LABELLED_FIELDS.find((each) => each === name);
  const message = problemMessage(name, problem);
  return field ? `${i18n.t(`label.${field}`)}: ${message}` : message;
}

/** Why the rules turned a change down, for where there is no field to stand beside. */
export function refusalMessage(refusal: Refusal): string {
  switch (refusal.code) {
    case 'invalid':
      return Object.entries(refusal.problems).map(labelledProblem).join('\n');
    case 'wrong_status': {
      const status = LISTING_STATUSES.find((each) => each === refusal.status);
      return i18n.t('refusal.wrong_status', {
        status: status ? i18n.t(`status.${status}`) : refusal.status,
      });
    }
    case 'site_in_use':
      return i18n.t('refusal.site_in_use', { count: refusal.listings });
    case 'not_found':
      return i18n.t('refusal.not_found');
  }
}

/** The server's code, when it answered with an error. */
export function errorCodeOf(error: unknown): ErrorCode | null {
  const failure = failureOf(error);
  return failure && 'error' in failure ? failure.error.code : null;
}

/** Words whatever a service throws. What is neither the rules' nor the server's is the disk's. */
export function failureMessage(error: unknown): string {
  if (error instanceof RefusedError) return refusalMessage(error.refusal);
  const code = CODES_WITH_OWN_WORDS.find((each) => each === errorCodeOf(error));
  return i18n.t(`failure.${code ?? failureOf(error)?.kind ?? 'storage'}`);
}

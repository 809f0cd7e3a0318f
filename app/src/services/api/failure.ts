import type { ApiError } from '@stockbed/domain';

export type ApiFailure =
  /** No answer in time, or one that is not our server's, such as a captive portal's. */
  | { kind: 'unreachable'; retry: true }
  /** Our server answered 408, 429 or 5xx. */
  | { kind: 'busy'; retry: true; status: number; error: ApiError }
  | { kind: 'keychainLocked'; retry: true }
  | { kind: 'refused'; retry: false; status: number; error: ApiError }
  | { kind: 'signedOut'; retry: false };

/** The only thing that a call to the server throws. */
export class ApiFailureError extends Error {
  constructor(
    readonly failure: ApiFailure,
    options?: ErrorOptions,
  ) {
    super('error' in failure ? failure.error.message : failure.kind, options);
  }
}

export const failureOf = (error: unknown): ApiFailure | null =>
  error instanceof ApiFailureError ? error.failure : null;

const ABOUT_THE_CONTENT = [400, 413, 415, 422];

/** The server's reason, when it turned down what was sent and would do so every time. */
export function contentRefusalOf(error: unknown): ApiError | null {
  const failure = failureOf(error);
  return failure?.kind === 'refused' && ABOUT_THE_CONTENT.includes(failure.status)
    ? failure.error
    : null;
}

import type { Problems } from '@stockbed/domain';
import { useCallback } from 'react';
import { useServices } from '../context';
import { RefusedError, type Services } from '../services';
import { showToast } from '../stores/overlays';
import { failureMessage } from '../utils/messages';

type Written<Value> = { ok: true; value: Value } | { ok: false };

interface Options {
  /** Takes problems with fields, to show beside them instead of in a toast. */
  onProblems?(problems: Problems): void;
}

/** Runs a write and tells the user when it is refused or fails. It never throws. */
export function useLocalWrite() {
  const services = useServices();
  return useCallback(
    async <Value>(
      write: (services: Services) => Promise<Value>,
      { onProblems }: Options = {},
    ): Promise<Written<Value>> => {
      try {
        return { ok: true, value: await write(services) };
      } catch (error) {
        const refusal = error instanceof RefusedError ? error.refusal : null;
        if (onProblems && refusal?.code === 'invalid') onProblems(refusal.problems);
        else showToast(failureMessage(error), { tone: 'danger' });
        return { ok: false };
      }
    },
    [services],
  );
}

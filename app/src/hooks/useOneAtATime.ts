import { useRef } from 'react';

/** Ignores a call while the last is still running, so that a double tap saves once. */
export function useOneAtATime<Args extends unknown[]>(job: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  return async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    try {
      await job(...args);
    } finally {
      running.current = false;
    }
  };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { useServices } from '../context';
import type { ScratchKey } from '../services';
import { useLeaveGuard } from './useLeaveGuard';

/** What `useUnsavedWork` held under this key when the app was killed, or null. Read once. */
export function useRestoredWork<Work>(key: ScratchKey) {
  const { scratch } = useServices();
  return useQuery({
    queryKey: ['restored', key, useId()],
    queryFn: () => scratch.get<Work>(key),
    staleTime: Infinity,
  });
}

/**
 * Keeps a form's unsaved work on disk as it changes, and asks before the user leaves it. `work` is
 * null while nothing is changed. Call what this returns once the work is saved, and then navigate.
 */
export function useUnsavedWork(key: ScratchKey, work: object | null) {
  const { scratch } = useServices();
  const finished = useRef(false);
  // This copy is a safety net. When the disk is full, it is the save that says so.
  const store = (value: object | null) => scratch.set(key, value).catch(() => undefined);

  const snapshot = JSON.stringify(work);
  const keep = useEffectEvent(() => store(work));
  useEffect(() => {
    if (!finished.current) void keep();
  }, [snapshot]);

  function forget() {
    finished.current = true;
    return store(null);
  }
  const allowLeaving = useLeaveGuard(work !== null, forget);

  return function finish() {
    allowLeaving();
    return forget();
  };
}

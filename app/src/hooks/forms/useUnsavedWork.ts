import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { useServices } from '../../context';
import type { ScratchKey, Services } from '../../services';
import { useLeaveGuard } from './useLeaveGuard';

/** Stored with a form's work, so that the Dashboard can lead back to it. */
export interface WayBack {
  route: { name: string; params?: object };
  /** The name of the plant or site, if one has been typed. */
  subject?: string;
}

/** What a form opens on, read once: the work that a killed app left, or else `readFresh`'s. */
export function useOpeningWork<Work extends object>(
  key: ScratchKey,
  readFresh: (services: Services) => Promise<Work | null>,
) {
  const services = useServices();
  return useQuery({
    queryKey: ['openingWork', key, useId()],
    staleTime: Infinity,
    async queryFn() {
      const left = await services.scratch.get<Work>(key);
      const work = left ?? (await readFresh(services));
      return work && { ...work, key, restored: left !== null };
    },
  });
}

/**
 * Keeps a form's unsaved work on disk as it changes, and asks before the user leaves it. `work` is
 * null while nothing is changed. Call what this returns once the work is saved, and then navigate.
 */
export function useUnsavedWork(key: ScratchKey, work: object | null, subject?: string) {
  const { scratch } = useServices();
  const { name, params } = useRoute();
  const wayBack: WayBack = { route: { name, params }, subject };
  const finished = useRef(false);
  // This copy is a safety net. When the disk is full, it is the save that says so.
  const store = (value: object | null) => scratch.set(key, value).catch(() => undefined);

  const snapshot = JSON.stringify(work);
  const keep = useEffectEvent(() => store(work && { ...work, wayBack }));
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

import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const skipSubscription = () => () => {};

/**
 * Like Zustand's `useStore`, but subscribes only while the screen is focused. An unfocused screen
 * does not re-render when `store` changes, and reads the current state when it regains focus.
 */
export function useStoreWhileFocused<State, Selected>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selector: (state: State) => Selected,
) {
  const isFocused = useIsFocused();
  const subscribe = isFocused ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

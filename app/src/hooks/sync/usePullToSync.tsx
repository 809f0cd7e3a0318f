import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../constants';
import { useServices } from '../../context';

/** A `refreshControl` that syncs. It spins for the pull alone, since photos can take minutes. */
export function usePullToSync() {
  const { sync } = useServices();
  // Not a mutation's `isPending`, which comes a tick late: by then a phone has stopped the spinner.
  const [pulling, setPulling] = useState(false);

  async function pull() {
    setPulling(true);
    sync.wake();
    await sync.pullNow();
    setPulling(false);
  }

  return (
    <RefreshControl
      refreshing={pulling}
      onRefresh={pull}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}

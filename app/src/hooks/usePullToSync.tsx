import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { colors } from '../constants';
import { useServices } from '../context';

/** A `refreshControl` that syncs. It spins for the pull alone, since photos can take minutes. */
export function usePullToSync() {
  const { sync } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn() {
      sync.wake();
      return sync.pullNow();
    },
  });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}

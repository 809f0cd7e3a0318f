import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { ACTIVE_STATUSES, LISTING_SORTS } from '../../services';
import { changeFilter, useInventoryFilter } from '../../stores/inventoryFilter';
import { Icon, ProgressBar, SelectSheet, Text, Touchable } from '../ui';

/** The list's header. Its controls are memoised, so a new `total` re-renders only the count. */
export const ListSummary = memo(function ListSummary({ total }: { total: number }) {
  const { t } = useTranslation();
  const progress = useSyncStatus(({ pullProgress }) => pullProgress);

  return (
    <View style={styles.summary}>
      <Text aria-live="polite" variant="caption" color="muted" style={styles.count}>
        {t('common.listings', { count: total })}
      </Text>
      <SelectedStatuses />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={t('inventory.firstSync')} done={progress} total={1} />
        </View>
      )}
      <SortButton />
    </View>
  );
});

const SortButton = memo(function SortButton() {
  const { t } = useTranslation();
  const sort = useInventoryFilter((state) => state.sort);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortLabel = t(`inventory.sort.${sort}`);

  return (
    <>
      <Touchable
        aria-label={`${t('inventory.sortBy')}: ${sortLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.action, styles.sort]}
      >
        <Icon name="swap-vertical" size={16} color="accent" />
        <Text variant="captionStrong" color="accent" numberOfLines={1} style={styles.label}>
          {sortLabel}
        </Text>
      </Touchable>
      <SelectSheet
        visible={isSheetOpen}
        title={t('inventory.sortBy')}
        options={LISTING_SORTS.map((value) => ({ value, label: t(`inventory.sort.${value}`) }))}
        value={sort}
        onChange={(value) => useInventoryFilter.setState({ sort: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});

/** Lists the selected statuses and clears them on press. Their chips may be scrolled off screen. */
const SelectedStatuses = memo(function SelectedStatuses() {
  const { t } = useTranslation();
  const statuses = useInventoryFilter((state) => state.filter.statuses);
  if (!statuses?.length || statuses === ACTIVE_STATUSES) return null;

  const names = statuses.map((status) => t(`status.${status}`)).join(', ');
  return (
    <Touchable
      aria-label={t('inventory.clearFilter', { names })}
      onPress={() => changeFilter({ statuses: [] })}
      style={styles.action}
    >
      <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
        {names}
      </Text>
      <Icon name="close-circle" size={18} color="muted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  count: { flexShrink: 0 },
  progress: { flex: 1 },
  action: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  sort: { marginLeft: 'auto' },
  label: { flexShrink: 1 },
});

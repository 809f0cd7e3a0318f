import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { ACTIVE_STATUSES, LISTING_SORTS } from '../../services';
import { changeFilter, useInventoryFilter } from '../../stores/inventoryFilter';
import { Icon, ProgressBar, SelectSheet, Text, Touchable } from '../ui';

/** The line above the rows: how many match, how far a long sync has come, and their order. */
export const ListSummary = memo(function ListSummary({ total }: { total: number }) {
  const { t } = useTranslation();
  const sort = useInventoryFilter((state) => state.sort);
  const progress = useSyncStatus(({ pullProgress }) => pullProgress);
  const [choosing, setChoosing] = useState(false);
  const order = t(`inventory.sort.${sort}`);

  return (
    <View style={styles.summary}>
      <Text aria-live="polite" variant="caption" color="muted" style={styles.count}>
        {t('common.listings', { count: total })}
      </Text>
      <ChosenStatuses />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={t('inventory.firstSync')} done={progress} total={1} />
        </View>
      )}
      <Touchable
        aria-label={`${t('inventory.sortBy')}: ${order}`}
        onPress={() => setChoosing(true)}
        style={[styles.action, styles.sort]}
      >
        <Icon name="swap-vertical" size={16} color="accent" />
        <Text variant="captionStrong" color="accent" numberOfLines={1} style={styles.label}>
          {order}
        </Text>
      </Touchable>
      <SelectSheet
        visible={choosing}
        title={t('inventory.sortBy')}
        options={LISTING_SORTS.map((value) => ({ value, label: t(`inventory.sort.${value}`) }))}
        value={sort}
        onChange={(chosen) => useInventoryFilter.setState({ sort: chosen })}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
});

/** Names the chosen statuses and clears them, since their chips may have scrolled out of sight. */
function ChosenStatuses() {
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
}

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

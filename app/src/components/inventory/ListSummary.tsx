import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { LISTING_SORTS } from '../../services';
import { useInventoryFilter } from '../../stores/inventoryFilter';
import { useSyncStatus } from '../../stores/syncStatus';
import { Icon, ProgressBar, SelectSheet, Text, Touchable } from '../ui';

/** The line above the rows: how many match, how far a long sync has come, and their order. */
export const ListSummary = memo(function ListSummary({ total }: { total: number }) {
  const { t } = useTranslation();
  const sort = useInventoryFilter((state) => state.sort);
  const statuses = useInventoryFilter((state) => state.filter.statuses);
  // Its chip may have scrolled out of sight.
  const onlyStatus = statuses?.length === 1 ? statuses[0] : undefined;
  const progress = useSyncStatus(({ pullProgress }) => pullProgress);
  const [choosing, setChoosing] = useState(false);
  const order = t(`inventory.sort.${sort}`);

  return (
    <View style={styles.summary}>
      <Text aria-live="polite" variant="caption" color="muted">
        {t('common.listings', { count: total })}
      </Text>
      {onlyStatus && (
        <Text variant="captionStrong" color="muted">{` · ${t(`status.${onlyStatus}`)}`}</Text>
      )}
      <View style={styles.progress}>
        {progress !== null && (
          <ProgressBar label={t('inventory.firstSync')} done={progress} total={1} />
        )}
      </View>
      <Touchable
        aria-label={`${t('inventory.sortBy')}: ${order}`}
        onPress={() => setChoosing(true)}
        style={styles.sort}
      >
        <Icon name="swap-vertical" size={16} color="accent" />
        <Text variant="captionStrong" color="accent" style={styles.order}>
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

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gap,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  progress: { flex: 1, paddingLeft: spacing.gap },
  sort: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
  },
  order: { flexShrink: 1 },
});

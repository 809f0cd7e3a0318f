import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { ListingFilter, ListingSort, LocalListing } from '../../services';
import { ListingList } from '../inventory/ListingList';
import { Divider, EmptyState, SearchBox, Sheet } from '../ui';

interface ListingPickerProps {
  title: string;
  subtitle: string;
  filter: ListingFilter;
  sort: ListingSort;
  renderRow(listing: LocalListing): ReactElement;
  onClose(): void;
}

/** A sheet in which to find one listing among any number. */
export function ListingPicker({ filter, sort, renderRow, ...sheet }: ListingPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const renderRowWithDivider = useCallback(
    (listing: LocalListing) => (
      <View>
        {renderRow(listing)}
        <Divider />
      </View>
    ),
    [renderRow],
  );

  return (
    <Sheet {...sheet} tall scroll={false}>
      <View style={styles.search}>
        <SearchBox label={t('inventory.search')} value={search} onChangeText={setSearch} />
      </View>
      <Divider />
      <ListingList
        filter={{ ...filter, search }}
        sort={sort}
        renderRow={renderRowWithDivider}
        empty={<EmptyState icon="search-outline" title={t('inventory.noMatches')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

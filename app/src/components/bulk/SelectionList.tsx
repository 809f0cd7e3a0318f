import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useListingTotal } from '../../hooks/listings/useListingTotal';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { ListingFilter, LocalListing } from '../../services';
import { useInventoryFilter } from '../../stores/inventoryFilter';
import { FilterChips } from '../inventory/FilterChips';
import { ListingList } from '../inventory/ListingList';
import { ListingRow } from '../inventory/ListingRow';
import { SiteChip } from '../SiteSwitcher';
import { Button, CheckboxRow, Divider, EmptyState, ListPanel, SearchBox, Text } from '../ui';

export type Selection = ReadonlySet<string>;

function withMarks(selection: Selection, ids: string[], marked: boolean): Selection {
  const next = new Set(selection);
  for (const id of ids) {
    if (marked) next.add(id);
    else next.delete(id);
  }
  return next;
}

interface SelectionListProps {
  initialFilter: ListingFilter;
  selected: Selection;
  onChange: Dispatch<SetStateAction<Selection>>;
}

/** The inventory as checkboxes. `selected` persists across filter changes. */
export function SelectionList({ initialFilter, selected, onChange }: SelectionListProps) {
  const { t } = useTranslation();
  const sort = useInventoryFilter((inventory) => inventory.sort);
  const [filter, setFilter] = useState(initialFilter);
  const mergeFilter = (changes: ListingFilter) => setFilter({ ...filter, ...changes });
  const { data: matchingIds = [] } = useLocalQuery(
    ['listingIds', filter],
    ({ listings }) => listings.ids(filter),
    { keepPrevious: true },
  );
  const listingCount = useListingTotal();

  const selectedMatchingIds = matchingIds.filter((id) => selected.has(id));
  const isAllSelected = matchingIds.length > 0 && selectedMatchingIds.length === matchingIds.length;
  const hiddenSelectedCount = selected.size - selectedMatchingIds.length;
  const toggle = useCallback(
    ({ id }: LocalListing) =>
      onChange((selection) => withMarks(selection, [id], !selection.has(id))),
    [onChange],
  );
  const renderRow = useCallback(
    (listing: LocalListing) => (
      <ListingRow listing={listing} checked={selected.has(listing.id)} onPress={toggle} />
    ),
    [selected, toggle],
  );

  const search = (
    <View style={styles.search}>
      <SearchBox
        label={t('inventory.search')}
        value={filter.search ?? ''}
        onChangeText={(text) => mergeFilter({ search: text })}
      />
    </View>
  );

  return (
    <ListPanel search={search}>
      <FilterChips filter={filter} onChange={setFilter}>
        <SiteChip value={filter.siteId ?? null} onChange={(siteId) => mergeFilter({ siteId })} />
      </FilterChips>
      <ListingList
        filter={filter}
        sort={sort}
        renderSummary={(total) => (
          <>
            <CheckboxRow
              title={t('field.bulk.selectAll', { total })}
              checked={isAllSelected}
              disabled={matchingIds.length !== total}
              onPress={() => onChange(withMarks(selected, matchingIds, !isAllSelected))}
            />
            <Divider />
          </>
        )}
        renderRow={renderRow}
        empty={
          listingCount === 0 ? (
            <EmptyState icon="leaf-outline" title={t('documents.noListings')} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('inventory.noMatches')}
              message={t('inventory.noMatchesMessage')}
            />
          )
        }
      />
      {hiddenSelectedCount > 0 && (
        <View style={styles.outOfSight}>
          <Text variant="captionStrong" style={styles.words}>
            {t('field.bulk.outOfSight', { count: hiddenSelectedCount })}
          </Text>
          <Button
            variant="link"
            label={t('field.bulk.unselect')}
            onPress={() => onChange(new Set(selectedMatchingIds))}
          />
        </View>
      )}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.sm },
  outOfSight: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
});

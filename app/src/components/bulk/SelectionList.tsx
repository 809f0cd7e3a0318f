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

/** The inventory as checkboxes. Marks outlast the filter, so several searches can add up. */
export function SelectionList({ initialFilter, selected, onChange }: SelectionListProps) {
  const { t } = useTranslation();
  const sort = useInventoryFilter((inventory) => inventory.sort);
  const [filter, setFilter] = useState(initialFilter);
  const narrow = (parts: ListingFilter) => setFilter({ ...filter, ...parts });
  const { data: shown = [] } = useLocalQuery(
    ['listingIds', filter],
    ({ listings }) => listings.ids(filter),
    { keepPrevious: true },
  );
  const listed = useListingTotal();

  const markedHere = shown.filter((id) => selected.has(id));
  const allMarked = shown.length > 0 && markedHere.length === shown.length;
  const outOfSight = selected.size - markedHere.length;
  const toggle = useCallback(
    ({ id }: LocalListing) => onChange((marks) => withMarks(marks, [id], !marks.has(id))),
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
        onChangeText={(words) => narrow({ search: words })}
      />
    </View>
  );

  return (
    <ListPanel search={search}>
      <FilterChips filter={filter} onChange={setFilter}>
        <SiteChip value={filter.siteId ?? null} onChange={(siteId) => narrow({ siteId })} />
      </FilterChips>
      <ListingList
        filter={filter}
        sort={sort}
        renderSummary={(total) => (
          <>
            <CheckboxRow
              title={t('field.bulk.selectAll', { total })}
              checked={allMarked}
              disabled={shown.length !== total}
              onPress={() => onChange(withMarks(selected, shown, !allMarked))}
            />
            <Divider />
          </>
        )}
        renderRow={renderRow}
        empty={
          listed === 0 ? (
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
      {outOfSight > 0 && (
        <View style={styles.outOfSight}>
          <Text variant="captionStrong" style={styles.words}>
            {t('field.bulk.outOfSight', { count: outOfSight })}
          </Text>
          <Button
            variant="link"
            label={t('field.bulk.unselect')}
            onPress={() => onChange(new Set(markedHere))}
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

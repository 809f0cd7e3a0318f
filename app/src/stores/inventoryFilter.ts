import { create } from 'zustand';
import type { ListingFilter, ListingSort } from '../services';

interface InventoryFilter {
  /** Its `siteId` is the selected site, which the Dashboard and Requests follow too. */
  filter: ListingFilter;
  sort: ListingSort;
}

export const useInventoryFilter = create<InventoryFilter>(() => ({
  filter: { siteId: null },
  sort: 'newest',
}));

export type FilterUpdater = (filter: ListingFilter) => ListingFilter;

/** Replaces the filter with the result of `updater`. */
export const updateFilter = (updater: FilterUpdater) =>
  useInventoryFilter.setState(({ filter }) => ({ filter: updater(filter) }));

/** Merges `fields` into the filter. */
export const changeFilter = (fields: ListingFilter) =>
  updateFilter((filter) => ({ ...filter, ...fields }));

/** Clears every field except `siteId`, including `search`, then applies `fields`. */
export const replaceFilter = (fields: ListingFilter) =>
  updateFilter(({ siteId }) => ({ siteId, ...fields }));

export const resetInventoryFilter = () =>
  useInventoryFilter.setState(useInventoryFilter.getInitialState());

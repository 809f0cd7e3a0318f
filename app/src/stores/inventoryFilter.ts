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

/** Changes the parts given and leaves the rest. */
export const changeFilter = (parts: ListingFilter) =>
  useInventoryFilter.setState(({ filter }) => ({ filter: { ...filter, ...parts } }));

/** Replaces all but the selected site, the search included. */
export const replaceFilter = (parts: ListingFilter) =>
  useInventoryFilter.setState(({ filter }) => ({ filter: { siteId: filter.siteId, ...parts } }));

export const resetInventoryFilter = () =>
  useInventoryFilter.setState(useInventoryFilter.getInitialState());

import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useUpdatePreferences } from '@/components/household/hooks/useUpdatePreferences';
import { usePreference } from '@/hooks/usePreference';
import type { FoodCategory } from '@/lib/domain/records/foodType';
import type { Freezer } from '@/lib/domain/records/freezer';

export const ALL_FREEZERS = 'all';
const SEARCH_DEBOUNCE_MS = 50;

export interface FilterValues {
  searchText: string;
  status: 'expiring' | 'expired' | null;
  category: FoodCategory | null;
}

const NO_FILTERS: FilterValues = { searchText: '', status: null, category: null };

/** Applies the route's `filter=expiring` across all freezers, once for each navigation. */
function useExpiringLink(setValues: (values: FilterValues) => void): void {
  const { filter } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: { filter: undefined }): void }>();
  const updatePreferences = useUpdatePreferences();

  useEffect(() => {
    if (filter !== 'expiring') return;
    setValues({ ...NO_FILTERS, status: 'expiring' });
    updatePreferences({ freezerSelection: ALL_FREEZERS });
    navigation.setParams({ filter: undefined });
  }, [filter, navigation, setValues, updatePreferences]);
}

export function useInventoryFilters(freezers: readonly Freezer[]) {
  const freezerSelection = usePreference('freezerSelection');
  const updatePreferences = useUpdatePreferences();
  const [values, setValues] = useState(NO_FILTERS);
  const [query] = useDebounce(values.searchText.trim(), SEARCH_DEBOUNCE_MS, { leading: true });
  useExpiringLink(setValues);

  const updateFilters = useCallback((changes: Partial<FilterValues>) => {
    setValues((current) => ({ ...current, ...changes }));
  }, []);
  /** `selection` is a freezer id or `ALL_FREEZERS`. Choosing one freezer ends a search. */
  const selectFreezer = useCallback(
    (selection: string) => {
      updatePreferences({ freezerSelection: selection });
      if (selection !== ALL_FREEZERS) updateFilters({ searchText: '' });
    },
    [updatePreferences, updateFilters],
  );

  // A search covers every freezer, whichever is selected.
  const showsAllFreezers =
    freezers.length > 1 && (freezerSelection === ALL_FREEZERS || query !== '');
  const selectedFreezer = freezers.find(({ id }) => id === freezerSelection) ?? freezers[0];

  return {
    ...values,
    query,
    /** Null while every freezer is shown. */
    freezer: showsAllFreezers ? null : (selectedFreezer ?? null),
    isFiltered: query !== '' || values.status !== null || values.category !== null,
    updateFilters,
    clearFilters: () => setValues(NO_FILTERS),
    selectFreezer,
  };
}

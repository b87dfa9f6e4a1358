import { useMemo } from 'react';

import { useInventoryFilters } from '@/components/inventory/hooks/useInventoryFilters';
import { useFreezers } from '@/hooks/useFreezers';
import { useInventoryEntries } from '@/hooks/useInventoryEntries';
import { useToday } from '@/hooks/useTime';
import { filterEntries, groupEntriesByStatus } from '@/lib/domain/inventory/filterEntries';
import { groupEntriesBySection } from '@/lib/domain/inventory/sections';

export type InventoryView = ReturnType<typeof useInventoryView>;

/** Narrows the household's items in stages, so that a filter recalculates only the later ones. */
export function useInventoryView() {
  const today = useToday();
  const freezers = useFreezers();
  const allEntries = useInventoryEntries();
  const filters = useInventoryFilters(freezers);
  const { freezer, query, category, status } = filters;

  const freezerEntries = useMemo(
    () => (freezer ? allEntries.filter(({ item }) => item.freezer_id === freezer.id) : allEntries),
    [allEntries, freezer],
  );
  const matchingEntries = useMemo(
    () => filterEntries(freezerEntries, { query, category }),
    [freezerEntries, query, category],
  );
  const entriesByStatus = useMemo(
    () => groupEntriesByStatus(matchingEntries, today),
    [matchingEntries, today],
  );
  const visibleEntries = status ? entriesByStatus[status] : matchingEntries;
  const sections = useMemo(
    () => groupEntriesBySection(visibleEntries, freezers),
    [visibleEntries, freezers],
  );

  return {
    freezers,
    filters,
    allEntries,
    freezerEntries,
    entriesByStatus,
    visibleEntries,
    sections,
  };
}

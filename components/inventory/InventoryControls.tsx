import { StyleSheet, View } from 'react-native';

import { ImportProgressBanner } from '@/components/import/ImportProgressBanner';
import { FilterChips } from '@/components/inventory/FilterChips';
import { FreezerSelector } from '@/components/inventory/FreezerSelector';
import type { InventoryView } from '@/components/inventory/hooks/useInventoryView';
import { InventorySearchRow } from '@/components/inventory/InventorySearchRow';
import { TrialCountdown } from '@/components/subscription/TrialCountdown';
import { SPACING } from '@/constants/theme';

interface InventoryControlsProps {
  view: InventoryView;
  /** Omitted during a selection. */
  onStartSelection?: () => void;
}

/** What precedes the rows. It scrolls with them, which leaves a small screen to the items. */
export function InventoryControls({ view, onStartSelection }: InventoryControlsProps) {
  const { freezers, filters, allEntries } = view;

  return (
    <View style={styles.controls}>
      <TrialCountdown />
      <ImportProgressBanner />
      {freezers.length > 1 && (
        <FreezerSelector
          freezers={freezers}
          selectedFreezer={filters.freezer}
          onSelect={filters.selectFreezer}
        />
      )}
      {allEntries.length > 0 && (
        <View style={styles.filters}>
          <InventorySearchRow
            searchText={filters.searchText}
            onChange={filters.updateFilters}
            onStartSelection={onStartSelection}
          />
          <FilterChips view={view} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  filters: { gap: SPACING.xs },
});

import { StyleSheet, View } from 'react-native';

import { ImportProgressBanner } from '@/components/import/ImportProgressBanner';
import { FilterChips } from '@/components/inventory/FilterChips';
import { ALL_FREEZERS } from '@/components/inventory/hooks/useInventoryFilters';
import type { InventoryView } from '@/components/inventory/hooks/useInventoryView';
import { TrialCountdown } from '@/components/subscription/TrialCountdown';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';

interface InventoryControlsProps {
  view: InventoryView;
  /** Omitted during a selection. */
  onStartSelection?: () => void;
}

/** What precedes the rows. It scrolls with them, which leaves a small screen to the items. */
export function InventoryControls({ view, onStartSelection }: InventoryControlsProps) {
  const { freezers, filters, allEntries } = view;
  const freezerOptions = [
    ...freezers.map(({ id, name }) => ({ value: id, label: name })),
    { value: ALL_FREEZERS, label: 'All freezers' },
  ];

  return (
    <View style={styles.controls}>
      <TrialCountdown />
      <ImportProgressBanner />
      {freezers.length > 1 && (
        <SegmentedControl
          label="Freezer"
          options={freezerOptions}
          value={filters.freezer?.id ?? ALL_FREEZERS}
          onChange={filters.selectFreezer}
        />
      )}
      {allEntries.length > 0 && (
        <View style={styles.filters}>
          <View style={styles.searchRow}>
            <View style={styles.searchField}>
              <SearchField
                placeholder="Search your freezers"
                value={filters.searchText}
                onChangeText={(searchText) => filters.updateFilters({ searchText })}
              />
            </View>
            {onStartSelection && (
              <IconButton
                icon="checkmark-circle-outline"
                label="Select items"
                onPress={onStartSelection}
              />
            )}
          </View>
          <FilterChips view={view} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  filters: { gap: SPACING.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
});

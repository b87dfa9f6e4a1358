import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilterValues } from '@/components/inventory/hooks/useInventoryFilters';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';

interface InventorySearchRowProps {
  searchText: string;
  onChange: (changes: Pick<FilterValues, 'searchText'>) => void;
  /** Omitted during a selection. */
  onStartSelection?: () => void;
}

export const InventorySearchRow = memo(function InventorySearchRow({
  searchText,
  onChange,
  onStartSelection,
}: InventorySearchRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField
          placeholder="Search your freezers"
          value={searchText}
          onChangeText={(text) => onChange({ searchText: text })}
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
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});

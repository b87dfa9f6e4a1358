import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPickerRow } from '@/components/meals/form/ItemPickerRow';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { useBackButton } from '@/components/ui/hooks/useBackButton';
import { LIST_PROPS } from '@/components/ui/listProps';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/theme';
import { useInventoryEntries } from '@/hooks/useInventoryEntries';
import { filterEntries } from '@/lib/domain/inventory/filterEntries';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import type { GetFreeQuantity } from '@/lib/domain/meals/mealForm';

interface ItemPickerProps {
  selectedItemIds: readonly string[];
  getFreeQuantity: GetFreeQuantity;
  onToggle: (entry: InventoryEntry) => void;
  onClose: () => void;
}

/** A step inside the meal form. Lists every item, the soonest best-before date first. */
export function ItemPicker({
  selectedItemIds,
  getFreeQuantity,
  onToggle,
  onClose,
}: ItemPickerProps) {
  const entries = useInventoryEntries();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterEntries(entries, { query: deferredQuery, category: null }),
    [entries, deferredQuery],
  );

  useBackButton(onClose);

  const emptyState =
    entries.length === 0 ? (
      <EmptyState
        artworkId="ice"
        title="Your freezers are empty"
        message="Add items in Inventory first, or plan this meal with just a title."
      />
    ) : (
      <EmptyState
        artworkId="magnifying-glass-tilted-left"
        title="Nothing found"
        message="No item in your freezers matches that."
        action={{ label: 'Show all items', onPress: () => setQuery('') }}
      />
    );

  return (
    <Screen
      header={<StackHeader title="From the freezer" onLeadingPress={onClose} />}
      isFooterSticky
      footer={
        <BottomActionBar>
          <Button
            label={selectedItemIds.length > 0 ? `Done (${selectedItemIds.length})` : 'Done'}
            onPress={onClose}
          />
        </BottomActionBar>
      }
    >
      <View style={styles.search}>
        <SearchField placeholder="Search your freezers" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(entry) => entry.item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...LIST_PROPS}
        contentContainerStyle={styles.list}
        ListEmptyComponent={emptyState}
        renderItem={({ item: entry, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <ItemPickerRow
              entry={entry}
              freeQuantity={getFreeQuantity(entry.item.id) ?? 0}
              isSelected={selectedItemIds.includes(entry.item.id)}
              onToggle={onToggle}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
});

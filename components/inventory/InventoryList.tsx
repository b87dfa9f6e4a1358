import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { useUpdatePreferences } from '@/components/household/hooks/useUpdatePreferences';
import { CompartmentHeader } from '@/components/inventory/CompartmentHeader';
import type { InventoryView } from '@/components/inventory/hooks/useInventoryView';
import { useItemActions } from '@/components/inventory/hooks/useItemActions';
import type { ItemSelection } from '@/components/inventory/hooks/useItemSelection';
import { useUrgentRowCount } from '@/components/inventory/hooks/useUrgentRowCount';
import { ItemRow } from '@/components/inventory/ItemRow';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { LIST_PROPS } from '@/components/ui/listProps';
import { PausableRender } from '@/components/ui/PausableRender';
import { SPACING } from '@/constants/theme';
import { useRecords } from '@/hooks/useHousehold';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useTime';
import { createInventoryRows, type InventoryRow } from '@/lib/domain/inventory/sections';
import { calculatePlannedQuantities } from '@/lib/domain/plannedQuantities';

interface InventoryListProps {
  view: InventoryView;
  selection: ItemSelection;
  header: ReactElement;
  emptyState: ReactElement;
}

const getRowKey = (row: InventoryRow) => row.key;
const getRowType = (row: InventoryRow) => row.type;

export function InventoryList({ view, selection, header, emptyState }: InventoryListProps) {
  const { sections, filters } = view;
  const { isFiltered } = filters;
  const showsFreezerName = filters.freezer === null;
  const urgentRowCount = useUrgentRowCount(filters);
  const today = useToday();
  const actions = useItemActions();
  const refreshControl = useRefreshControl();
  const mealPlans = useRecords('mealPlans');
  const collapsedSectionIds = usePreference('collapsedSectionIds');
  const updatePreferences = useUpdatePreferences();

  const listRef = useRef<FlashListRef<InventoryRow>>(null);
  useScrollToTop(listRef);
  // A notification can change the filter while the list is scrolled.
  useEffect(() => listRef.current?.scrollToTop(), [filters.status]);

  const plannedQuantities = useMemo(
    () => calculatePlannedQuantities(mealPlans.values()),
    [mealPlans],
  );
  // A collapsed compartment must not hide what a filter has found.
  const rows = useMemo(
    () => createInventoryRows(sections, isFiltered ? [] : collapsedSectionIds),
    [sections, isFiltered, collapsedSectionIds],
  );

  const toggleSection = useCallback(
    (sectionId: string) =>
      updatePreferences({
        collapsedSectionIds: collapsedSectionIds.includes(sectionId)
          ? collapsedSectionIds.filter((id) => id !== sectionId)
          : [...collapsedSectionIds, sectionId],
      }),
    [collapsedSectionIds, updatePreferences],
  );

  const renderRow = useCallback<ListRenderItem<InventoryRow>>(
    ({ item: row, index }) => (
      <PausableRender isPaused={index >= urgentRowCount}>
        {row.type === 'section' ? (
          <CompartmentHeader
            section={row.section}
            showsFreezerName={showsFreezerName}
            isExpanded={row.isExpanded}
            onToggle={isFiltered ? undefined : () => toggleSection(row.section.id)}
            selection={selection}
          />
        ) : (
          <ItemRow
            entry={row.entry}
            today={today}
            isFirst={row.isFirst}
            isLast={row.isLast}
            isPlanned={plannedQuantities.has(row.entry.item.id)}
            isSelecting={selection.isActive}
            isSelected={selection.isSelected(row.entry)}
            actions={actions}
            onSelect={selection.setSelected}
          />
        )}
      </PausableRender>
    ),
    [
      urgentRowCount,
      showsFreezerName,
      isFiltered,
      toggleSection,
      selection,
      today,
      plannedQuantities,
      actions,
    ],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      {...LIST_PROPS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

import { LoadingScreen } from '@/components/household/LoadingScreen';
import { useAddItem } from '@/components/inventory/hooks/useAddItem';
import { useInventoryView } from '@/components/inventory/hooks/useInventoryView';
import { useItemSelection } from '@/components/inventory/hooks/useItemSelection';
import { InventoryControls } from '@/components/inventory/InventoryControls';
import { InventoryEmptyState } from '@/components/inventory/InventoryEmptyState';
import { InventoryHeader } from '@/components/inventory/InventoryHeader';
import { InventoryList } from '@/components/inventory/InventoryList';
import { InventorySummary } from '@/components/inventory/InventorySummary';
import { SelectionActionBar } from '@/components/inventory/SelectionActionBar';
import { SelectionHeader } from '@/components/inventory/SelectionHeader';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { useHousehold } from '@/hooks/useHousehold';
import { useArePreferencesLoaded } from '@/hooks/usePreference';

export default function InventoryScreen() {
  const isHouseholdLoaded = useHousehold((state) => state.isLoaded);
  const arePreferencesLoaded = useArePreferencesLoaded();
  if (isHouseholdLoaded && arePreferencesLoaded) return <LoadedInventory />;

  return <LoadingScreen header={<InventoryHeader title="Inventory" />} />;
}

function LoadedInventory() {
  const view = useInventoryView();
  const selection = useItemSelection(view.allEntries);
  const addItem = useAddItem(view.filters.freezer);
  const isSelecting = selection.isActive;

  return (
    <Screen
      header={
        isSelecting ? (
          <SelectionHeader selection={selection} visibleEntries={view.visibleEntries} />
        ) : (
          <InventoryHeader
            title={view.filters.freezer?.name ?? 'All freezers'}
            subtitle={<InventorySummary entries={view.freezerEntries} />}
          />
        )
      }
      footer={isSelecting && <SelectionActionBar selection={selection} />}
      floatingButton={!isSelecting && <FloatingAddButton label="Add item" onPress={addItem} />}
    >
      <InventoryList
        view={view}
        selection={selection}
        header={
          <InventoryControls
            view={view}
            onStartSelection={isSelecting ? undefined : selection.startSelection}
          />
        }
        emptyState={<InventoryEmptyState view={view} onAddItem={addItem} />}
      />
    </Screen>
  );
}

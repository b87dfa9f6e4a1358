import type { ItemSelection } from '@/components/inventory/hooks/useItemSelection';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useFormatter } from '@/hooks/useFormatter';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

interface SelectionHeaderProps {
  selection: ItemSelection;
  visibleEntries: readonly InventoryEntry[];
}

export function SelectionHeader({ selection, visibleEntries }: SelectionHeaderProps) {
  const { formatCount, formatNumber } = useFormatter();
  const selectedCount = selection.selectedEntries.length;
  const visibleSelectedCount = visibleEntries.filter(selection.isSelected).length;
  const hiddenCount = selectedCount - visibleSelectedCount;
  const isAllSelected = visibleEntries.length > 0 && visibleSelectedCount === visibleEntries.length;
  const hiddenText = hiddenCount > 0 ? ` · ${formatNumber(hiddenCount)} not shown` : '';

  return (
    <TabHeader
      title="Select"
      subtitle={`${formatCount(selectedCount, 'item')} selected${hiddenText}`}
      actions={
        <>
          <Chip
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => selection.setSelected(visibleEntries, !isAllSelected)}
          />
          <IconButton icon="close" label="Stop selecting" onPress={selection.endSelection} />
        </>
      }
    />
  );
}

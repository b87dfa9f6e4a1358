import { memo } from 'react';

import { ExpiryBadge } from '@/components/household/ExpiryBadge';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { calculateDaysLeft, formatDaysLeft } from '@/lib/domain/expiry';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { formatFreeQuantity, formatLineLocations } from '@/lib/domain/meals/mealText';

interface ItemPickerRowProps {
  entry: InventoryEntry;
  freeQuantity: number;
  isSelected: boolean;
  onToggle: (entry: InventoryEntry) => void;
}

export const ItemPickerRow = memo(function ItemPickerRow({
  entry,
  freeQuantity,
  isSelected,
  onToggle,
}: ItemPickerRowProps) {
  const { item, foodType, name, bestBefore } = entry;
  const freeText = formatFreeQuantity(item, freeQuantity, useFormatter());
  const daysLeft = calculateDaysLeft(bestBefore, useToday());
  const location = useHousehold((state) => formatLineLocations([{ item_id: item.id }], state.data));

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${freeText}, ${formatDaysLeft(daysLeft)}, ${location}`}
      leading={<ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} />}
      title={name}
      subtitle={`${freeText}\n${location}`}
      trailing={<ExpiryBadge daysLeft={daysLeft} />}
      accessory={<CheckMark isChecked={isSelected} />}
      isDisabled={freeQuantity === 0 && !isSelected}
      onPress={() => onToggle(entry)}
    />
  );
});

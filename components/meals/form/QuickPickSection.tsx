import { useMemo } from 'react';

import { ItemPickerRow } from '@/components/meals/form/ItemPickerRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useInventoryEntries } from '@/hooks/useInventoryEntries';
import { useToday } from '@/hooks/useTime';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import type { GetFreeQuantity } from '@/lib/domain/meals/mealForm';

interface QuickPickSectionProps {
  getFreeQuantity: GetFreeQuantity;
  onPick: (entry: InventoryEntry) => void;
}

const QUICK_PICK_COUNT = 4;

/** The unexpired items that expire first, one tap from an empty meal. */
export function QuickPickSection({ getFreeQuantity, onPick }: QuickPickSectionProps) {
  const entries = useInventoryEntries();
  const today = useToday();
  const quickPicks = useMemo(
    () =>
      entries
        .filter(({ item, bestBefore }) => bestBefore >= today && getFreeQuantity(item.id) !== 0)
        .slice(0, QUICK_PICK_COUNT),
    [entries, today, getFreeQuantity],
  );
  if (quickPicks.length === 0) return null;

  return (
    <Section title="Use first">
      <RowGroup>
        {quickPicks.map((entry) => (
          <ItemPickerRow
            key={entry.item.id}
            entry={entry}
            freeQuantity={getFreeQuantity(entry.item.id) ?? 0}
            isSelected={false}
            onToggle={onPick}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

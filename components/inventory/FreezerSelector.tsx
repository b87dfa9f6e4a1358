import { memo } from 'react';

import { ALL_FREEZERS } from '@/components/inventory/hooks/useInventoryFilters';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Freezer } from '@/lib/domain/records/freezer';

interface FreezerSelectorProps {
  freezers: readonly Freezer[];
  /** Null while every freezer is shown. */
  selectedFreezer: Freezer | null;
  /** Receives a freezer id or `ALL_FREEZERS`. */
  onSelect: (selection: string) => void;
}

export const FreezerSelector = memo(function FreezerSelector({
  freezers,
  selectedFreezer,
  onSelect,
}: FreezerSelectorProps) {
  return (
    <SegmentedControl
      label="Freezer"
      options={[
        ...freezers.map(({ id, name }) => ({ value: id, label: name })),
        { value: ALL_FREEZERS, label: 'All freezers' },
      ]}
      value={selectedFreezer?.id ?? ALL_FREEZERS}
      onChange={onSelect}
    />
  );
});

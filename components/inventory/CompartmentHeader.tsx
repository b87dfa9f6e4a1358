import { StyleSheet, View } from 'react-native';

import type { ItemSelection } from '@/components/inventory/hooks/useItemSelection';
import { Checkbox } from '@/components/ui/Checkbox';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { InventorySection } from '@/lib/domain/inventory/sections';
import { formatLocation } from '@/lib/domain/locations';

interface CompartmentHeaderProps {
  section: InventorySection;
  showsFreezerName: boolean;
  isExpanded: boolean;
  /** Omitted while the section cannot collapse. */
  onToggle?: () => void;
  selection: ItemSelection;
}

function getTitles({ freezer, compartment }: InventorySection, showsFreezerName: boolean) {
  if (freezer.compartments.length === 0)
    return { title: showsFreezerName ? freezer.name : 'Items' };
  return {
    title: compartment?.name ?? 'No compartment',
    subtitle: showsFreezerName ? freezer.name : undefined,
  };
}

export function CompartmentHeader({
  section,
  showsFreezerName,
  selection,
  ...toggleProps
}: CompartmentHeaderProps) {
  const { formatCount } = useFormatter();
  const { freezer, compartment, entries } = section;

  return (
    <SectionHeader
      {...toggleProps}
      {...getTitles(section, showsFreezerName)}
      style={styles.header}
      detail={formatCount(entries.length, 'item')}
      action={
        selection.isActive && (
          <View style={styles.checkbox}>
            <Checkbox
              label={`Select all in ${formatLocation(freezer, compartment?.id ?? null)}`}
              isChecked={entries.every(selection.isSelected)}
              onChange={(isChecked) => selection.setSelected(entries, isChecked)}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget },
  checkbox: { marginRight: SPACING.xs },
});

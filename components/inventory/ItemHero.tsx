import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { DetailHero } from '@/components/ui/DetailHero';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { formatLocation } from '@/lib/domain/locations';

export function ItemHero({ entry: { item, foodType, name } }: { entry: InventoryEntry }) {
  const { formatQuantity } = useFormatter();
  const freezer = useHousehold((state) => state.data.freezers.get(item.freezer_id));
  // Online, a change is pending so briefly that the badge would only make the screen jump.
  const isWaiting = useHousehold((state) => state.isOffline && state.pendingRecordIds.has(item.id));
  const details = [
    item.label !== null && foodType.name,
    formatQuantity(item.quantity, item.unit),
    freezer && formatLocation(freezer, item.compartment_id),
  ].filter(Boolean);

  return (
    <DetailHero
      artworkId={foodType.artwork_id}
      category={foodType.category}
      title={name}
      subtitle={details.join(' · ')}
    >
      {isWaiting && <Badge label="Waiting to sync" tone="neutral" style={styles.badge} />}
    </DetailHero>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.sm } });

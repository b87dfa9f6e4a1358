import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { formatLocation } from '@/lib/domain/locations';

const ARTWORK_SIZE = 128;
/** A longer name takes the smaller title, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function ItemHero({ entry: { item, foodType, name } }: { entry: InventoryEntry }) {
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  const freezer = useHousehold((state) => state.data.freezers.get(item.freezer_id));
  const isPending = useHousehold((state) => state.pendingRecordIds.has(item.id));
  const isOffline = useHousehold((state) => state.isOffline);
  const details = [
    item.label !== null && foodType.name,
    formatQuantity(item.quantity, item.unit),
    freezer && formatLocation(freezer, item.compartment_id),
  ].filter(Boolean);

  return (
    <View style={styles.hero}>
      <ArtworkTile
        artworkId={foodType.artwork_id}
        category={foodType.category}
        size={ARTWORK_SIZE}
        style={styles.artwork}
      />
      <AppText
        role="heading"
        variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        align="center"
      >
        {name}
      </AppText>
      <AppText tone="secondary" align="center">
        {details.join(' · ')}
      </AppText>
      {isPending && isOffline && (
        <Badge label="Waiting to sync" tone="neutral" style={styles.badge} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hero: { alignItems: 'center', paddingBottom: SPACING.xs },
  artwork: {
    marginBottom: SPACING.sm,
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: shadows.raised,
  },
  badge: { marginTop: SPACING.sm },
}));

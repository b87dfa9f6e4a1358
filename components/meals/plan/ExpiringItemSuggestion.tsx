import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { getArtworkId } from '@/components/ui/getArtworkId';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useToday } from '@/hooks/useTime';
import { calculateDaysLeft, formatDaysLeft } from '@/lib/domain/expiry';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

export function ExpiringItemSuggestion({ entry, date }: { entry: InventoryEntry; date: string }) {
  const styles = useStyles();
  const openForm = useOpenForm();
  const { item, foodType, name, bestBefore } = entry;
  const daysLeft = calculateDaysLeft(bestBefore, useToday());

  return (
    <Touchable
      onPress={() => openForm({ pathname: '/meals/new', params: { date, itemId: item.id } })}
      style={styles.suggestion}
    >
      <Artwork artworkId={getArtworkId(foodType.artwork_id, foodType.category)} size={28} />
      <AppText variant="label" tone="secondary" style={styles.message}>
        {daysLeft === 0 ? `${name} is on its last day` : `${name} has ${formatDaysLeft(daysLeft)}`}
      </AppText>
      <AppText variant="labelStrong" tone="primary">
        Plan it
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  message: { flex: 1 },
}));

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { ChipRow } from '@/components/ui/ChipRow';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_ARTWORK_IDS } from '@/constants/artwork';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { listRecentFoodTypes } from '@/lib/domain/foods/listRecentFoodTypes';
import type { FoodType } from '@/lib/domain/records/foodType';

interface RecentFoodsProps {
  selectedId: string | undefined;
  onSelect: (foodType: FoodType) => void;
}

const TILE_WIDTH = 74;

export function RecentFoods({ selectedId, onSelect }: RecentFoodsProps) {
  const styles = useStyles();
  const { store } = useHouseholdClient();
  const width = TILE_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  // Read once, so that a sync does not reorder the tiles just before a tap.
  const [foodTypes] = useState(() => listRecentFoodTypes(store.getState().data));

  return (
    <ChipRow>
      {foodTypes.map((foodType) => (
        <Touchable
          key={foodType.id}
          aria-label={foodType.name}
          aria-selected={foodType.id === selectedId}
          onPress={() => onSelect(foodType)}
          style={[styles.tile, { width }, foodType.id === selectedId && styles.selected]}
        >
          <Artwork
            artworkId={foodType.artwork_id ?? CATEGORY_ARTWORK_IDS[foodType.category]}
            size={32}
          />
          <AppText variant="small" tone="secondary" align="center" numberOfLines={2}>
            {foodType.name}
          </AppText>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    paddingHorizontal: 1,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));

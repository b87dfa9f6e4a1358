import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { ChipRow } from '@/components/ui/ChipRow';
import { getArtworkId } from '@/components/ui/getArtworkId';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { FoodType } from '@/lib/domain/records/foodType';

interface RecentFoodsProps {
  foodTypes: readonly FoodType[];
  selectedId: string | undefined;
  onSelect: (foodType: FoodType) => void;
}

const TILE_WIDTH = 76;

export function RecentFoods({ foodTypes, selectedId, onSelect }: RecentFoodsProps) {
  const styles = useStyles();
  const width = TILE_WIDTH * Math.max(useWindowDimensions().fontScale, 1);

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
          <Artwork artworkId={getArtworkId(foodType.artwork_id, foodType.category)} size={32} />
          <View style={styles.name}>
            <AppText variant="small" tone="secondary" align="center" numberOfLines={2}>
              {foodType.name}
            </AppText>
          </View>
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
    paddingHorizontal: 3,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  name: { flexGrow: 1, justifyContent: 'center' },
  selected: { borderColor: colors.primary },
}));

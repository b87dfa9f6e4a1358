import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { SPACING } from '@/constants/theme';
import { useHousehold } from '@/hooks/useHousehold';
import type { FoodReference } from '@/lib/mutations/commands';

interface FoodSummaryProps {
  food: Pick<FoodReference, 'id' | 'name' | 'category'>;
  subtitle: string;
}

/** The picture and the name of a form's food, for the top of a card. */
export function FoodSummary({ food, subtitle }: FoodSummaryProps) {
  const artworkId = useHousehold((state) => state.data.foodTypes.get(food.id)?.artwork_id);

  return (
    <View accessible style={styles.summary}>
      <ArtworkTile artworkId={artworkId} category={food.category} size={48} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{food.name}</AppText>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

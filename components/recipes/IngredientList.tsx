import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import type { PlannedFood, Recipe } from '@/lib/domain/recipe';
import { formatIngredientAmount } from '@/lib/domain/recipes/formatIngredientAmount';
import { getStockedFoodKeys } from '@/lib/domain/recipes/recipeFoods';

type IngredientListProps = { recipe: Recipe; servingCount: number; mealFoods: PlannedFood[] };

export function IngredientList({ recipe, servingCount, mealFoods }: IngredientListProps) {
  const { formatNumber } = useFormatter();
  const items = useRecords('items');
  const foodTypes = useRecords('foodTypes');
  const stockedKeys = useMemo(() => getStockedFoodKeys({ items, foodTypes }), [items, foodTypes]);

  function renderStockBadge(foodKey: string | null) {
    if (foodKey === null || !stockedKeys.has(foodKey)) return null;
    return mealFoods.some((food) => food.key === foodKey) ? (
      <Badge label="Planned for this meal" tone="fresh" />
    ) : (
      <Badge label="In the freezer" tone="primary" />
    );
  }

  return (
    <RowGroup>
      {recipe.ingredients.map((ingredient, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={styles.name}>
            <AppText>{ingredient.name}</AppText>
            {renderStockBadge(ingredient.food_type_key)}
          </View>
          <AppText variant="bodyStrong">
            {formatIngredientAmount(ingredient, servingCount / recipe.serving_count, formatNumber)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  name: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});

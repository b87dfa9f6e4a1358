import { StyleSheet, View } from 'react-native';

import { RecipeImage } from '@/components/recipes/RecipeImage';
import { SubstituteNotes } from '@/components/recipes/SubstituteNotes';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { RecipeSuggestion } from '@/lib/domain/recipe';
import { formatDuration, formatMatches } from '@/lib/domain/recipes/recipeText';

interface RecipeCardProps {
  suggestion: RecipeSuggestion;
  plannedFoodCount: number;
  isAttached: boolean;
  onOpen: () => void;
}

export function RecipeCard({ suggestion, plannedFoodCount, isAttached, onOpen }: RecipeCardProps) {
  const { recipe, matches } = suggestion;
  const isCompact = useIsCompactLayout();
  const viewButton = (
    <Button
      label="View recipe"
      accessibilityLabel={`View recipe: ${recipe.title}`}
      variant="soft"
      size="small"
      onPress={onOpen}
    />
  );

  return (
    <Card style={styles.card}>
      {/* A larger target for the thumb; screen readers use the button. */}
      <Touchable accessible={false} onPress={onOpen} style={styles.image}>
        <RecipeImage recipe={recipe} />
      </Touchable>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading">
              {recipe.title}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {formatDuration(recipe.duration_minutes)} · serves {recipe.serving_count}
            </AppText>
          </View>
          {!isCompact && viewButton}
        </View>
        <View style={styles.badges}>
          <Badge label={formatMatches(matches, plannedFoodCount)} tone="fresh" />
          {isAttached && <Badge label="Chosen for this meal" tone="primary" />}
        </View>
        <SubstituteNotes matches={matches} />
        {isCompact && viewButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  image: { overflow: 'hidden', borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

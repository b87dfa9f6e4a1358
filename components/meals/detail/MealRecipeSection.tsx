import { router } from 'expo-router';

import { useMealActions } from '@/components/meals/hooks/useMealActions';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function MealRecipeSection({ mealPlan }: { mealPlan: MealPlan }) {
  const { setRecipe } = useMealActions();
  const { id, recipe_id, recipe_title, status, lines } = mealPlan;
  const isPlanned = status === 'planned';
  const hasSuggestions = isPlanned && lines.length > 0;
  if (!recipe_id && !hasSuggestions) return null;

  return (
    <Section title="Recipe">
      <RowGroup>
        {recipe_id && (
          <ListRow
            leading={<ArtworkTile artworkId="open-book" category="meals" />}
            title={recipe_title ?? 'Recipe'}
            subtitle="Open the recipe"
            onPress={() =>
              router.navigate({ pathname: '/recipes/[id]', params: { id: recipe_id, mealId: id } })
            }
            action={
              isPlanned && (
                <IconButton
                  icon="close"
                  label="Remove recipe"
                  variant="plain"
                  size="small"
                  tone="secondary"
                  onPress={() => setRecipe(mealPlan, null)}
                />
              )
            }
          />
        )}
        {hasSuggestions && (
          <ListRow
            leading={<ArtworkTile artworkId="cooking" category="herbs" />}
            title="Recipe ideas"
            subtitle={recipe_id ? 'Choose another dish' : 'Dishes that use this meal’s food'}
            onPress={() => router.navigate(`/meals/${id}/recipes`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

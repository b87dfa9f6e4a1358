import { router } from 'expo-router';
import { useState } from 'react';

import { useMealActions } from '@/components/meals/hooks/useMealActions';
import { useMealFoods } from '@/components/recipes/hooks/useMealFoods';
import { useRecipeQuery } from '@/components/recipes/hooks/useRecipeQuery';
import { IngredientList } from '@/components/recipes/IngredientList';
import { RecipeHeroScreen } from '@/components/recipes/RecipeHeroScreen';
import { ServingsControl } from '@/components/recipes/ServingsControl';
import { StepList } from '@/components/recipes/StepList';
import { SubstituteNotes } from '@/components/recipes/SubstituteNotes';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import type { PlannedFood, Recipe } from '@/lib/domain/recipe';
import { formatDuration } from '@/lib/domain/recipes/recipeText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function RecipeView({ recipe, mealPlan }: { recipe: Recipe; mealPlan: MealPlan | null }) {
  const { formatCount } = useFormatter();
  const { setRecipe } = useMealActions();
  const mealFoods = useMealFoods(mealPlan);
  const [servingCount, setServingCount] = useState(recipe.serving_count);
  const plannedMeal = mealPlan?.status === 'planned' ? mealPlan : null;
  const isAttached = mealPlan?.recipe_id === recipe.id;

  async function attachRecipe(meal: MealPlan) {
    if (await setRecipe(meal, recipe)) router.dismissTo(`/meals/${meal.id}`);
  }

  function startCooking() {
    router.navigate({
      pathname: '/recipes/[id]/cook',
      params: { id: recipe.id, servings: servingCount, ...(mealPlan && { mealId: mealPlan.id }) },
    });
  }

  const footer = (
    <BottomActionBar>
      {plannedMeal && isAttached && (
        <Button label="Remove recipe" variant="soft" onPress={() => setRecipe(plannedMeal, null)} />
      )}
      <Button
        label="Start cooking"
        variant={plannedMeal && !isAttached ? 'soft' : 'primary'}
        onPress={startCooking}
      />
      {plannedMeal && !isAttached && (
        <Button label="Add to meal" onPress={() => attachRecipe(plannedMeal)} />
      )}
    </BottomActionBar>
  );

  return (
    <RecipeHeroScreen recipe={recipe} footer={footer}>
      <ChipRow>
        <Chip icon="time-outline" label={formatDuration(recipe.duration_minutes)} />
        <Chip icon="list-outline" label={formatCount(recipe.steps.length, 'step')} />
      </ChipRow>
      <MealSubstituteNotes recipeId={recipe.id} foods={mealFoods} />
      <Section
        title="Ingredients"
        action={<ServingsControl servingCount={servingCount} onChange={setServingCount} />}
      >
        <IngredientList recipe={recipe} servingCount={servingCount} mealFoods={mealFoods} />
      </Section>
      <Section title="Steps">
        <StepList steps={recipe.steps} />
      </Section>
    </RecipeHeroScreen>
  );
}

/** The recipe is usable without its notes, so they have no loading or error state. */
function MealSubstituteNotes({ recipeId, foods }: { recipeId: string; foods: PlannedFood[] }) {
  const { query } = useRecipeQuery(JSON.stringify(foods), (client) =>
    client.loadSuggestions(foods),
  );
  const suggestions = query.status === 'loaded' ? query.data : [];
  const suggestion = suggestions.find(({ recipe }) => recipe.id === recipeId);
  return <SubstituteNotes matches={suggestion?.matches ?? []} />;
}

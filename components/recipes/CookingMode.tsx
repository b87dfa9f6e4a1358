import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useMealActions } from '@/components/meals/hooks/useMealActions';
import { useMealFoods } from '@/components/recipes/hooks/useMealFoods';
import { IngredientList } from '@/components/recipes/IngredientList';
import { AppText } from '@/components/ui/AppText';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { closeRoute } from '@/components/ui/closeRoute';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Sheet } from '@/components/ui/Sheet';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { Recipe } from '@/lib/domain/recipe';
import { formatStep } from '@/lib/domain/recipes/recipeText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

type CookingModeProps = { recipe: Recipe; servingCount: number; mealPlan: MealPlan | null };

export function CookingMode({ recipe, servingCount, mealPlan }: CookingModeProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { formatCount } = useFormatter();
  const { cookMeal } = useMealActions();
  const mealFoods = useMealFoods(mealPlan);
  const [stepIndex, setStepIndex] = useState(0);
  const [areIngredientsOpen, setAreIngredientsOpen] = useState(false);
  const { steps } = recipe;

  function showStep(index: number) {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(steps[index] ?? '');
  }

  async function finishMeal(meal: MealPlan) {
    if (await cookMeal(meal)) router.dismissTo(`/meals/${meal.id}`);
  }

  function getForwardAction() {
    if (stepIndex < steps.length - 1) {
      return { label: 'Next', onPress: () => showStep(stepIndex + 1) };
    }
    if (mealPlan?.status !== 'planned') return { label: 'Done', onPress: closeRoute };
    return { label: 'Mark cooked', onPress: () => finishMeal(mealPlan) };
  }

  return (
    <ScrollScreen
      header={<StackHeader title={recipe.title} leading="close" />}
      footer={
        <BottomActionBar>
          <Button
            label="Previous"
            variant="soft"
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
          />
          <Button {...getForwardAction()} />
        </BottomActionBar>
      }
    >
      <Card style={styles.card}>
        <AppText role="heading" variant="heading" tone="primary">
          Step {stepIndex + 1} of {steps.length}
        </AppText>
        <ProgressBar label="Recipe progress" progress={(stepIndex + 1) / steps.length} />
        <AppText style={styles.step}>{formatStep(steps[stepIndex] ?? '')}</AppText>
      </Card>
      <Button
        label="Ingredients"
        icon="list-outline"
        variant="soft"
        onPress={() => setAreIngredientsOpen(true)}
      />
      <Sheet
        isOpen={areIngredientsOpen}
        onClose={() => setAreIngredientsOpen(false)}
        title="Ingredients"
        message={`For ${formatCount(servingCount, 'serving')}`}
      >
        <IngredientList recipe={recipe} servingCount={servingCount} mealFoods={mealFoods} />
      </Sheet>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.lg },
  // Legible from the stove, an arm's length from the phone.
  step: { paddingTop: SPACING.md, fontSize: 24, lineHeight: 34 },
});

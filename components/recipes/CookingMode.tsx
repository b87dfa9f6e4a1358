import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type ScrollView, StyleSheet } from 'react-native';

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
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { insertNoBreakSpaces } from '@/lib/domain/insertNoBreakSpaces';
import type { Recipe } from '@/lib/domain/recipe';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

type CookingModeProps = { recipe: Recipe; servingCount: number; mealPlan: MealPlan | null };

export function CookingMode({ recipe, servingCount, mealPlan }: CookingModeProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { formatCount } = useFormatter();
  const { cookMeal } = useMealActions();
  const mealFoods = useMealFoods(mealPlan);
  const [stepIndex, setStepIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const { steps } = recipe;

  // A new step must be in view, also after a scroll to the ingredients.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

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
      scrollViewRef={scrollViewRef}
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
        <AppText style={styles.step}>{insertNoBreakSpaces(steps[stepIndex] ?? '')}</AppText>
      </Card>
      <SectionHeader title="Ingredients" detail={`For ${formatCount(servingCount, 'serving')}`} />
      <IngredientList recipe={recipe} servingCount={servingCount} mealFoods={mealFoods} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 260, padding: SPACING.lg },
  // Legible from the stove, an arm's length from the phone.
  step: { paddingTop: SPACING.md, fontSize: 24, lineHeight: 34 },
});

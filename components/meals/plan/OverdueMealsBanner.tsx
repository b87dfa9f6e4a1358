import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

/** A forgotten meal keeps its food reserved, and its week is no longer in view. */
export function OverdueMealsBanner({ mealPlans }: { mealPlans: MealPlan[] }) {
  const { formatCount } = useFormatter();
  const latestMealPlan = mealPlans.at(-1);
  if (!latestMealPlan) return null;

  return (
    <Banner
      tone="expiring"
      icon="help-circle"
      size="compact"
      message={`${formatCount(mealPlans.length, 'earlier meal')} not marked cooked`}
      action={{ label: 'Review', onPress: () => router.navigate(`/meals/${latestMealPlan.id}`) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.xs },
});

import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMealActions } from '@/components/meals/hooks/useMealActions';
import { useMealArtwork } from '@/components/meals/hooks/useMealArtwork';
import { useMealStage } from '@/components/meals/hooks/useMealStage';
import { MealStageBanner } from '@/components/meals/MealStageBanner';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Badge } from '@/components/ui/Badge';
import type { LabeledAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RADII, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import type { MealStage } from '@/lib/domain/meals/mealStage';
import { formatMealSummary } from '@/lib/domain/meals/mealText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

const TILE_SIZE = 54;

export const MealCard = memo(function MealCard({ mealPlan }: { mealPlan: MealPlan }) {
  const formatter = useFormatter();
  const { stage, stageText } = useMealStage(mealPlan);
  const { cookMeal, setThawing, freezeLeftovers } = useMealActions();
  const artworkProps = useMealArtwork(mealPlan);
  const title = getMealTitle(mealPlan);

  const takeOutAction = { label: 'Taken out', onPress: () => setThawing(mealPlan, true) };
  const cookAction = { label: 'Mark cooked', onPress: () => cookMeal(mealPlan) };
  const actionsByStage: Partial<Record<MealStage, LabeledAction>> = {
    takeOutToday: takeOutAction,
    takeOutNow: takeOutAction,
    thawing: cookAction,
    overdue: cookAction,
    cooked: { label: 'Freeze leftovers', onPress: () => freezeLeftovers(mealPlan) },
  };
  const action = actionsByStage[stage];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          leading={<ArtworkTile {...artworkProps} size={TILE_SIZE} />}
          title={title}
          subtitle={formatMealSummary(mealPlan, formatter)}
          trailing={stage === 'cancelled' && <Badge label={stageText} />}
          hasChevron
          onPress={() => router.navigate(`/meals/${mealPlan.id}`)}
        />
      </View>
      {action && (
        <MealStageBanner
          mealPlan={mealPlan}
          size="compact"
          action={{ ...action, accessibilityLabel: `${action.label}: ${title}` }}
          style={styles.banner}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingVertical: SPACING.xs },
  row: { overflow: 'hidden', borderRadius: RADII.card },
  banner: { marginHorizontal: SPACING.md, marginTop: 2, marginBottom: SPACING.sm },
});

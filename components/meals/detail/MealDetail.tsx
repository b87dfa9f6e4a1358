import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { MealActionBar } from '@/components/meals/detail/MealActionBar';
import { MealLinesSection } from '@/components/meals/detail/MealLinesSection';
import { MealRecipeSection } from '@/components/meals/detail/MealRecipeSection';
import { useMealArtwork } from '@/components/meals/hooks/useMealArtwork';
import { useMealMenu } from '@/components/meals/hooks/useMealMenu';
import { MealStageBanner } from '@/components/meals/MealStageBanner';
import { DetailHero } from '@/components/ui/DetailHero';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import { formatMealTime } from '@/lib/domain/meals/mealText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function MealDetail({ mealPlan }: { mealPlan: MealPlan }) {
  const formatter = useFormatter();
  const today = useToday();
  const refreshControl = useRefreshControl();
  const openForm = useOpenForm();
  const openMenu = useMealMenu(mealPlan);
  const artworkProps = useMealArtwork(mealPlan);

  const actions = (
    <>
      {mealPlan.status === 'planned' && (
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => openForm(`/meals/${mealPlan.id}/edit`)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />
    </>
  );

  return (
    <ScrollScreen
      header={<StackHeader actions={actions} />}
      footer={<MealActionBar mealPlan={mealPlan} />}
      refreshControl={refreshControl}
    >
      <DetailHero
        {...artworkProps}
        title={getMealTitle(mealPlan)}
        subtitle={formatMealTime(mealPlan, today, formatter)}
      />
      <MealStageBanner mealPlan={mealPlan} />
      <MealLinesSection mealPlan={mealPlan} />
      <MealRecipeSection mealPlan={mealPlan} />
    </ScrollScreen>
  );
}

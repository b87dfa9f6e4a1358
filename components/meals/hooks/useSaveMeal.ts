import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useMealActions } from '@/components/meals/hooks/useMealActions';
import { useToast } from '@/components/ui/hooks/useToast';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { useRequestNotificationPermission } from '@/hooks/useRequestNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { getLocalDate } from '@/lib/domain/dates';
import { getMealStage } from '@/lib/domain/meals/mealStage';
import { formatLineLocations, formatMealTime } from '@/lib/domain/meals/mealText';
import type { Command } from '@/lib/mutations/commands';

/** Returns a function that saves the meal, says what happens next, and resolves with success. */
export function useSaveMeal(mealPlanId: string): (command: Command) => Promise<boolean> {
  const { clock } = useServices();
  const householdClient = useHouseholdClient();
  const formatter = useFormatter();
  const runCommands = useRunCommands();
  const showToast = useToast();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { setThawing } = useMealActions();

  function announceSavedMeal() {
    const { data } = householdClient.store.getState();
    const mealPlan = data.mealPlans.get(mealPlanId);
    if (!mealPlan) return;

    const now = clock.getTime();
    if (getMealStage(mealPlan, now) === 'takeOutNow') {
      showToast({
        message: `Take out now · ${formatLineLocations(mealPlan.lines, data)}`,
        action: { label: 'Taken out', onPress: () => void setThawing(mealPlan, true) },
      });
    } else {
      showToast({
        message: `${formatMealTime(mealPlan, getLocalDate(now), formatter)} is planned`,
      });
    }
  }

  return async function saveMeal(command) {
    const isSaved = await runCommands([command]);
    if (isSaved) {
      announceSavedMeal();
      void requestNotificationPermission();
    }
    return isSaved;
  };
}

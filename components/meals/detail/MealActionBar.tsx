import { useMealActions } from '@/components/meals/hooks/useMealActions';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function MealActionBar({ mealPlan }: { mealPlan: MealPlan }) {
  const { cookMeal, setThawing, planAgain, freezeLeftovers } = useMealActions();
  const { status, taken_out_at, lines } = mealPlan;
  const isFrozen = status === 'planned' && taken_out_at === null && lines.length > 0;

  return (
    <BottomActionBar>
      {status === 'planned' && (
        <Button
          label="Mark cooked"
          variant={isFrozen ? 'soft' : 'primary'}
          onPress={() => cookMeal(mealPlan)}
        />
      )}
      {isFrozen && <Button label="Taken out" onPress={() => setThawing(mealPlan, true)} />}
      {status === 'cooked' && (
        <Button label="Freeze leftovers" icon="snow" onPress={() => freezeLeftovers(mealPlan)} />
      )}
      {status === 'cancelled' && <Button label="Plan again" onPress={() => planAgain(mealPlan)} />}
    </BottomActionBar>
  );
}

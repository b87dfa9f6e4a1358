import { useState } from 'react';

import { MealForm } from '@/components/meals/form/MealForm';
import { useFreeQuantities } from '@/components/meals/hooks/useFreeQuantities';
import { useFormatter } from '@/hooks/useFormatter';
import { useInventoryEntry } from '@/hooks/useInventoryEntries';
import { useServices } from '@/hooks/useServices';
import {
  createFormLine,
  createNewMealValues,
  getDefaultMealDate,
} from '@/lib/domain/meals/mealForm';
import { dateSchema } from '@/lib/domain/records/fields';
import { createPlanMealCommand } from '@/lib/mutations/mealCommands';

/** An invalid `date` or an unknown `itemId` is ignored. */
export function NewMealForm({ date, itemId = '' }: { date?: string; itemId?: string }) {
  const { clock, createId } = useServices();
  const formatter = useFormatter();
  const [mealPlanId] = useState(() => createId());
  const entry = useInventoryEntry(itemId);
  const getFreeQuantity = useFreeQuantities(mealPlanId);

  const [initialValues] = useState(() =>
    createNewMealValues(
      dateSchema.safeParse(date).data ?? getDefaultMealDate(clock.getTime()),
      entry ? [createFormLine(entry, getFreeQuantity(itemId) ?? 0, formatter)] : [],
    ),
  );

  return (
    <MealForm
      title="Plan a meal"
      mealPlanId={mealPlanId}
      initialValues={initialValues}
      createCommand={(values) => createPlanMealCommand(mealPlanId, values)}
    />
  );
}

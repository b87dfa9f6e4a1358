import type { Control } from 'react-hook-form';

import type { MealFormOutput, MealFormValues } from '@/lib/domain/meals/mealForm';

export type MealFormControl = Control<MealFormValues, unknown, MealFormOutput>;

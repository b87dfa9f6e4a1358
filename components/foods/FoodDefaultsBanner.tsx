import isEqual from 'fast-deep-equal';

import { formatStorageAndUnit } from '@/components/foods/foodMessages';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { getFoodDefaults } from '@/lib/domain/foods/foodDefaults';
import { createFoodFormValues, type FoodFormValues } from '@/lib/domain/foods/foodFormSchema';
import type { FoodType } from '@/lib/domain/records/foodType';

interface FoodDefaultsBannerProps {
  foodType: FoodType;
  values: FoodFormValues;
  onRestore: (values: FoodFormValues) => void;
}

/** Offers a predefined food's defaults while the form's values differ from them. */
export function FoodDefaultsBanner({ foodType, values, onRestore }: FoodDefaultsBannerProps) {
  const formatter = useFormatter();
  const defaults = getFoodDefaults(foodType);
  const defaultValues = createFoodFormValues({ ...defaults, category: foodType.category });
  if (isEqual(values, defaultValues)) return null;

  return (
    <Banner
      tone="neutral"
      icon="arrow-undo"
      message={`Default: ${defaults.name}, ${formatStorageAndUnit(defaults, formatter)}`}
      action={{ label: 'Use default', onPress: () => onRestore(defaultValues) }}
    />
  );
}

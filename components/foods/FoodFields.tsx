import { Controller, type UseFormReturn } from 'react-hook-form';

import { CategoryRow } from '@/components/foods/CategoryRow';
import { StorageMonthsField } from '@/components/foods/StorageMonthsField';
import { UnitSelector } from '@/components/foods/UnitSelector';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import type { FoodFormValues } from '@/lib/domain/foods/foodFormSchema';
import type { FoodType, FoodTypeFields } from '@/lib/domain/records/foodType';

interface FoodFieldsProps {
  control: UseFormReturn<FoodFormValues, unknown, FoodTypeFields>['control'];
  /** Absent for a food that is being added. */
  foodType?: FoodType;
}

export function FoodFields({ control, foodType }: FoodFieldsProps) {
  const aliases = foodType?.aliases ?? [];

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        hint={aliases.length > 0 ? `Also found as ${aliases.join(', ')}` : undefined}
        autoFocus={!foodType}
        returnKeyType="done"
      />
      {!foodType?.is_predefined && (
        <RowGroup>
          <Controller
            control={control}
            name="category"
            render={({ field }) => <CategoryRow value={field.value} onChange={field.onChange} />}
          />
        </RowGroup>
      )}
      <Card>
        <Controller
          control={control}
          name="storage_months"
          render={({ field, fieldState }) => (
            <StorageMonthsField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <AppText aria-hidden>Default unit</AppText>
        <Controller
          control={control}
          name="default_unit"
          render={({ field }) => (
            <UnitSelector label="Default unit" value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
    </>
  );
}

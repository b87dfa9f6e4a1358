import { useController } from 'react-hook-form';

import { FoodSummary } from '@/components/foods/FoodSummary';
import { useFormattedStock } from '@/components/foods/hooks/useFormattedStock';
import { UnitSelector } from '@/components/foods/UnitSelector';
import { AmountStepper } from '@/components/household/AmountStepper';
import type { StockRuleForm } from '@/components/stock/hooks/useStockRuleForm';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import type { FoodReference } from '@/lib/mutations/commands';

export function MinimumCard({ form, food }: { form: StockRuleForm; food: FoodReference }) {
  const stockText = useFormattedStock(food.id);
  const minimum = useController({ control: form.control, name: 'min_quantity' });
  const unit = useController({ control: form.control, name: 'unit' });

  return (
    <Card>
      <FoodSummary food={food} subtitle={`${stockText ?? 'None'} in stock`} />
      <AppText variant="labelStrong" align="center">
        Always keep at least
      </AppText>
      <AmountStepper
        label="Minimum"
        value={minimum.field.value}
        unit={unit.field.value}
        onChange={minimum.field.onChange}
        error={minimum.fieldState.error?.message}
      />
      <UnitSelector value={unit.field.value} onChange={unit.field.onChange} />
      <FieldError message={unit.fieldState.error?.message} />
      <AppText variant="caption" tone="secondary" align="center">
        Only items in this unit count towards the minimum.
      </AppText>
    </Card>
  );
}

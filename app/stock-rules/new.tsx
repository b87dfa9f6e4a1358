import { useState } from 'react';

import { FoodPicker } from '@/components/foods/FoodPicker';
import { StorageMonthsField } from '@/components/foods/StorageMonthsField';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { useStockRuleForm } from '@/components/stock/hooks/useStockRuleForm';
import { MinimumCard } from '@/components/stock/MinimumCard';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useRecords } from '@/hooks/useHousehold';
import { useRequestNotificationPermission } from '@/hooks/useRequestNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { chooseMinimumUnit } from '@/lib/domain/evaluateStockRules';
import { storageMonthsInputSchema } from '@/lib/domain/foods/foodFormSchema';
import { getDefaultQuantity } from '@/lib/domain/quantity';
import type { StockRuleFields } from '@/lib/domain/records/stockRule';
import type { FoodReference } from '@/lib/mutations/commands';

export default function AddStockRuleScreen() {
  const { createId } = useServices();
  const { formatDecimalInput } = useFormatter();
  const items = useRecords('items');
  const [id] = useState(() => createId());
  const [food, setFood] = useState<FoodReference | null>(null);
  const isNewFood = useHousehold((state) => food !== null && !state.data.foodTypes.has(food.id));
  const [storageMonthsText, setStorageMonthsText] = useState('');
  const storageMonths = storageMonthsInputSchema.safeParse(storageMonthsText);
  const form = useStockRuleForm({ min_quantity: 1, unit: 'pack' });
  const runCommands = useRunCommands();
  const requestNotificationPermission = useRequestNotificationPermission();
  const submitOnce = useSubmitOnce(form.handleSubmit);
  const leaveWithoutAsking = useDiscardGuard(food !== null);

  function selectFood(selectedFood: FoodReference) {
    const unit = chooseMinimumUnit(selectedFood, items.values());
    setFood(selectedFood);
    setStorageMonthsText(String(selectedFood.storage_months));
    form.reset({ unit, min_quantity: formatDecimalInput(getDefaultQuantity(unit)) });
  }

  async function saveRule(fields: StockRuleFields) {
    if (!food || !storageMonths.success) return false;
    const savedFood = { ...food, storage_months: storageMonths.data };
    const isSaved = await runCommands(
      [{ type: 'createStockRule', arguments: { id, food: savedFood, fields } }],
      {
        onRejection: (message) => form.setError('unit', { message }),
      },
    );
    if (!isSaved) return false;
    leaveWithoutAsking();
    await requestNotificationPermission();
    return true;
  }

  return (
    <FormScreen
      header={<StackHeader title="Add minimum" leading="close" />}
      footer={
        <BottomActionBar>
          <Button label="Save" isDisabled={!food} onPress={() => submitOnce(saveRule)} />
        </BottomActionBar>
      }
    >
      <FoodPicker value={food} onChange={selectFood} />
      {isNewFood && (
        <Card>
          <StorageMonthsField
            value={storageMonthsText}
            onChange={setStorageMonthsText}
            error={storageMonths.error?.issues[0]?.message}
          />
        </Card>
      )}
      {food ? (
        <MinimumCard form={form} food={food} />
      ) : (
        <EmptyState
          artworkId="basket"
          title="Which food?"
          message="Choose one that you always want in the freezer."
        />
      )}
    </FormScreen>
  );
}

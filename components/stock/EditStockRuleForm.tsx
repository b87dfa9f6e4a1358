import { useState } from 'react';

import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { useStockRuleForm } from '@/components/stock/hooks/useStockRuleForm';
import { MinimumCard } from '@/components/stock/MinimumCard';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import type { StockRule, StockRuleFields } from '@/lib/domain/records/stockRule';
import type { FoodReference } from '@/lib/mutations/commands';

export function EditStockRuleForm({ rule, food }: { rule: StockRule; food: FoodReference }) {
  const [previous] = useState({ min_quantity: rule.min_quantity, unit: rule.unit });
  const form = useStockRuleForm(previous);
  const { isDirty } = form.formState;
  const runCommands = useRunCommands();
  const submitOnce = useSubmitOnce(form.handleSubmit);
  const leaveWithoutAsking = useDiscardGuard(isDirty);

  async function saveRule(next: StockRuleFields) {
    const isSaved =
      !isDirty ||
      (await runCommands(
        [
          {
            type: 'editStockRule',
            arguments: { stock_rule_id: rule.id, edit: { previous, next } },
          },
        ],
        { onRejection: (message) => form.setError('unit', { message }) },
      ));
    if (isSaved) leaveWithoutAsking();
    return isSaved;
  }

  async function deleteRule() {
    const isDeleted = await runCommands(
      [{ type: 'deleteStockRule', arguments: { stock_rule_id: rule.id } }],
      {
        successMessage: `No longer watching ${food.name}`,
        undoCommands: [{ type: 'createStockRule', arguments: { id: rule.id, food, fields: rule } }],
      },
    );
    if (isDeleted) leaveWithoutAsking();
  }

  return (
    <FormScreen
      header={<StackHeader title="Edit minimum" leading="close" />}
      footer={
        <BottomActionBar>
          <Button variant="destructive" label="Delete" onPress={deleteRule} />
          <Button label="Save" onPress={() => submitOnce(saveRule)} />
        </BottomActionBar>
      }
    >
      <MinimumCard form={form} food={food} />
    </FormScreen>
  );
}

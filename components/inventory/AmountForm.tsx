import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FoodSummary } from '@/components/foods/FoodSummary';
import { AmountStepper } from '@/components/household/AmountStepper';
import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { formatAmountShortcut } from '@/components/inventory/amountLabels';
import { AppText } from '@/components/ui/AppText';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { getUnitLabel } from '@/lib/domain/createFormatter';
import { createAmountInputSchema, listAmountShortcuts } from '@/lib/domain/inventory/amounts';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { parseDecimal } from '@/lib/domain/parseDecimal';
import { subtractQuantities } from '@/lib/domain/quantity';

interface AmountFormProps {
  entry: InventoryEntry;
  /** The title, and the label of the button that saves. */
  actionLabel: string;
  /** Resolves with whether the change was saved. */
  onSave: (quantity: number) => Promise<boolean>;
  children?: ReactNode;
}

/** A modal route that asks for all or part of an item. */
export function AmountForm({ entry, actionLabel, onSave, children }: AmountFormProps) {
  const { item, foodType, name } = entry;
  const formatter = useFormatter();
  const { formatDecimalInput, formatQuantity } = formatter;
  const stockText = formatQuantity(item.quantity, item.unit);
  const shortcuts = listAmountShortcuts(item);
  const smallestQuantity = Math.min(...shortcuts.map((shortcut) => shortcut.quantity));

  const amountSchema = createAmountInputSchema(item.quantity, `You only have ${stockText}.`);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ amount: amountSchema })),
    defaultValues: { amount: formatDecimalInput(smallestQuantity) },
  });
  const { field, fieldState } = useController({ control, name: 'amount' });
  const submitOnce = useSubmitOnce(handleSubmit);
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);

  const quantity = parseDecimal(field.value) ?? 0;
  const remainingQuantity = subtractQuantities(item.quantity, quantity);
  const remainingText =
    remainingQuantity >= 0 ? ` · ${formatQuantity(remainingQuantity, item.unit)} will stay` : '';

  async function saveAmount({ amount }: { amount: number }) {
    const isSaved = await onSave(amount);
    if (isSaved) leaveWithoutAsking();
    return isSaved;
  }

  return (
    <FormScreen
      header={<StackHeader title={actionLabel} leading="close" />}
      footer={
        <BottomActionBar>
          <Button label={actionLabel} onPress={() => submitOnce(saveAmount)} />
        </BottomActionBar>
      }
    >
      <Card>
        <FoodSummary food={{ ...foodType, name }} subtitle={`${stockText} now${remainingText}`} />
        <View>
          <AppText variant="label" tone="secondary" align="center">
            {`Amount in ${getUnitLabel(item.unit, 0)}`}
          </AppText>
          <AmountStepper
            label="Amount"
            value={field.value}
            unit={item.unit}
            maxQuantity={item.quantity}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        </View>
        <View style={styles.shortcuts}>
          {shortcuts.map((shortcut) => (
            <Chip
              key={shortcut.kind}
              label={formatAmountShortcut(shortcut, item.unit, formatter)}
              isSelected={shortcut.quantity === quantity}
              onPress={() => field.onChange(formatDecimalInput(shortcut.quantity))}
            />
          ))}
        </View>
      </Card>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});

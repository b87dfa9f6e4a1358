import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AmountStepper } from '@/components/household/AmountStepper';
import { FoodTile } from '@/components/household/FoodTile';
import type { MealFormControl } from '@/components/meals/form/MealFormControl';
import { StepperRow } from '@/components/meals/form/StepperRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useInventoryEntry } from '@/hooks/useInventoryEntries';
import { getUnitLabel } from '@/lib/domain/createFormatter';
import type { MealFormLine } from '@/lib/domain/meals/mealForm';
import { formatFreeQuantity, formatLineLocations } from '@/lib/domain/meals/mealText';
import { parseDecimal } from '@/lib/domain/parseDecimal';

interface MealLineFieldProps {
  control: MealFormControl;
  index: number;
  line: Omit<MealFormLine, 'quantity'>;
  /** Null when the item no longer exists. */
  freeQuantity: number | null;
  onRemove: () => void;
}

export function MealLineField({
  control,
  index,
  line,
  freeQuantity,
  onRemove,
}: MealLineFieldProps) {
  const formatter = useFormatter();
  const entry = useInventoryEntry(line.item_id);
  const location = useHousehold((state) => formatLineLocations([line], state.data));
  const { field, fieldState } = useController({ control, name: `lines.${index}.quantity` });

  const name = entry?.name ?? line.food_name;
  const maxQuantity = freeQuantity ?? 0;
  const quantity = parseDecimal(field.value) ?? 0;

  return (
    <>
      <ListRow
        leading={<FoodTile foodTypeId={entry?.foodType.id ?? line.food_type_id} />}
        title={name}
        subtitle={
          entry
            ? `${formatFreeQuantity(entry.item, maxQuantity, formatter)} · ${location}`
            : 'No longer in the freezer'
        }
        action={
          <IconButton
            icon="close"
            label={`Remove ${name}`}
            variant="plain"
            size="small"
            tone="secondary"
            onPress={onRemove}
          />
        }
      />
      <View style={styles.stepper}>
        <StepperRow
          title="Use"
          unitLabel={getUnitLabel(line.unit, quantity)}
          error={fieldState.error?.message}
        >
          <AmountStepper
            size="small"
            label={`Amount of ${name}`}
            value={field.value}
            unit={line.unit}
            maxQuantity={maxQuantity}
            onChange={field.onChange}
          />
        </StepperRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});

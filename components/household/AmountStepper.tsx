import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { useFormatter } from '@/hooks/useFormatter';
import { parseDecimal } from '@/lib/domain/parseDecimal';
import { stepQuantity } from '@/lib/domain/quantity';
import type { Unit } from '@/lib/domain/records/fields';

interface AmountStepperProps {
  label: string;
  value: string;
  unit: Unit;
  onChange: (text: string) => void;
  /** The + button stops here. */
  maxQuantity?: number;
  size?: 'large' | 'small';
  error?: string;
}

/** A quantity field whose buttons step by what is natural for `unit`. */
export function AmountStepper({
  unit,
  onChange,
  maxQuantity = Infinity,
  ...stepperProps
}: AmountStepperProps) {
  const { formatDecimalInput } = useFormatter();
  const quantity = parseDecimal(stepperProps.value) ?? 0;
  const lowerQuantity = Math.min(stepQuantity(quantity, unit, -1), maxQuantity);
  const higherQuantity = Math.min(stepQuantity(quantity, unit, 1), maxQuantity);

  return (
    <QuantityStepper
      {...stepperProps}
      onChangeText={onChange}
      canDecrement={lowerQuantity < quantity}
      canIncrement={higherQuantity > quantity}
      onDecrement={() => onChange(formatDecimalInput(lowerQuantity))}
      onIncrement={() => onChange(formatDecimalInput(higherQuantity))}
    />
  );
}

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { SPACING } from '@/constants/theme';

type StepperRowProps = ComponentProps<typeof QuantityStepper> & {
  title: string;
  unitLabel: string;
};

export function StepperRow({ title, unitLabel, error, ...stepperProps }: StepperRowProps) {
  return (
    <View>
      <View style={styles.row}>
        <AppText style={styles.title}>{title}</AppText>
        <QuantityStepper size="small" {...stepperProps} />
        <AppText variant="label" tone="secondary" style={styles.unit}>
          {unitLabel}
        </AppText>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  title: { flexGrow: 1 },
  // Aligns the steppers of all rows, whatever their units.
  unit: { minWidth: 54 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/constants/theme';

type StepperRowProps = {
  title: string;
  unitLabel: string;
  error?: string;
  children: ReactNode;
};

export function StepperRow({ title, unitLabel, error, children }: StepperRowProps) {
  return (
    <View>
      <View style={styles.row}>
        <AppText style={styles.title}>{title}</AppText>
        {children}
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

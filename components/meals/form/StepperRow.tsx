import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { SPACING } from '@/constants/theme';

type StepperRowProps = {
  title: string;
  unitLabel: string;
  error?: string;
  children: ReactNode;
};

export function StepperRow({ title, unitLabel, error, children }: StepperRowProps) {
  const isCompact = useIsCompactLayout();

  return (
    <View>
      <View style={styles.row}>
        <AppText style={styles.title}>{title}</AppText>
        <View style={styles.control}>
          {children}
          <AppText variant="label" tone="secondary" style={!isCompact && styles.unit}>
            {unitLabel}
          </AppText>
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  title: { flexGrow: 1 },
  control: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  // Aligns the steppers of all rows, whatever their units.
  unit: { minWidth: 54 },
});

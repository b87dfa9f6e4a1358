import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { LIMITS } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { parseDecimal } from '@/lib/domain/parseDecimal';

interface StorageMonthsFieldProps {
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

const LABEL = 'Months it keeps';

export function StorageMonthsField({ value, onChange, error }: StorageMonthsFieldProps) {
  const monthCount = Math.round(parseDecimal(value) ?? 0);

  function stepMonths(direction: 1 | -1) {
    onChange(String(Math.min(monthCount + direction, LIMITS.storageMonths)));
  }

  return (
    <View>
      <View style={styles.row}>
        <AppText aria-hidden style={styles.label}>
          {LABEL}
        </AppText>
        <QuantityStepper
          label={LABEL}
          size="small"
          keyboardType="number-pad"
          value={value}
          onChangeText={onChange}
          canDecrement={monthCount > 1}
          canIncrement={monthCount < LIMITS.storageMonths}
          onDecrement={() => stepMonths(-1)}
          onIncrement={() => stepMonths(1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});

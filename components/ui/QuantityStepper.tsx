import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BaseInput } from '@/components/ui/BaseInput';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALES, SPACING, TITLE_FONT_FAMILY, TYPOGRAPHY } from '@/constants/theme';

type QuantityStepperProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
  keyboardType?: 'decimal-pad' | 'number-pad';
  size?: 'large' | 'small';
  error?: string;
};

const DIGIT_WIDTH_EM = 0.6;

export function QuantityStepper({
  label,
  value,
  onChangeText,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  keyboardType = 'decimal-pad',
  size = 'large',
  error,
}: QuantityStepperProps) {
  const { fontSize } = TYPOGRAPHY[size === 'large' ? 'largeTitle' : 'heading'];
  const { fontScale } = useWindowDimensions();
  const digitWidth = fontSize * Math.min(fontScale, MAX_FONT_SCALES.title) * DIGIT_WIDTH_EM;
  const width = Math.max(value.length + 1, 4) * digitWidth;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          variant="soft"
          size={size}
          isDisabled={!canDecrement}
          onPress={onDecrement}
        />
        <View style={[styles.field, { width }]}>
          <BaseInput
            aria-label={label}
            value={value}
            onChangeText={onChangeText}
            keyboardType={keyboardType}
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}
            style={[styles.input, { fontSize }]}
          />
        </View>
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          variant="soft"
          size={size}
          isDisabled={!canIncrement}
          onPress={onIncrement}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: SPACING.xs },
  field: { flexDirection: 'row', flexShrink: 1 },
  input: { fontFamily: TITLE_FONT_FAMILY, textAlign: 'center' },
});

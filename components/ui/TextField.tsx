import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BaseInput, type BaseInputProps } from '@/components/ui/BaseInput';
import { FieldError } from '@/components/ui/FieldError';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export type TextFieldProps = Omit<BaseInputProps, 'style'> & {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  suffix?: string;
  hint?: string;
  error?: string;
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  hint,
  error,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="labelStrong" style={styles.caption}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isPassword && styles.frameWithButton,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="secondary" />}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
          {...inputProps}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            tone="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="secondary" style={styles.caption}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  frameWithButton: { paddingRight: 2 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.expired.text },
  input: { minHeight: SIZES.control - 2 },
  multilineInput: { minHeight: 96, maxHeight: 220, paddingVertical: 14, textAlignVertical: 'top' },
}));

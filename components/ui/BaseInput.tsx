import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES, SIZES, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed `TextInput` without a frame. Its parent shows the focus. */
export function BaseInput({ style, ...props }: BaseInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALES.text}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));

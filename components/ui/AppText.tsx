import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALES, TYPOGRAPHY, type Theme, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextTone = Tone | 'default' | 'secondary' | 'onPrimary';

type AppTextProps = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: TextTone;
  align?: 'center' | 'right';
};

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'secondary') return colors.textSecondary;
  if (tone === 'onPrimary') return colors.onPrimary;
  return tones[tone].text;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...props
}: AppTextProps) {
  const color = getTextColor(useTheme(), tone);
  const isTitle = 'fontFamily' in TYPOGRAPHY[variant];

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.text}
      style={[variantStyles[variant], { color }, align && alignStyles[align], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALES, TONES, TYPOGRAPHY, type Theme } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const TEXT_TONES = [...TONES, 'default', 'secondary', 'onPrimary'] as const;
export type TextTone = (typeof TEXT_TONES)[number];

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
  const toneStyles = useToneStyles();
  const isTitle = 'fontFamily' in TYPOGRAPHY[variant];

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.text}
      style={[variantStyles[variant], toneStyles[tone], align && alignStyles[align], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useToneStyles = createThemedStyles((theme) =>
  Object.fromEntries(TEXT_TONES.map((tone) => [tone, { color: getTextColor(theme, tone) }])),
);

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

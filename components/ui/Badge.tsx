import { memo } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type BadgeProps = { label: string; tone?: Tone; style?: StyleProp<TextStyle> };

export const Badge = memo(function Badge({ label, tone = 'neutral', style }: BadgeProps) {
  const fillStyles = useFillStyles();

  return (
    <AppText variant="smallStrong" tone={tone} style={[styles.badge, fillStyles[tone], style]}>
      {label}
    </AppText>
  );
});

const useFillStyles = createThemedStyles(({ tones }) =>
  Object.fromEntries(TONES.map((tone) => [tone, { backgroundColor: tones[tone].fill }])),
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.field,
  },
});

import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type BadgeProps = { label: string; tone?: Tone; style?: StyleProp<ViewStyle> };

export const Badge = memo(function Badge({ label, tone = 'neutral', style }: BadgeProps) {
  const { tones } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
      <AppText variant="smallStrong" tone={tone}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.field,
  },
});

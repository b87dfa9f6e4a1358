import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

type ChipProps = {
  label: string;
  isSelected?: boolean;
  dotTone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected = false,
  dotTone,
  icon,
  leading,
  onPress,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = isSelected ? colors.inverseText : colors.text;

  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {dotTone && <View style={[styles.dot, { backgroundColor: tones[dotTone].indicator }]} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      {leading}
      <AppText variant="labelStrong" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );

  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, maxWidth: 280, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 13,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  label: { flexShrink: 1 },
}));

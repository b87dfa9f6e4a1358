import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

type PillProps = {
  label: string;
  isSelected?: boolean;
  dotTone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
};

type ChipProps = PillProps & {
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function Chip({ onPress, accessibilityLabel, ...pillProps }: ChipProps) {
  const styles = useStyles();
  const pill = <Pill {...pillProps} />;

  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? pillProps.label}
      aria-selected={pillProps.isSelected ?? false}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const Pill = memo(function Pill({ label, isSelected, dotTone, icon, leading }: PillProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = isSelected ? colors.inverseText : colors.text;

  return (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {dotTone && <View style={[styles.dot, { backgroundColor: tones[dotTone].indicator }]} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      {leading}
      <AppText variant="labelStrong" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
});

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

import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1; other values are clamped. */
  progress: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ label, progress, tone = 'primary', style }: ProgressBarProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor: tones[tone].indicator }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 7, borderRadius: RADII.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADII.full },
}));

import { useEffect, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.6;

/** Pulses the `SkeletonBlock`s inside it. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height }: Pick<ViewStyle, 'width' | 'height'>) {
  const { tones } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: SPACING.md, backgroundColor: tones.neutral.fill }}
    />
  );
}

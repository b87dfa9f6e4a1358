import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The colored mark on the leading edge of a row. */
export const StatusStripe = memo(function StatusStripe({ tone }: { tone: Tone }) {
  const { tones } = useTheme();
  return <View style={[styles.stripe, { backgroundColor: tones[tone].indicator }]} />;
});

const styles = StyleSheet.create({
  stripe: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.md,
    left: 0,
    width: 4,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
});

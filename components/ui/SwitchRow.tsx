import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { MOTION_DURATION_MS, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + TRACK_PADDING * 2,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.switchThumb,
  },
}));

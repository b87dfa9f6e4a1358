import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALES, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `header` sits on the gradient, `inset` inside a card or a sheet. */
  variant?: 'header' | 'inset';
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'header',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const trackWidth = useRef(0);
  const segmentEnds = useRef(new Map<Value, number>());

  const revealSelection = useCallback(() => {
    const overflow =
      (segmentEnds.current.get(value) ?? 0) + NEXT_SEGMENT_VISIBLE_WIDTH - trackWidth.current;
    scrollViewRef.current?.scrollTo({ x: Math.max(overflow, 0), animated: false });
  }, [value]);

  useEffect(revealSelection, [revealSelection]);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[variant]]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onLayout={({ nativeEvent: { layout } }) => {
          trackWidth.current = layout.width;
          revealSelection();
        }}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) => {
                segmentEnds.current.set(option.value, layout.x + layout.width);
                if (isSelected) revealSelection();
              }}
              style={styles.segment}
            >
              <View style={[styles.pill, isSelected && styles.selected]}>
                <AppText
                  variant="labelStrong"
                  tone={isSelected ? 'onPrimary' : 'secondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALES.segment}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const TRACK_PADDING = 3;
const NEXT_SEGMENT_VISIBLE_WIDTH = 32;

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADII.field },
  header: { backgroundColor: colors.surfaceTranslucent },
  inset: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: TRACK_PADDING },
  segment: { flexGrow: 1, paddingVertical: TRACK_PADDING },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.field - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.primary },
}));

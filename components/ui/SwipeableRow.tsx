import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import type { LabeledAction } from '@/components/ui/Button';
import { useSwipeToReveal } from '@/components/ui/hooks/useSwipeToReveal';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALES, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

export type SwipeAction = LabeledAction & { icon: IconName; tone: Tone };

type SwipeableRowProps = {
  /** The id of the record shown. A recycled row closes when it changes. */
  recyclingKey: string;
  actions: readonly SwipeAction[];
  isEnabled?: boolean;
  /** Spread the props last on the row's pressable. They give screen readers the same actions. */
  children: (
    pressableProps: AccessibilityProps & Partial<typeof NO_OP_PRESS_HANDLERS>,
  ) => ReactNode;
};

const ACTION_WIDTH = 80;
/** A swipe starts on the row's pressable, and its release must not count as a press. */
const NO_OP_PRESS_HANDLERS = { onPress: () => {}, onLongPress: () => {} };

/** Must be the only child of its parent view, which the actions fill in height. */
export function SwipeableRow({
  recyclingKey,
  actions,
  isEnabled = true,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const width = actions.length * ACTION_WIDTH;
  const { gesture, contentStyle, isRevealed, closeRow } = useSwipeToReveal({
    width,
    isEnabled,
    resetKey: recyclingKey,
  });

  function renderAction({ label, icon, tone, onPress }: SwipeAction) {
    return (
      <Touchable
        key={label}
        aria-label={label}
        onPress={() => {
          closeRow();
          onPress();
        }}
        style={[styles.action, { backgroundColor: tones[tone].fill }]}
      >
        <Icon name={icon} tone={tone} />
        <AppText
          variant="smallStrong"
          tone={tone}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.tab}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  // The buttons mount only during a swipe, which keeps a scrolling list cheap.
  return (
    <>
      {isRevealed && <View style={[styles.actions, { width }]}>{actions.map(renderAction)}</View>}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>
          {children({
            ...(isEnabled && createAccessibilityProps(actions)),
            ...(isRevealed && NO_OP_PRESS_HANDLERS),
          })}
          {isRevealed && (
            <Pressable accessible={false} onPress={closeRow} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

function createAccessibilityProps(actions: readonly SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

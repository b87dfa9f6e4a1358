import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import type { LabeledAction } from '@/components/ui/Button';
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
  /** Spread the props on the row's pressable, so that screen readers offer the same actions. */
  children: (accessibilityProps: AccessibilityProps) => ReactNode;
};

const ACTION_WIDTH = 80;

export function SwipeableRow({
  recyclingKey,
  actions,
  isEnabled = true,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons mount only during a swipe, which keeps a scrolling list cheap.
  const [isSwiped, setIsSwiped] = useState(false);
  const [renderedKey, setRenderedKey] = useState(recyclingKey);
  if (renderedKey !== recyclingKey) {
    setRenderedKey(recyclingKey);
    setIsSwiped(false);
  }

  // Swipeable rebuilds its gesture whenever one of these callbacks changes.
  const handleSwipeStart = useCallback(() => setIsSwiped(true), []);
  const handleClose = useCallback(() => setIsSwiped(false), []);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (isSwiped) return () => swipeable?.reset();
  }, [isSwiped]);

  function renderActions() {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isSwiped &&
          actions.map(({ label, icon, tone, onPress }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={() => {
                swipeableRef.current?.close();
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
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleClose}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.content}
    >
      {children(isEnabled ? createAccessibilityProps(actions) : {})}
    </Swipeable>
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
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

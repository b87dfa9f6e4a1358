import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/theme';

interface SwipeOptions {
  /** The width that a swipe to the left reveals. */
  width: number;
  isEnabled: boolean;
  /** The row closes at once when this changes, or when `isEnabled` becomes false. */
  resetKey: string;
}

const ACTIVATION_DISTANCE = 10;
/** A release is judged by where its velocity would take the row in this time. */
const PROJECTION_SECONDS = 0.05;

/** Shared by all rows, so that the start of a swipe closes any other open row. */
const revealedRowClosers = new Set<() => void>();

/** Gesture Handler's Swipeable is not used, because its six animated views double a row's cost. */
export function useSwipeToReveal({ width, isEnabled, resetKey }: SwipeOptions) {
  const offset = useSharedValue(0);
  // True from the start of a swipe until the row has closed again.
  const [isRevealed, setIsRevealed] = useState(false);
  const [renderedKey, setRenderedKey] = useState(resetKey);
  if (renderedKey !== resetKey) {
    setRenderedKey(resetKey);
    setIsRevealed(false);
  }
  if (isRevealed && !isEnabled) setIsRevealed(false);

  const animateToOffset = useCallback(
    (targetOffset: number) => {
      'worklet';
      offset.set(
        withTiming(targetOffset, { duration: MOTION_DURATION_MS }, (isFinished) => {
          if (isFinished && targetOffset === 0) scheduleOnRN(setIsRevealed, false);
        }),
      );
    },
    [offset],
  );

  const closeRow = useCallback(() => animateToOffset(0), [animateToOffset]);

  useEffect(() => {
    if (!isRevealed) return;
    revealedRowClosers.forEach((closeOtherRow) => closeOtherRow());
    revealedRowClosers.add(closeRow);
    return () => {
      revealedRowClosers.delete(closeRow);
      offset.set(0);
    };
  }, [isRevealed, closeRow, offset]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe-to-reveal')
        .enabled(isEnabled)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsRevealed, true))
        .onChange(({ changeX }) => {
          offset.set(Math.min(0, Math.max(-width, offset.get() + changeX)));
        })
        .onEnd(({ velocityX }) => {
          const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
          animateToOffset(projectedOffset < -width / 2 ? -width : 0);
        }),
    [isEnabled, width, offset, animateToOffset],
  );

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { gesture, contentStyle, isRevealed, closeRow };
}

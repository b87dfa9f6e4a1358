import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import type { ScreenProps } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';

/** The gutters, gaps and bottom padding shared by `ScrollScreen` and `FormScreen`. */
export function useScrollContentStyle({ footer, floatingButton }: ScreenProps): ViewStyle {
  const insets = useSafeAreaInsets();
  const clearance = floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg;

  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: clearance + (footer ? 0 : insets.bottom),
  };
}

import { useIsFocused } from 'expo-router';
import { useContext } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { ActiveToastContext, type ActiveToast } from '@/components/ui/ToastProvider';
import { Touchable } from '@/components/ui/Touchable';
import { MOTION_DURATION_MS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** Every `Screen` has a host; the focused one shows the toast. */
export function ToastHost() {
  const toast = useContext(ActiveToastContext);
  return toast && <Toast {...toast} />;
}

function Toast({ message, action, dismiss }: ActiveToast) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <Animated.View entering={ENTRY_ANIMATION} style={styles.toast}>
      <AppText role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const ENTRY_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    color: colors.inverseText,
  },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.gutter,
  },
  actionLabel: { color: colors.inversePrimary },
}));

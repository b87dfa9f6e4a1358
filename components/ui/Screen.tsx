import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { ToastHost } from '@/components/ui/ToastHost';
import { SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

export type ScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Lifts the footer and the toast with the keyboard. */
  isFooterSticky?: boolean;
  children?: ReactNode;
};

export function Screen({
  header,
  footer,
  floatingButton,
  isFooterSticky = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const stickyProps = { enabled: isFooterSticky, offset: { opened: insets.bottom } };

  // The top inset is 0 inside an iOS modal.
  const paddingTop = Math.max(insets.top + SPACING.xs, SPACING.gutter);
  const overlayBottom = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[styles.screen, { paddingTop, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <BackgroundGradient />
      <View style={styles.banner}>{banner}</View>
      {header}
      <View style={styles.body}>
        {children}
        <KeyboardStickyView {...stickyProps} style={[styles.overlay, { bottom: overlayBottom }]}>
          {floatingButton}
          <ToastHost />
        </KeyboardStickyView>
      </View>
      {footer && <KeyboardStickyView {...stickyProps}>{footer}</KeyboardStickyView>}
    </View>
  );
}

const BackgroundGradient = memo(function BackgroundGradient() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.gradientTop, colors.background]} style={styles.gradient} />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: SIZES.gradientHeight },
  banner: { paddingHorizontal: SPACING.gutter },
  body: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    paddingBottom: 14,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
}));

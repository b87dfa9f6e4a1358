import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useContext, useEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { CoverRouteContext, SHEET_HOST_NAME } from '@/components/ui/RouteLayout';
import { MOTION_DURATION_MS, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type SheetProps = {
  isOpen: boolean;
  /** Called on a drag down, the backdrop, the close button and Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Rendered in a portal: contexts provided inside the route do not reach it. */
  children?: ReactNode;
};

export function Sheet({ isOpen, ...props }: SheetProps) {
  if (!isOpen) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <OpenSheet {...props} />
    </Portal>
  );
}

function OpenSheet({ onClose, title, message, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverRoute = useContext(CoverRouteContext);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => coverRoute?.(), [coverRoute]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ENTRY_ANIMATION}
        enablePanDownToClose
        topInset={insets.top + SPACING.lg}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
          >
            <View>
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label="Close"
                  variant="soft"
                  size="small"
                  onPress={onClose}
                />
              </View>
              {message ? (
                <AppText tone="secondary" style={styles.message}>
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const ENTRY_ANIMATION = { duration: MOTION_DURATION_MS * 1.5 };
const EXIT_ANIMATION = FadeOut.duration(MOTION_DURATION_MS);

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xs, paddingVertical: SPACING.sm },
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));

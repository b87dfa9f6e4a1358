import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LabeledAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type BannerProps = {
  /** A string, or text with nested `AppText`. */
  message: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction & { accessibilityLabel?: string };
  size?: 'regular' | 'compact';
  isBold?: boolean;
  /** Fills it like a card, since the primary tone's fill vanishes into the gradient. */
  isOnGradient?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** From this text size on, an action beside the message would leave it one word on each line. */
const STACKING_FONT_SCALE = 1.5;

export function Banner({
  message,
  tone = 'primary',
  icon,
  action,
  size = 'regular',
  isBold = false,
  isOnGradient = false,
  style,
}: BannerProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = isOnGradient ? colors.surface : tones[tone].fill;
  const isStacked = useWindowDimensions().fontScale >= STACKING_FONT_SCALE && size === 'regular';
  const variants = TEXT_VARIANTS[size];

  return (
    <View
      style={[styles.banner, styles[size], isStacked && styles.stacked, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={size === 'compact' ? 16 : 20} tone={tone} />}
      <AppText variant={isBold ? variants.bold : variants.plain} tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={isStacked ? styles.stackedAction : styles.action}
        >
          <AppText variant={variants.bold} tone={tone} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TEXT_VARIANTS = {
  regular: { plain: 'label', bold: 'labelStrong' },
  compact: { plain: 'caption', bold: 'captionStrong' },
} as const;

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  regular: { minHeight: 46, paddingHorizontal: 14, borderRadius: RADII.button },
  compact: { paddingHorizontal: SPACING.md, borderRadius: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.sm },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%' },
  action: { maxWidth: '40%', justifyContent: 'center' },
});

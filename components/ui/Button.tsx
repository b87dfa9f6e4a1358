import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, getTextColor, type TextTone } from '@/components/ui/AppText';
import { usePendingPress } from '@/components/ui/hooks/usePendingPress';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

export type LabeledAction = { label: string; onPress: () => unknown };

type ButtonVariant = 'primary' | 'soft' | 'destructive' | 'text';

type ButtonProps = LabeledAction & {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onPrimary',
  soft: 'primary',
  destructive: 'expired',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isLoading || isPending;
  const tone = LABEL_TONES[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isLoading ? undefined : handlePress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} tone={tone} />}
        <AppText
          variant={size === 'small' ? 'labelStrong' : 'bodyStrong'}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator color={getTextColor(theme, tone)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    justifyContent: 'center',
    borderRadius: RADII.button,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: SIZES.control },
  small: { borderRadius: RADII.field },
  primary: { backgroundColor: colors.primary },
  soft: { backgroundColor: colors.primarySoft },
  destructive: { backgroundColor: tones.expired.fill },
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));

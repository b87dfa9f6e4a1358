import { memo } from 'react';
import { View } from 'react-native';

import type { TextTone } from '@/components/ui/AppText';
import type { LabeledAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type IconCircleProps = {
  icon: IconName;
  /** `header` sits on the gradient, `soft` on a card or the background; `plain` has no circle. */
  variant?: 'header' | 'soft' | 'plain';
  size?: keyof typeof DIMENSIONS;
  tone?: TextTone;
};

type IconButtonProps = LabeledAction & IconCircleProps & { isDisabled?: boolean };

const DIMENSIONS = {
  small: { diameter: 32, iconSize: 18 },
  regular: { diameter: 44, iconSize: 22 },
  large: { diameter: 48, iconSize: 24 },
};

export function IconButton({ label, onPress, isDisabled, ...circleProps }: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <IconCircle {...circleProps} />
    </Touchable>
  );
}

const IconCircle = memo(function IconCircle({
  icon,
  variant = 'header',
  size = 'regular',
  tone,
}: IconCircleProps) {
  const styles = useStyles();
  const { diameter, iconSize } = DIMENSIONS[size];

  return (
    <View style={[styles.circle, styles[variant], { width: diameter, height: diameter }]}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  header: { backgroundColor: colors.surfaceTranslucent },
  soft: { backgroundColor: colors.primarySoft },
  plain: { backgroundColor: colors.transparent },
}));

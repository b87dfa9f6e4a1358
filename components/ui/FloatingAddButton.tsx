import { memo } from 'react';

import type { LabeledAction } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

const DIAMETER = 58;

/** Bottom padding that lets a list's last row scroll clear of the button, also above a toast. */
export const FLOATING_BUTTON_CLEARANCE = 144;

export const FloatingAddButton = memo(function FloatingAddButton({
  label,
  onPress,
}: LabeledAction) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon name="add" size={30} color={colors.onAccent} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
  pressed: { backgroundColor: colors.accentStrong },
}));

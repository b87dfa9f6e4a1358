import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** The drawing of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} tone="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.switchTrack,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

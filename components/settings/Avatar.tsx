import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export function Avatar({ displayName, size = 40 }: { displayName: string; size?: number }) {
  const styles = useStyles();
  const [initial = ''] = displayName;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="heading" tone="primary" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primarySoft,
  },
}));

import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePreference } from '@/hooks/usePreference';

/** Saving a meal shows the permission prompt, which misses a member who only follows the plan. */
export function ReminderPermissionBanner() {
  const { status, requestPermission } = useNotificationPermission();
  const isReminderEnabled = usePreference('isTakeOutReminderEnabled');
  if (status !== 'undetermined' || !isReminderEnabled) return null;

  return (
    <Banner
      icon="notifications-outline"
      size="compact"
      isOnGradient
      message="Get a reminder to thaw"
      action={{
        label: 'Allow',
        accessibilityLabel: 'Allow notifications',
        onPress: requestPermission,
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.xs },
});

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';

export function FieldError({ message }: { message?: string }) {
  // iOS has no live regions, so the message is announced explicitly on both platforms.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} tone="expired" />
      <AppText role="alert" variant="caption" tone="expired" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  message: { flexShrink: 1 },
});

import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { lightTheme } from '@/constants/theme';
import { BillingPanel, type BillingPanelProps } from '@/dev/billing/BillingPanel';

/** A handle in the screen's left gutter that opens the billing panel. */
export function BillingOverlay(panelProps: BillingPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <BillingPanel {...panelProps} onClose={() => setIsOpen(false)} />;

  return (
    <Pressable
      role="button"
      aria-label="Sandbox billing"
      onPress={() => setIsOpen(true)}
      style={styles.handle}
    >
      <Icon name="card" size={11} tone="onPrimary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '50%',
    left: 0,
    width: 15,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    opacity: 0.45,
    backgroundColor: lightTheme.colors.textSecondary,
  },
});

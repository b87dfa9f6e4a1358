import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';

/** A `SectionHeader` with its content, spaced for a `ScrollScreen` or a `FormScreen`. */
export function Section({
  children,
  ...headerProps
}: ComponentProps<typeof SectionHeader> & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});

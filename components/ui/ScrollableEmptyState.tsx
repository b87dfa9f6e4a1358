import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

/** For a `Screen` without a scroll view, where large text can exceed the height. */
export function ScrollableEmptyState(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

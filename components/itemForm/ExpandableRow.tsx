import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';

interface ExpandableRowProps {
  icon: IconName;
  title: string;
  value: string;
  /** Keeps the row expanded, so that the error is visible. */
  hasError: boolean;
  children: ReactNode;
}

/** A row that opens its text field in place, since a sheet cannot hold one. */
export function ExpandableRow({ hasError, children, ...rowProps }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-forward'} size={18} tone="secondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: 14 },
});

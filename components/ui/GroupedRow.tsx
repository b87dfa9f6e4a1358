import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type GroupedRowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, for virtualized rows that cannot share a parent. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst ? styles.first : styles.divider, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Every row has the border, since FlashList overlooks a 1 pt change in a recycled row.
  row: { overflow: 'hidden', borderTopWidth: 1, backgroundColor: colors.surface },
  divider: { borderTopColor: colors.border },
  first: {
    borderTopColor: colors.surface,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));

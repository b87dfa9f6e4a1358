import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { insertNoBreakSpaces } from '@/lib/domain/insertNoBreakSpaces';

export function StepList({ steps }: { steps: string[] }) {
  const styles = useStyles();

  return (
    <RowGroup>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={styles.number}>
            <AppText variant="labelStrong" tone="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.step}>{insertNoBreakSpaces(step)}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.gutter },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primarySoft,
  },
  step: { flex: 1, paddingTop: 3 },
}));

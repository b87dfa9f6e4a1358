import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALES } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { MAX_SERVING_COUNT } from '@/lib/domain/recipes/servings';

type ServingsControlProps = { servingCount: number; onChange: (servingCount: number) => void };

export function ServingsControl({ servingCount, onChange }: ServingsControlProps) {
  const { formatCount } = useFormatter();

  return (
    <View style={styles.control}>
      <IconButton
        icon="remove"
        label="Fewer servings"
        variant="soft"
        size="small"
        isDisabled={servingCount <= 1}
        onPress={() => onChange(servingCount - 1)}
      />
      <AppText
        variant="labelStrong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_FONT_SCALES.tab}
        style={styles.count}
      >
        {formatCount(servingCount, 'serving')}
      </AppText>
      <IconButton
        icon="add"
        label="More servings"
        variant="soft"
        size="small"
        isDisabled={servingCount >= MAX_SERVING_COUNT}
        onPress={() => onChange(servingCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
  // Keeps the buttons still while the number changes.
  count: { minWidth: 78 },
});

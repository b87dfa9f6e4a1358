import { StyleSheet, Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useTheme } from '@/hooks/useTheme';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the control; the platform switch only shows its state. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.switchTrack, true: colors.primary }}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

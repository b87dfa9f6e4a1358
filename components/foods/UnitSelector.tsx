import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { isCountableUnit } from '@/lib/domain/quantity';
import { type Unit, UNITS } from '@/lib/domain/records/fields';

interface UnitSelectorProps {
  value: Unit;
  onChange: (unit: Unit) => void;
  label?: string;
}

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));
const COUNT_OPTIONS = UNIT_OPTIONS.filter(({ value }) => isCountableUnit(value));
const MEASURE_OPTIONS = UNIT_OPTIONS.filter(({ value }) => !isCountableUnit(value));

/** Belongs inside a card. Where six units do not fit on one row, it takes two. */
export function UnitSelector({ label = 'Unit', ...props }: UnitSelectorProps) {
  const optionRows = useIsCompactLayout() ? [COUNT_OPTIONS, MEASURE_OPTIONS] : [UNIT_OPTIONS];

  return (
    <View style={styles.rows}>
      {optionRows.map((options, index) => (
        <SegmentedControl {...props} key={index} label={label} variant="inset" options={options} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.xs } });

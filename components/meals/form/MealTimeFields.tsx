import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { MealFormControl } from '@/components/meals/form/MealFormControl';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import { addDays } from '@/lib/domain/dates';
import { MEAL_SLOT_LABELS } from '@/lib/domain/getMealTitle';
import { formatDay } from '@/lib/domain/meals/mealText';
import { MEAL_SLOTS } from '@/lib/domain/records/mealPlan';

const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: MEAL_SLOT_LABELS[slot] }));
const QUICK_DAY_OFFSETS = [0, 1, 2];

export function MealTimeFields({ control }: { control: MealFormControl }) {
  const formatter = useFormatter();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: slotField } = useController({ control, name: 'slot' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const quickChoices = QUICK_DAY_OFFSETS.map((dayOffset) => {
    const date = addDays(today, dayOffset);
    return { date, label: formatter.formatRelativeDate(date, today, 'weekday') };
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Day"
          value={formatDay(dateField.value, today, formatter)}
          onPress={() => setIsCalendarOpen(true)}
        />
        <View style={styles.slots}>
          <SegmentedControl
            label="Meal"
            variant="inset"
            options={SLOT_OPTIONS}
            value={slotField.value}
            onChange={slotField.onChange}
          />
        </View>
      </RowGroup>
      <DatePickerSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title="Which day?"
        value={dateField.value}
        onChange={dateField.onChange}
        firstWeekday={firstWeekday}
        quickChoices={quickChoices}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slots: { padding: SPACING.md },
});

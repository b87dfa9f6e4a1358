import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** All dates are `YYYY-MM-DD` strings in the local calendar. */
type DatePickerSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  value: string;
  /** Called with the chosen date, before `onClose`. */
  onChange: (date: string) => void;
  maxDate?: string;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
  quickChoices?: readonly { label: string; date: string }[];
  /** Shown under the calendar. */
  children?: ReactNode;
};

export function DatePickerSheet({
  isOpen,
  onClose,
  title,
  value,
  onChange,
  maxDate,
  firstWeekday,
  quickChoices,
  children,
}: DatePickerSheetProps) {
  const calendarStyles = useCalendarStyles();
  const isCompact = useIsCompactLayout();

  function selectDate(date: string) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {quickChoices && (
        <View style={styles.choices}>
          {quickChoices.map(({ label, date }) => (
            <Chip
              key={label}
              label={label}
              isSelected={date === value}
              onPress={() => selectDate(date)}
            />
          ))}
        </View>
      )}
      <Card style={isCompact ? styles.compactCard : styles.card}>
        <DateTimePicker
          mode="single"
          date={value}
          maxDate={maxDate}
          firstDayOfWeek={firstWeekday}
          onChange={({ date }) => selectDate(dayjs(date).format('YYYY-MM-DD'))}
          components={CALENDAR_COMPONENTS}
          styles={calendarStyles}
        />
      </Card>
      {children}
    </Sheet>
  );
}

const CALENDAR_COMPONENTS = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  card: { padding: SPACING.xs },
  // Seven days of 44 pt need 308 pt of a 320 pt screen.
  compactCard: { marginHorizontal: -10, paddingHorizontal: 0, paddingVertical: SPACING.xs },
});

const useCalendarStyles = createThemedStyles(({ colors }) => {
  const target = {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const cell = { borderRadius: RADII.field };
  const label = { fontSize: TYPOGRAPHY.body.fontSize, color: colors.text };
  const heading = { ...label, fontWeight: '700' } as const;
  const selected = { backgroundColor: colors.primary };
  const selectedLabel = { ...heading, color: colors.onPrimary };

  return {
    button_prev: target,
    button_next: target,
    month_selector: target,
    year_selector: target,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: { ...TYPOGRAPHY.caption, color: colors.textSecondary },
    day: cell,
    month: cell,
    year: cell,
    day_label: label,
    month_label: label,
    year_label: label,
    today: { backgroundColor: colors.primarySoft },
    today_label: { ...heading, color: colors.primary },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled: { opacity: 0.3 },
  };
});

import { useState } from 'react';

import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useToday } from '@/hooks/useTime';
import { addDays } from '@/lib/domain/dates';
import { DAYS_PER_WEEK, getWeekStart } from '@/lib/domain/meals/weeks';

export function useSelectedWeek() {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  // A null date follows today across midnight. Each selection is a new object, so that selecting
  // the same day again still scrolls to it.
  const [selection, setSelection] = useState<{ date: string | null }>({ date: null });

  const selectedDate = selection.date ?? today;
  const weekStart = getWeekStart(selectedDate, firstWeekday);
  const currentWeekStart = getWeekStart(today, firstWeekday);

  return {
    selection,
    selectedDate,
    weekStart,
    isCurrentWeek: weekStart === currentWeekStart,
    selectDate: (date: string) => setSelection({ date: date === today ? null : date }),
    shiftWeek(weekCount: number) {
      const nextWeekStart = addDays(weekStart, weekCount * DAYS_PER_WEEK);
      setSelection({ date: nextWeekStart === currentWeekStart ? null : nextWeekStart });
    },
  };
}

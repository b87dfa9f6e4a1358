import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { DaySection } from '@/components/meals/plan/DaySection';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { SPACING } from '@/constants/theme';
import type { AgendaDay } from '@/lib/domain/meals/agenda';
import { DAYS_PER_WEEK } from '@/lib/domain/meals/weeks';

type WeekAgendaProps = {
  days: AgendaDay[];
  selectedDate: string;
  /** The list scrolls to `selectedDate` whenever this object is replaced. */
  selection: object;
};

/** Needs a `key` for each week, since it keeps the measured heights of its days. */
export function WeekAgenda({ days, selectedDate, selection }: WeekAgendaProps) {
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [heightsByDate, setHeightsByDate] = useState<Record<string, number>>({});
  const isMeasured = viewportHeight > 0 && days.every(({ date }) => date in heightsByDate);

  function recordHeight(date: string, height: number) {
    setHeightsByDate((heights) => ({ ...heights, [date]: height }));
  }

  function sumHeights(earlierDays: AgendaDay[]): number {
    return earlierDays.reduce((sum, { date }) => sum + (heightsByDate[date] ?? 0), 0);
  }

  // Lets even the week's last day scroll to the top.
  const minHeight = sumHeights(days.slice(0, DAYS_PER_WEEK - 1)) + viewportHeight;

  const scrollToSelectedDate = useEffectEvent(() => {
    const y = sumHeights(days.filter(({ date }) => date < selectedDate));
    scrollViewRef.current?.scrollTo({ y, animated: hasScrolled.current });
    hasScrolled.current = true;
  });

  useEffect(() => {
    if (isMeasured) scrollToSelectedDate();
  }, [isMeasured, selection, selectedDate]);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, { minHeight }]}
    >
      {days.map((day) => (
        <View
          key={day.date}
          onLayout={(event) => recordHeight(day.date, event.nativeEvent.layout.height)}
          style={styles.day}
        >
          <DaySection {...day} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  day: { paddingBottom: SPACING.xs },
});

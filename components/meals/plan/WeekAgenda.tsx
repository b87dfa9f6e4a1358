import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { DaySection } from '@/components/meals/plan/DaySection';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { SPACING } from '@/constants/theme';
import type { AgendaDay } from '@/lib/domain/meals/agenda';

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
  const heightsByDate = useRef(new Map<string, number>());
  const hasScrolled = useRef(false);
  const [isMeasured, setIsMeasured] = useState(false);

  function recordHeight(date: string, height: number) {
    heightsByDate.current.set(date, height);
    if (heightsByDate.current.size >= days.length) setIsMeasured(true);
  }

  const scrollToSelectedDate = useEffectEvent(() => {
    const y = days
      .filter(({ date }) => date < selectedDate)
      .reduce((sum, { date }) => sum + (heightsByDate.current.get(date) ?? 0), 0);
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
      contentContainerStyle={styles.content}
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

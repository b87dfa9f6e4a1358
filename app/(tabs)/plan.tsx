import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { useSelectedWeek } from '@/components/meals/hooks/useSelectedWeek';
import { FirstMealPrompt } from '@/components/meals/plan/FirstMealPrompt';
import { OverdueMealsBanner } from '@/components/meals/plan/OverdueMealsBanner';
import { ReminderPermissionBanner } from '@/components/meals/plan/ReminderPermissionBanner';
import { WeekAgenda } from '@/components/meals/plan/WeekAgenda';
import { WeekStrip } from '@/components/meals/plan/WeekStrip';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { RADII, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useRecords } from '@/hooks/useHousehold';
import { useInventoryEntries } from '@/hooks/useInventoryEntries';
import { useToday } from '@/hooks/useTime';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { createAgenda, listOverdueMeals } from '@/lib/domain/meals/agenda';
import { formatWeekRange, getWeekNumber } from '@/lib/domain/meals/weeks';

export default function MealPlanScreen() {
  // Items are edited on other screens, which should paint the edit first.
  const entries = useDeferredValue(useInventoryEntries());
  return <MealPlan entries={entries} />;
}

const MealPlan = memo(function MealPlan({ entries }: { entries: InventoryEntry[] }) {
  const formatter = useFormatter();
  const today = useToday();
  const isLoaded = useHousehold((state) => state.isLoaded);
  const mealPlansById = useRecords('mealPlans');
  const { weekStart, isCurrentWeek, selection, selectedDate, selectDate, shiftWeek } =
    useSelectedWeek();

  const mealPlans = useMemo(() => [...mealPlansById.values()], [mealPlansById]);
  const days = useMemo(
    () => createAgenda({ weekStart, today, mealPlans, entries }),
    [weekStart, today, mealPlans, entries],
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Meal plan"
          subtitle={`${formatWeekRange(weekStart, today, formatter)} · week ${getWeekNumber(weekStart)}`}
          actions={
            <>
              <IconButton icon="chevron-back" label="Previous week" onPress={() => shiftWeek(-1)} />
              <IconButton icon="chevron-forward" label="Next week" onPress={() => shiftWeek(1)} />
            </>
          }
        />
      }
      floatingButton={
        !isCurrentWeek && (
          <Button
            label="Back to this week"
            icon="today-outline"
            size="small"
            onPress={() => selectDate(today)}
            style={styles.thisWeekButton}
          />
        )
      }
    >
      <WeekStrip days={days} selectedDate={selectedDate} onSelectDate={selectDate} />
      {isCurrentWeek && <OverdueMealsBanner mealPlans={listOverdueMeals(mealPlans, weekStart)} />}
      {mealPlans.some(({ status }) => status === 'planned') && <ReminderPermissionBanner />}
      {isLoaded && mealPlans.length === 0 && <FirstMealPrompt />}
      {isLoaded ? (
        <WeekAgenda key={weekStart} days={days} selectedDate={selectedDate} selection={selection} />
      ) : (
        <View style={styles.loading}>
          <HouseholdLoadingState />
        </View>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  thisWeekButton: { alignSelf: 'center', borderRadius: RADII.full },
  loading: { flex: 1, padding: SPACING.gutter },
});

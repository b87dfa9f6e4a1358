import { addDays } from '@/lib/domain/dates';
import { EXPIRING_THRESHOLD_DAYS } from '@/lib/domain/expiry';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { calculateFreeQuantity } from '@/lib/domain/meals/calculateFreeQuantity';
import { listWeekDates } from '@/lib/domain/meals/weeks';
import { calculatePlannedQuantities, compareMealPlans } from '@/lib/domain/plannedQuantities';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export interface AgendaDay {
  date: string;
  mealPlans: MealPlan[];
  /** An expiring item to plan, on a day that has no meal. */
  suggestion: InventoryEntry | null;
}

interface AgendaInput {
  weekStart: string;
  today: string;
  mealPlans: readonly MealPlan[];
  /** Sorted by best-before date, the soonest first. */
  entries: readonly InventoryEntry[];
}

export function hasActiveMeal(mealPlans: readonly MealPlan[]): boolean {
  return mealPlans.some((mealPlan) => mealPlan.status !== 'cancelled');
}

/** Food is taken out a day ahead, so the week's last day also needs the next one in view. */
function listAgendaDates(weekStart: string, today: string): string[] {
  const dates = listWeekDates(weekStart);
  return dates.at(-1) === today ? [...dates, addDays(today, 1)] : dates;
}

function listSuggestionCandidates({ today, mealPlans, entries }: AgendaInput): InventoryEntry[] {
  const lastExpiringDate = addDays(today, EXPIRING_THRESHOLD_DAYS);
  const plannedQuantities = calculatePlannedQuantities(mealPlans);
  return entries.filter(
    ({ item, bestBefore }) =>
      bestBefore <= lastExpiringDate && calculateFreeQuantity(item, plannedQuantities) > 0,
  );
}

/** Suggests each item at most once, and never for a day after its best-before date. */
export function createAgenda(input: AgendaInput): AgendaDay[] {
  const candidates = listSuggestionCandidates(input);

  function takeSuggestion(date: string): InventoryEntry | null {
    const index = candidates.findIndex(({ bestBefore }) => bestBefore >= date);
    return index === -1 ? null : (candidates.splice(index, 1)[0] ?? null);
  }

  return listAgendaDates(input.weekStart, input.today).map((date) => {
    const mealPlans = input.mealPlans.filter((meal) => meal.date === date).sort(compareMealPlans);
    const isFreeDay = date >= input.today && !hasActiveMeal(mealPlans);
    return { date, mealPlans, suggestion: isFreeDay ? takeSuggestion(date) : null };
  });
}

/** Lists the meals before `date` that still reserve items, the earliest first. */
export function listOverdueMeals(mealPlans: readonly MealPlan[], date: string): MealPlan[] {
  return mealPlans
    .filter((meal) => meal.status === 'planned' && meal.date < date && meal.lines.length > 0)
    .sort(compareMealPlans);
}

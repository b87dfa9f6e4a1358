import type { RecipeMatch } from '@/lib/domain/recipe';

const MINUTES_PER_HOUR = 60;

/** Returns "35 min", "2 h" or "1 h 15 min". */
export function formatDuration(durationMinutes: number): string {
  const hourCount = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minuteCount = durationMinutes % MINUTES_PER_HOUR;
  return [hourCount > 0 && `${hourCount} h`, minuteCount > 0 && `${minuteCount} min`]
    .filter(Boolean)
    .join(' ');
}

export function formatMatches(matches: readonly RecipeMatch[], plannedFoodCount: number): string {
  if (plannedFoodCount === 1 || matches.length < plannedFoodCount) {
    return `Uses ${matches.map((match) => match.food_name).join(', ')}`;
  }
  return `Uses ${plannedFoodCount === 2 ? 'both' : `all ${plannedFoodCount}`} planned foods`;
}

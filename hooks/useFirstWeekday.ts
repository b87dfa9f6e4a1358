import { useCalendars } from 'expo-localization';

const MONDAY = 1;

/** Returns the locale's first day of the week, where 0 is Sunday. */
export function useFirstWeekday(): number {
  const { firstWeekday } = useCalendars()[0];
  // expo-localization counts from 1 for Sunday.
  return firstWeekday === null ? MONDAY : firstWeekday - 1;
}

import type { HouseholdState } from '@/lib/sync/HouseholdClient';

/** Says what happens to the household when this user leaves it or deletes their account. */
export function describeDeparture({ household, members, profile }: HouseholdState): string {
  // `members` is in the order of joining, and ownership passes to the earliest.
  const successor = members.find((member) => member.id !== profile.id);
  if (!successor) {
    return `You are the last member, so ${household.name} is deleted with all its freezers, items and meals.`;
  }
  return profile.role === 'owner'
    ? `${successor.display_name} becomes the owner of ${household.name}.`
    : `The others keep everything in ${household.name}.`;
}

import type { UserProfile } from '@/lib/domain/records/userProfile';

/** Household records hold only user ids, so someone who has left has no name. */
export function getMemberName(members: readonly UserProfile[], userId: string): string {
  return members.find(({ id }) => id === userId)?.display_name ?? 'Former member';
}

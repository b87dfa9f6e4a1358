import type { KeyValueStorage } from '@/lib/services/Services';

export const SESSION_KEY = 'rimfrost/session';

export function getUserPrefix(userId: string): string {
  return `rimfrost/users/${userId}/`;
}

export function getHouseholdPrefix(userId: string, householdId: string): string {
  return `${getUserPrefix(userId)}${householdId}/`;
}

export function getQueuePrefix(userId: string, householdId: string): string {
  return `${getHouseholdPrefix(userId, householdId)}queue/`;
}

export function getCopyPrefix(userId: string, householdId: string): string {
  return `${getHouseholdPrefix(userId, householdId)}copy/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

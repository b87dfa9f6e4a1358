import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { itemLocationSchema } from '@/lib/domain/records/item';
import type { Services } from '@/lib/services/Services';
import type { HouseholdClient } from '@/lib/sync/HouseholdClient';

/** Every field has a default, so a stored value stays readable when a field is added. */
const preferencesSchema = z.object({
  formatVersion: z.literal(1).default(1),
  isTakeOutReminderEnabled: z.boolean().default(true),
  isStockAlertEnabled: z.boolean().default(true),
  isExpirySummaryEnabled: z.boolean().default(true),
  lastLocation: itemLocationSchema.nullable().default(null),
  /** A freezer id or `all`. Null selects the first freezer. */
  freezerSelection: z.string().nullable().default(null),
  collapsedSectionIds: z.array(z.string()).default([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesState {
  isLoaded: boolean;
  preferences: Preferences;
  loadPreferences(): Promise<void>;
  /** Applies at once. Rejects when the device cannot store the change. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

/** Holds one user's choices on this device. They are removed with the household's local copy. */
export function createPreferencesStore(
  { storage, crashReporter }: Pick<Services, 'storage' | 'crashReporter'>,
  householdClient: Pick<HouseholdClient, 'getStorageKey'>,
) {
  const storageKey = householdClient.getStorageKey('preferences');

  return createStore<PreferencesState>((setState, getState) => ({
    isLoaded: false,
    preferences: preferencesSchema.parse({}),

    async loadPreferences() {
      try {
        const storedText = (await storage.getItem(storageKey)) ?? '{}';
        setState({ isLoaded: true, preferences: preferencesSchema.parse(JSON.parse(storedText)) });
      } catch (error) {
        crashReporter.recordError(error);
        setState({ isLoaded: true });
      }
    },

    async updatePreferences(changes) {
      const preferences = { ...getState().preferences, ...changes };
      setState({ preferences });
      await storage.setItem(storageKey, JSON.stringify(preferences));
    },
  }));
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

import { useLocales } from 'expo-localization';
import { type PropsWithChildren, useEffect, useMemo, useSyncExternalStore } from 'react';

import { HouseholdBanner } from '@/components/household/HouseholdBanner';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { HouseholdContext } from '@/hooks/contexts';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { FormatterContext } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSession';
import { createFormatter } from '@/lib/domain/createFormatter';
import { DEFAULT_CURRENCY } from '@/lib/domain/records/household';
import { createPreferencesStore } from '@/lib/preferences/createPreferencesStore';
import type { HouseholdClient } from '@/lib/sync/HouseholdClient';

const HOUSEHOLD_BANNER = <HouseholdBanner />;

const subscribeToNothing = () => () => undefined;

function useCurrency(householdClient: HouseholdClient | null): string {
  return useSyncExternalStore(
    householdClient?.store.subscribe ?? subscribeToNothing,
    () => householdClient?.store.getState().household.currency ?? DEFAULT_CURRENCY,
  );
}

/** Stays mounted while the user has no household, so that joining one keeps the navigator. */
export function HouseholdProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const sessionState = useSessionState();
  const householdClient =
    sessionState.status === 'inHousehold' ? sessionState.householdClient : null;

  const scope = useMemo(
    () =>
      householdClient && {
        householdClient,
        preferencesStore: createPreferencesStore(services, householdClient),
      },
    [services, householdClient],
  );
  useEffect(() => {
    void scope?.preferencesStore.getState().loadPreferences();
  }, [scope]);
  useForegroundEffect(() => void householdClient?.synchronize());

  const locale = useLocales()[0].languageTag;
  const currency = useCurrency(householdClient);
  const formatter = useMemo(() => createFormatter(locale, currency), [locale, currency]);

  return (
    <HouseholdContext value={scope}>
      <FormatterContext value={formatter}>
        <ScreenBannerContext value={scope && HOUSEHOLD_BANNER}>{children}</ScreenBannerContext>
      </FormatterContext>
    </HouseholdContext>
  );
}

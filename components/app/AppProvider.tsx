import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { useTimeStore } from '@/components/app/hooks/useTimeStore';
import { HouseholdProvider } from '@/components/app/HouseholdProvider';
import { AppContext } from '@/hooks/contexts';
import type { Services } from '@/lib/services/Services';
import type { Session } from '@/lib/session/Session';

export interface AppDependencies {
  services: Services;
  /** The entry point creates it, because the background task must share the app's one session. */
  session: Session;
}

export function AppProvider({ services, session, children }: PropsWithChildren<AppDependencies>) {
  const timeStore = useTimeStore(services.clock);
  const scope = useMemo(() => ({ services, session, timeStore }), [services, session, timeStore]);

  useEffect(() => {
    void session.start();
  }, [session]);

  return (
    <AppContext value={scope}>
      <HouseholdProvider>{children}</HouseholdProvider>
    </AppContext>
  );
}

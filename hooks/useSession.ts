import { useStore } from 'zustand';

import { AppContext, useRequiredContext } from '@/hooks/contexts';
import type { Session, SessionState } from '@/lib/session/Session';

export function useSession(): Session {
  return useRequiredContext(AppContext).session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

import { AppContext, useRequiredContext } from '@/hooks/contexts';
import type { Services } from '@/lib/services/Services';

export function useServices(): Services {
  return useRequiredContext(AppContext).services;
}

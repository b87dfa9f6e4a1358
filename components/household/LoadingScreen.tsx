import type { ReactNode } from 'react';

import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

/** Stands in for a whole route until the household's records have loaded. */
export function LoadingScreen({ header }: { header: ReactNode }) {
  return (
    <ScrollScreen header={header}>
      <HouseholdLoadingState />
    </ScrollScreen>
  );
}

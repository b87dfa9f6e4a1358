import { useMemo } from 'react';

import { useRecords } from '@/hooks/useHousehold';
import { sortFreezers } from '@/lib/domain/locations';
import type { Freezer } from '@/lib/domain/records/freezer';

/** Returns the freezers in the owner's order. */
export function useFreezers(): Freezer[] {
  const freezers = useRecords('freezers');
  return useMemo(() => sortFreezers(freezers.values()), [freezers]);
}

import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

import type { InventoryView } from '@/components/inventory/hooks/useInventoryView';
import { SIZES } from '@/constants/theme';

/** Less than the header, the filters and the tab bar take, so that no visible row is left out. */
const MIN_CONTROLS_HEIGHT = 240;

/**
 * Returns how many rows the current render has to update. The filters are at the top of the list,
 * so a change updates the first screenful at once, and the other rows in a deferred render.
 */
export function useUrgentRowCount({ query, status, category, freezer }: InventoryView['filters']) {
  const { height } = useWindowDimensions();
  const filterKey = JSON.stringify([query, status, category, freezer?.id]);
  const hasFilterChanged = useDeferredValue(filterKey) !== filterKey;

  return hasFilterChanged ? Math.ceil((height - MIN_CONTROLS_HEIGHT) / SIZES.row) : Infinity;
}

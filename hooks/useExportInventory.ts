import { useCallback } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { getLocalDate } from '@/lib/domain/dates';
import { createInventoryCsv } from '@/lib/transfer/createInventoryCsv';

/**
 * Returns a function that opens the share sheet with the inventory as CSV. It rejects when the file
 * cannot be shared, and before the records have loaded, when the file would be empty.
 */
export function useExportInventory(): () => Promise<void> {
  const { fileTransfer, clock } = useServices();
  const householdClient = useHouseholdClient();
  const { formatDecimalInput } = useFormatter();

  return useCallback(async () => {
    const { data, isLoaded } = householdClient.store.getState();
    if (!isLoaded) throw new Error('Cannot export the inventory while isLoaded is false');

    const decimalSeparator = formatDecimalInput(0.5).includes(',') ? ',' : '.';
    const content = await createInventoryCsv(data, decimalSeparator);
    await fileTransfer.shareCsvFile(`rimfrost-${getLocalDate(clock.getTime())}.csv`, content);
  }, [fileTransfer, clock, householdClient, formatDecimalInput]);
}

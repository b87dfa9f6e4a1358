import { useEffect, useState } from 'react';

import { useHouseholdClient, useIsOwner } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useTime';
import {
  createImportPreview,
  type ImportPreview,
  type ImportSettings,
} from '@/lib/transfer/preview/createImportPreview';
import type { ImportTable } from '@/lib/transfer/table/parseTable';

/** `preview` is null when it could not be created. */
type PreviewResult = { settings: ImportSettings; preview: ImportPreview | null };

/** Keeps the previous preview, with `isStale` set, while the next one is calculated. */
export function useImportPreview(table: ImportTable, settings: ImportSettings) {
  const householdClient = useHouseholdClient();
  const services = useServices();
  const isOwner = useIsOwner();
  const today = useToday();
  const [result, setResult] = useState<PreviewResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    // A snapshot keeps the rows still while the user reads them. The queue validates them again.
    const { data } = householdClient.store.getState();
    const context = { data, isOwner, today, createId: () => services.createId() };
    void createImportPreview(table, settings, context)
      .catch((error: unknown) => {
        services.crashReporter.recordError(error);
        return null;
      })
      .then((preview) => {
        if (isCurrent) setResult({ settings, preview });
      });
    return () => {
      isCurrent = false;
    };
  }, [table, settings, householdClient, services, isOwner, today]);

  return {
    preview: result?.preview ?? null,
    isStale: result?.settings !== settings,
    hasFailed: result?.preview === null,
  };
}

import { z } from 'zod';

import { describeError, redactMessage } from '@/lib/crashReports/describeError';
import { CALLABLE_SCHEMAS, type CallableInput, CRASH_REPORT_LIMITS } from '@/lib/domain/callables';
import type { Backend } from '@/lib/services/Backend';
import { getErrorReason } from '@/lib/services/BackendError';
import type { CrashReporter } from '@/lib/services/CrashReporter';
import type { KeyValueStorage } from '@/lib/services/Services';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import { parseValue, serializeValue } from '@/lib/sync/storage/storedValue';

type CrashReport = CallableInput<'reportCrash'>;

interface CrashReporterOptions extends Pick<CrashReport, 'platform' | 'appVersion'> {
  backend: Pick<Backend, 'callFunction'>;
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
}

const STORAGE_KEY = 'rimfrost/crash-reports';
/** Bounds both the distinct reports of one process and those that wait for a connection. */
export const MAX_REPORT_COUNT = 10;

const reportsSchema = z.array(CALLABLE_SCHEMAS.reportCrash.input);

/**
 * Sends reports to the function log. A report is stored until it is sent, because a fatal error
 * ends the process first. The reporter's own failures are dropped: reporting them would loop.
 */
export function createCrashReporter({
  backend,
  storage,
  ...build
}: CrashReporterOptions): CrashReporter {
  const runUpload = createSerialExecutor();
  const recordedSignatures = new Set<string>();
  let logs: string[] = [];
  let pendingReports: CrashReport[] = [];

  const restoration = storage
    .getItem(STORAGE_KEY)
    .then((text) => {
      if (text !== null) pendingReports = parseValue(STORAGE_KEY, text, reportsSchema);
    })
    .catch(() => undefined);

  async function saveReports(reports: CrashReport[]): Promise<void> {
    pendingReports = reports.slice(-MAX_REPORT_COUNT);
    await storage.setItem(STORAGE_KEY, serializeValue(pendingReports)).catch(() => undefined);
  }

  async function uploadReports(): Promise<void> {
    await restoration;
    for (const report of pendingReports) {
      try {
        await backend.callFunction('reportCrash', report);
      } catch (error) {
        if (getErrorReason(error) === 'offline') return;
      }
      await saveReports(pendingReports.filter((pendingReport) => pendingReport !== report));
    }
  }

  async function submitReport(report: CrashReport): Promise<void> {
    await restoration;
    await saveReports([...pendingReports, report]);
    await runUpload(uploadReports);
  }

  void runUpload(uploadReports);

  return {
    recordError(error) {
      const description = describeError(error);
      const signature = JSON.stringify(description);
      if (recordedSignatures.has(signature) || recordedSignatures.size >= MAX_REPORT_COUNT) return;

      recordedSignatures.add(signature);
      void submitReport({ ...description, ...build, logs });
    },
    logMessage(message) {
      logs = [...logs, redactMessage(message)].slice(-CRASH_REPORT_LIMITS.logCount);
    },
  };
}

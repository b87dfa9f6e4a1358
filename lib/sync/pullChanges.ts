import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
} from '@/lib/domain/records/householdData';
import type { HouseholdBackend, RawDocument, RecordQuery } from '@/lib/services/Backend';
import type { Services } from '@/lib/services/Services';
import { getHistoryStartTime } from '@/lib/sync/historyRetention';
import type { RecordUpdate } from '@/lib/sync/records';
import { forEachInSlices } from '@/lib/sync/scheduling';

export interface Pull {
  version: number;
  /** True when `updates` replace the local copy. */
  isSnapshot: boolean;
  /** In order: a later update of a record replaces an earlier one. */
  updates: RecordUpdate[];
}

type PullServices = Pick<Services, 'clock' | 'crashReporter'>;

/** An invalid document is hidden, so that it cannot block every later pull. */
function parseDocument(
  name: CollectionName,
  { id, data }: RawDocument,
  { crashReporter }: PullServices,
): RecordUpdate {
  const record = RECORD_SCHEMAS[name].safeParse(data).data;
  if (record?.id !== id) {
    crashReporter.recordError(new Error(`Document ${name}/${id} does not match its schema`));
    return { name, id, record: null };
  }
  return { name, id, record: record.is_deleted ? null : record };
}

/** Returns the changes from `localVersion` to one consistent version of the household. */
export async function pullChanges(
  backend: HouseholdBackend,
  localVersion: number,
  services: PullServices,
): Promise<Pull> {
  const updates: RecordUpdate[] = [];

  async function readCollections(query: RecordQuery): Promise<void> {
    const collections = await Promise.all(
      COLLECTION_NAMES.map(async (name) => {
        const documents = await backend.readRecords(name, query);
        return documents.map((document) => ({ name, document }));
      }),
    );
    await forEachInSlices(collections.flat(), services.clock, ({ name, document }) => {
      updates.push(parseDocument(name, document, services));
    });
  }

  let serverVersion = await backend.readVersion();
  // The server is behind the device after its database has been restored from a backup.
  const isSnapshot = localVersion === 0 || serverVersion < localVersion;
  let version = isSnapshot ? 0 : localVersion;

  // The queries are not one transaction, so a pass is consistent only if no commit overlapped it.
  while (version !== serverVersion) {
    await readCollections(
      version === 0
        ? { type: 'snapshot', historyStartTime: getHistoryStartTime(services.clock.getTime()) }
        : { type: 'changes', afterVersion: version },
    );
    version = serverVersion;
    serverVersion = await backend.readVersion();
  }
  return { version, isSnapshot, updates };
}

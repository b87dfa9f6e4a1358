import type { Mutation } from '@/lib/mutations/commands';
import type { HouseholdBackend, MutationReceipt } from '@/lib/services/Backend';

const CONCURRENT_READ_COUNT = 25;

export interface ReceiptLookup {
  mutation: Mutation;
  receipt: MutationReceipt | null;
}

/** Reports each result as it arrives, so that a failure part-way does not waste the earlier reads. */
export async function readReceipts(
  backend: HouseholdBackend,
  mutations: readonly Mutation[],
  onLookup: (lookup: ReceiptLookup) => void,
): Promise<void> {
  for (let start = 0; start < mutations.length; start += CONCURRENT_READ_COUNT) {
    const lookups = await Promise.all(
      mutations.slice(start, start + CONCURRENT_READ_COUNT).map(async (mutation) => ({
        mutation,
        receipt: await backend.readReceipt(mutation.id),
      })),
    );
    lookups.forEach(onLookup);
  }
}

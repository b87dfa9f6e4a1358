import type { Mutation } from '@/lib/mutations/commands';
import type { HouseholdBackend, MutationReceipt } from '@/lib/services/Backend';

const CONCURRENT_READ_COUNT = 25;

interface CommittedMutation {
  mutation: Mutation;
  receipt: MutationReceipt;
}

/**
 * Knows which queued mutations the server may have committed, so that only their receipts are read.
 *
 * A commit that timed out, or that an earlier process sent, can still be in flight when its receipt
 * is found missing. It can land only as the next version, so a missing receipt is final once it is
 * still missing at a later version.
 */
export class ReceiptTracker {
  /** For each mutation id, the last household version that is known not to include it. */
  private readonly absentUntilVersion = new Map<string, number>();

  constructor(private readonly backend: HouseholdBackend) {}

  addUnsentMutations(mutations: readonly Mutation[]): void {
    mutations.forEach(({ id }) => this.absentUntilVersion.set(id, Infinity));
  }

  /** Must be called before the mutation is sent, and when it leaves the queue. */
  untrackMutation(mutationId: string): void {
    this.absentUntilVersion.delete(mutationId);
  }

  isAbsentAt(mutationId: string, version: number): boolean {
    return version <= (this.absentUntilVersion.get(mutationId) ?? -1);
  }

  /** This device's own commit has taken the only version at which another could have landed. */
  confirmAbsences(): void {
    for (const id of this.absentUntilVersion.keys()) this.absentUntilVersion.set(id, Infinity);
  }

  /** `version` must have been read from the server before this call. */
  async findCommitted(
    mutations: readonly Mutation[],
    version: number,
  ): Promise<CommittedMutation[]> {
    const uncertain = mutations.filter(({ id }) => !this.isAbsentAt(id, version));
    const committed: CommittedMutation[] = [];

    for (let startIndex = 0; startIndex < uncertain.length; startIndex += CONCURRENT_READ_COUNT) {
      const batch = uncertain.slice(startIndex, startIndex + CONCURRENT_READ_COUNT);
      const receipts = await Promise.all(batch.map(({ id }) => this.backend.readReceipt(id)));
      batch.forEach((mutation, index) => {
        const receipt = receipts[index];
        if (receipt) {
          this.untrackMutation(mutation.id);
          committed.push({ mutation, receipt });
        } else {
          const isSecondAbsence = this.absentUntilVersion.has(mutation.id);
          this.absentUntilVersion.set(mutation.id, isSecondAbsence ? Infinity : version);
        }
      });
    }
    return committed;
  }
}

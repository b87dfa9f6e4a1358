import type { Command } from '@/lib/mutations/commands';

interface ImportProgress {
  syncedRowCount: number;
  totalRowCount: number;
}

/** Sums the imports that have batches in the queue. Returns null when there is none. */
export function calculateImportProgress(queue: readonly Command[]): ImportProgress | null {
  let totalRowCount = 0;
  let pendingRowCount = 0;
  // Only the oldest import can be partly synced. From the end, each later one adds up exactly.
  for (const command of [...queue].reverse()) {
    if (command.type !== 'importItems') continue;
    if (pendingRowCount >= totalRowCount) totalRowCount += command.arguments.row_count;
    pendingRowCount += command.arguments.items.length;
  }
  if (pendingRowCount === 0) return null;
  return { syncedRowCount: totalRowCount - pendingRowCount, totalRowCount };
}

import type { Formatter } from '@/lib/domain/createFormatter';
import type { AmountShortcut } from '@/lib/domain/inventory/amounts';
import type { Unit } from '@/lib/domain/records/fields';
import type { CommandArguments } from '@/lib/mutations/commands';

export type RemovalReason = CommandArguments['removeItems']['reason'];

export const REMOVAL_LABELS: Record<RemovalReason, { action: string; result: string }> = {
  taken_out: { action: 'Take out', result: 'Took out' },
  discarded: { action: 'Throw away', result: 'Threw away' },
  deleted: { action: 'Delete', result: 'Deleted' },
};

/** Returns "1 pack", "Half (600 g)" or "All (3 packs)". */
export function formatAmountShortcut(
  { kind, quantity }: AmountShortcut,
  unit: Unit,
  formatter: Formatter,
): string {
  const amount = formatter.formatQuantity(quantity, unit);
  if (kind === 'one') return amount;
  return `${kind === 'all' ? 'All' : 'Half'} (${amount})`;
}

import type { CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';
import { deductQuantity } from '@/lib/mutations/steps/deductQuantity';
import { resolveAmounts } from '@/lib/mutations/steps/resolveAmounts';

export function removeItems(
  draft: Draft,
  { reason, amounts }: CommandArguments['removeItems'],
): void {
  const resolvedAmounts = resolveAmounts(draft, amounts);
  if (resolvedAmounts.length === 0 && reason !== 'deleted')
    throw new RejectionError('itemNotFound');

  for (const amount of resolvedAmounts) {
    deductQuantity(draft, amount, { type: reason, meal_plan_id: null });
  }
}

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import type { Item } from '@/lib/domain/records/item';

/** Says so when the stored amount is no longer the one that the form started from. */
export function AmountChangeBanner({ original, current }: { original: Item; current: Item }) {
  const { formatQuantity } = useFormatter();
  if (current.quantity === original.quantity && current.unit === original.unit) return null;

  const amount = formatQuantity(current.quantity, current.unit);
  return <Banner icon="sync" message={`The amount changed to ${amount} while you were editing.`} />;
}

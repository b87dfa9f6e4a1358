import { useFreezerItems } from '@/components/freezers/hooks/useFreezerItems';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateFreezerValue } from '@/lib/domain/value';

export function FreezerSummary({ freezerId }: { freezerId: string }) {
  const { formatMoney, formatNumber } = useFormatter();
  const items = useFreezerItems(freezerId);

  return (
    <StatTileRow>
      <StatTile value={formatNumber(items.length)} label={items.length === 1 ? 'Item' : 'Items'} />
      <StatTile value={formatMoney(calculateFreezerValue(items).totalValue, 0)} label="Value" />
    </StatTileRow>
  );
}

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { useFormatter } from '@/hooks/useFormatter';
import { getUnitLabel } from '@/lib/domain/createFormatter';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { GRAMS_PER_KILOGRAM } from '@/lib/domain/quantity';
import { calculateItemValue } from '@/lib/domain/value';

export function ItemFacts({ entry: { item, foodType } }: { entry: InventoryEntry }) {
  const { formatCount, formatMoney } = useFormatter();
  const value = calculateItemValue(item);
  // Shops price by the kilogram, and the price of one gram rounds to almost nothing.
  const [priceUnit, priceFactor] =
    item.unit === 'g' ? (['kg', GRAMS_PER_KILOGRAM] as const) : [item.unit, 1];

  return (
    <>
      <StatTileRow>
        <StatTile label="Value" value={value === null ? 'No price' : formatMoney(value)} />
        {item.unit_price !== null && (
          <StatTile
            label={`Per ${getUnitLabel(priceUnit, 1)}`}
            value={formatMoney(item.unit_price * priceFactor)}
          />
        )}
        <StatTile
          label={item.best_before_override === null ? 'Keeps' : 'Usually keeps'}
          value={formatCount(foodType.storage_months, 'month')}
        />
      </StatTileRow>
      {item.note !== null && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={item.note}
            aria-label={`Note: ${item.note}`}
          />
        </RowGroup>
      )}
    </>
  );
}

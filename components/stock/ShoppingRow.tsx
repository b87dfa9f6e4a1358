import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';
import { findLastPurchase } from '@/lib/domain/stock/findLastPurchase';
import { describeStockLevel } from '@/lib/domain/stock/stockText';

export function ShoppingRow({ level }: { level: StockLevel }) {
  const { rule, foodType, shortfall } = level;
  const { store } = useHouseholdClient();
  const formatter = useFormatter();
  const openForm = useOpenForm();
  const amount = formatter.formatQuantity(shortfall, rule.unit);

  function openAddItem() {
    const lastPurchase = findLastPurchase(store.getState().data, rule);
    openForm({
      pathname: '/items/new',
      params: {
        foodTypeId: foodType.id,
        quantity: shortfall,
        unit: rule.unit,
        unitPrice: lastPurchase?.unit_price,
        freezerId: lastPurchase?.freezer_id,
        compartmentId: lastPurchase?.compartment_id,
      },
    });
  }

  return (
    <ListRow
      aria-label={`Bought ${amount} of ${foodType.name}`}
      leading={
        <ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} size={52} />
      }
      title={foodType.name}
      subtitle={describeStockLevel(level, formatter)}
      accessory={<CheckMark isChecked={false} />}
      onPress={openAddItem}
    >
      <AppText variant="labelStrong" tone="primary">
        Buy {amount}
      </AppText>
    </ListRow>
  );
}

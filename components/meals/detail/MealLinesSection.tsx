import { router } from 'expo-router';

import { FoodTile } from '@/components/household/FoodTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useInventoryEntry } from '@/hooks/useInventoryEntries';
import { formatLineLocations } from '@/lib/domain/meals/mealText';
import type { MealLine, MealPlan } from '@/lib/domain/records/mealPlan';

export function MealLinesSection({ mealPlan }: { mealPlan: MealPlan }) {
  if (mealPlan.lines.length === 0) return null;

  return (
    <Section title="From the freezer">
      <RowGroup>
        {mealPlan.lines.map((line) => (
          <MealLineRow key={line.item_id} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MealLineRow({ line }: { line: MealLine }) {
  const { formatQuantity } = useFormatter();
  // A cooked or cancelled meal can outlive its items.
  const entry = useInventoryEntry(line.item_id);
  const location = useHousehold((state) => formatLineLocations([line], state.data));

  return (
    <ListRow
      leading={<FoodTile foodTypeId={entry?.foodType.id ?? line.food_type_id} />}
      title={entry?.name ?? line.food_name}
      subtitle={`${formatQuantity(line.quantity, line.unit)} · ${location || 'none left'}`}
      onPress={entry ? () => router.navigate(`/items/${line.item_id}`) : undefined}
    />
  );
}

import { router } from 'expo-router';
import { useMemo } from 'react';

import { useMealStage } from '@/components/meals/hooks/useMealStage';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useRecords } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { formatMealTime } from '@/lib/domain/meals/mealText';
import { listPlannedUses, type PlannedUse } from '@/lib/domain/plannedQuantities';
import { sumQuantities } from '@/lib/domain/quantity';

/** The meals that reserve an item. Renders nothing when there are none. */
export function PlannedMealsSection({ itemId }: { itemId: string }) {
  const { formatNumber, formatQuantity } = useFormatter();
  const mealPlans = useRecords('mealPlans');
  const item = useHousehold((state) => state.data.items.get(itemId));
  const uses = useMemo(() => listPlannedUses(mealPlans.values(), itemId), [mealPlans, itemId]);
  if (!item || uses.length === 0) return null;

  const plannedQuantity = sumQuantities(uses.map(({ line }) => line.quantity));
  return (
    <Section
      title="Planned"
      detail={`${formatNumber(plannedQuantity)} of ${formatQuantity(item.quantity, item.unit)}`}
    >
      <RowGroup>
        {uses.map((use) => (
          <PlannedUseRow key={use.mealPlan.id} {...use} />
        ))}
      </RowGroup>
    </Section>
  );
}

function PlannedUseRow({ mealPlan, line }: PlannedUse) {
  const formatter = useFormatter();
  const today = useToday();
  const { stageText } = useMealStage(mealPlan);

  return (
    <ListRow
      leading={<IconTile icon="calendar" />}
      title={formatMealTime(mealPlan, today, formatter)}
      subtitle={`${formatter.formatQuantity(line.quantity, line.unit)} · ${stageText}`}
      onPress={() => router.navigate(`/meals/${mealPlan.id}`)}
    />
  );
}

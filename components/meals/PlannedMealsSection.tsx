import { router } from 'expo-router';
import { useMemo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useWriteGuard';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useRecords } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import { formatMealTime } from '@/lib/domain/meals/mealText';
import { listPlannedUses } from '@/lib/domain/plannedQuantities';
import { sumQuantities } from '@/lib/domain/quantity';

/** The meals that reserve an item, and a row that plans what is still free. */
export function PlannedMealsSection({ itemId }: { itemId: string }) {
  const formatter = useFormatter();
  const today = useToday();
  const openForm = useOpenForm();
  const mealPlans = useRecords('mealPlans');
  const stockQuantity = useHousehold((state) => state.data.items.get(itemId)?.quantity ?? 0);
  const uses = useMemo(() => listPlannedUses(mealPlans.values(), itemId), [mealPlans, itemId]);
  const hasFreeQuantity = sumQuantities(uses.map(({ line }) => line.quantity)) < stockQuantity;

  return (
    <Section title="Planned">
      <RowGroup>
        {uses.map(({ mealPlan, line }) => (
          <ListRow
            key={mealPlan.id}
            icon="calendar-outline"
            title={getMealTitle(mealPlan)}
            subtitle={`${formatMealTime(mealPlan, today, formatter)} · ${formatter.formatQuantity(line.quantity, line.unit)}`}
            trailing={mealPlan.taken_out_at !== null && <Badge label="Thawing" tone="primary" />}
            hasChevron
            onPress={() => router.navigate(`/meals/${mealPlan.id}`)}
          />
        ))}
        {hasFreeQuantity && (
          <ListRow
            icon="add-circle-outline"
            title={uses.length > 0 ? 'Plan another meal' : 'Plan a meal with this'}
            onPress={() => openForm({ pathname: '/meals/new', params: { itemId } })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

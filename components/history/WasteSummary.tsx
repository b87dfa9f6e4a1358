import { useMemo } from 'react';
import { ScrollView } from 'react-native';

import { MonthChart } from '@/components/history/MonthChart';
import { FoodTile } from '@/components/household/FoodTile';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { closeRoute } from '@/components/ui/closeRoute';
import { useScrollContentStyle } from '@/components/ui/hooks/useScrollContentStyle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollableEmptyState } from '@/components/ui/ScrollableEmptyState';
import { Section } from '@/components/ui/Section';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { summarizeHistory } from '@/lib/domain/history/summarizeHistory';

export function WasteSummary() {
  const events = useRecords('itemEvents');
  const foodTypes = useRecords('foodTypes');
  const today = useToday();
  const { formatCount, formatMoney } = useFormatter();
  const contentStyle = useScrollContentStyle({});
  const { months, wastedFoods, eventCount, unpricedEventCount } = useMemo(
    () => summarizeHistory(events.values(), today),
    [events, today],
  );
  const eatenValue = months.reduce((sum, month) => sum + month.eatenValue, 0);
  const discardedValue = months.reduce((sum, month) => sum + month.discardedValue, 0);

  if (eventCount === 0) {
    return (
      <ScrollableEmptyState
        artworkId="bar-chart"
        title="Nothing to sum up yet"
        message="As you use your food, you’ll see how much is eaten and how much is thrown away."
        action={{ label: 'Go to Inventory', onPress: closeRoute }}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <Section title="Last 12 months">
        <StatTileRow>
          <StatTile value={formatMoney(eatenValue, 0)} label="Eaten" tone="primary" />
          <StatTile value={formatMoney(discardedValue, 0)} label="Thrown away" tone="expired" />
        </StatTileRow>
        <MonthChart months={months} />
        {unpricedEventCount > 0 && (
          <AppText variant="caption" tone="secondary" align="center">
            The amounts leave out {formatCount(unpricedEventCount, 'item')} without a price.
          </AppText>
        )}
      </Section>
      <Section title="Most often wasted">
        {wastedFoods.length === 0 ? (
          <Banner
            tone="fresh"
            icon="checkmark-circle"
            message="You haven’t thrown anything away."
          />
        ) : (
          <RowGroup>
            {wastedFoods.map((food) => (
              <ListRow
                key={food.foodTypeId}
                leading={<FoodTile foodTypeId={food.foodTypeId} />}
                title={foodTypes.get(food.foodTypeId)?.name ?? food.name}
                subtitle={`Thrown away ${food.discardCount === 1 ? 'once' : `${food.discardCount} times`}`}
                trailing={
                  food.discardedValue > 0 && (
                    <AppText variant="bodyStrong">{formatMoney(food.discardedValue, 0)}</AppText>
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </ScrollView>
  );
}

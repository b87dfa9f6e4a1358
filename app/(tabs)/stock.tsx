import { useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useMemo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { LoadingScreen } from '@/components/household/LoadingScreen';
import { MinimumsList } from '@/components/stock/MinimumsList';
import { ShoppingList } from '@/components/stock/ShoppingList';
import { StockHeader } from '@/components/stock/StockHeader';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useStockLevels } from '@/hooks/useStockLevels';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';

interface StockWatchProps {
  isLoaded: boolean;
  unsortedLevels: StockLevel[];
}

export default function StockScreen() {
  // Deferred like the levels, which would otherwise be shown empty for a frame after loading.
  const isLoaded = useDeferredValue(useHousehold((state) => state.isLoaded));
  const levels = useStockLevels();
  return <StockWatch isLoaded={isLoaded} unsortedLevels={levels} />;
}

const StockWatch = memo(function StockWatch({ isLoaded, unsortedLevels }: StockWatchProps) {
  const view = useLocalSearchParams().view === 'shopping' ? 'shopping' : 'minimums';
  const { compareNames } = useFormatter();
  const openForm = useOpenForm();
  const levels = useMemo(
    () =>
      [...unsortedLevels].sort((left, right) =>
        compareNames(left.foodType.name, right.foodType.name),
      ),
    [unsortedLevels, compareNames],
  );
  const shortLevels = useMemo(() => levels.filter(({ shortfall }) => shortfall > 0), [levels]);
  const header = <StockHeader view={view} ruleCount={levels.length} shortLevels={shortLevels} />;

  if (!isLoaded) {
    return <LoadingScreen header={header} />;
  }
  return (
    <Screen
      header={header}
      floatingButton={
        view === 'minimums' &&
        levels.length > 0 && (
          <FloatingAddButton label="Add a minimum" onPress={() => openForm('/stock-rules/new')} />
        )
      }
    >
      {view === 'minimums' ? (
        <MinimumsList levels={levels} />
      ) : (
        <ShoppingList shortLevels={shortLevels} />
      )}
    </Screen>
  );
});

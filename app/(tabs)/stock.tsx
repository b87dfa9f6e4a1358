import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useWriteGuard';
import { LoadingScreen } from '@/components/household/LoadingScreen';
import { MinimumsList } from '@/components/stock/MinimumsList';
import { ShoppingList } from '@/components/stock/ShoppingList';
import { StockHeader } from '@/components/stock/StockHeader';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useStockLevels } from '@/hooks/useStockLevels';

export default function StockScreen() {
  const view = useLocalSearchParams().view === 'shopping' ? 'shopping' : 'minimums';
  const isLoaded = useHousehold((state) => state.isLoaded);
  const { compareNames } = useFormatter();
  const openForm = useOpenForm();
  const unsortedLevels = useStockLevels();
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
}

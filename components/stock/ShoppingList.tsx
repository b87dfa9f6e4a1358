import { useMemo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { SectionedList } from '@/components/household/SectionedList';
import { ShoppingRow } from '@/components/stock/ShoppingRow';
import { ScrollableEmptyState } from '@/components/ui/ScrollableEmptyState';
import { SPACING } from '@/constants/theme';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';

export function ShoppingList({ shortLevels }: { shortLevels: StockLevel[] }) {
  const openForm = useOpenForm();
  const sections = useMemo(
    () => [{ key: 'shopping', getTitle: () => 'Tick what you’ve bought', rows: shortLevels }],
    [shortLevels],
  );

  if (shortLevels.length === 0) {
    return (
      <ScrollableEmptyState
        artworkId="shopping-cart"
        title="Nothing to buy"
        message="A food shows up here when it drops below its minimum."
        action={{ label: 'Add a minimum', onPress: () => openForm('/stock-rules/new') }}
      />
    );
  }
  return (
    <SectionedList
      sections={sections}
      getRowKey={({ rule }) => rule.id}
      renderRow={(level) => <ShoppingRow level={level} />}
      paddingBottom={SPACING.gutter}
    />
  );
}

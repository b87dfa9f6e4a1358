import { useMemo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { SectionedList } from '@/components/household/SectionedList';
import { StockRuleRow } from '@/components/stock/StockRuleRow';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { ScrollableEmptyState } from '@/components/ui/ScrollableEmptyState';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';

export function MinimumsList({ levels }: { levels: StockLevel[] }) {
  const openForm = useOpenForm();
  const sections = useMemo(
    () => [
      {
        key: 'below',
        getTitle: () => 'Running low',
        rows: levels.filter(({ shortfall }) => shortfall > 0),
      },
      {
        key: 'ok',
        getTitle: () => 'Well stocked',
        rows: levels.filter(({ shortfall }) => shortfall === 0),
      },
    ],
    [levels],
  );

  if (levels.length === 0) {
    return (
      <ScrollableEmptyState
        artworkId="basket"
        title="Never run out"
        message="Set a minimum for a food, and it goes on the shopping list when it runs low."
        action={{ label: 'Add a minimum', onPress: () => openForm('/stock-rules/new') }}
      />
    );
  }
  return (
    <SectionedList
      sections={sections}
      getRowKey={({ rule }) => rule.id}
      renderRow={(level) => <StockRuleRow level={level} />}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
}

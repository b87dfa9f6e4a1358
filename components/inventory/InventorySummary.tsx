import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MAX_FONT_SCALES } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { calculateFreezerValue } from '@/lib/domain/value';

/** The spans of "1,842 kr · 38 items · 3 items unpriced", for a header's subtitle. */
export const InventorySummary = memo(function InventorySummary({
  entries,
}: {
  entries: readonly InventoryEntry[];
}) {
  const { formatCount, formatMoney } = useFormatter();
  const { totalValue, unpricedItemCount } = calculateFreezerValue(entries.map(({ item }) => item));

  return (
    <>
      <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
        {formatMoney(totalValue)}
      </AppText>
      {` · ${formatCount(entries.length, 'item')}`}
      {unpricedItemCount > 0 && ` · ${formatCount(unpricedItemCount, 'item')} unpriced`}
    </>
  );
});

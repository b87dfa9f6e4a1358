import { memo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/hooks/useFormatter';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';
import { isCountableUnit } from '@/lib/domain/quantity';
import { describeStockLevel } from '@/lib/domain/stock/stockText';

export const StockRuleRow = memo(function StockRuleRow({ level }: { level: StockLevel }) {
  const { rule, foodType, totalQuantity, shortfall } = level;
  const formatter = useFormatter();
  const openForm = useOpenForm();

  const missingAmount = isCountableUnit(rule.unit)
    ? formatter.formatNumber(shortfall)
    : formatter.formatQuantity(shortfall, rule.unit);
  const status = shortfall > 0 ? `Below · buy ${missingAmount}` : 'OK';
  const tone = shortfall > 0 ? 'expiring' : 'fresh';
  const description = describeStockLevel(level, formatter);

  return (
    <ListRow
      aria-label={`${foodType.name}, ${status}, ${description}`}
      leading={<ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} />}
      title={foodType.name}
      titleTrailing={<Badge label={status} tone={tone} />}
      subtitle={description}
      hasChevron={false}
      onPress={() => openForm(`/stock-rules/${rule.id}`)}
    >
      <ProgressBar
        label="Stock"
        progress={totalQuantity / rule.min_quantity}
        tone={tone}
        style={PROGRESS_STYLE}
      />
    </ListRow>
  );
});

const PROGRESS_STYLE = { marginVertical: 6 };

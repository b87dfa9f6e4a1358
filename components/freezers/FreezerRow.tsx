import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFreezerItems } from '@/components/freezers/hooks/useFreezerItems';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { Freezer } from '@/lib/domain/records/freezer';
import { calculateFreezerValue } from '@/lib/domain/value';

export function FreezerRow({ freezer, action }: { freezer: Freezer; action?: ReactNode }) {
  const { formatCount, formatMoney } = useFormatter();
  const items = useFreezerItems(freezer.id);
  const { totalValue } = calculateFreezerValue(items);

  return (
    <ListRow
      leading={<IconTile icon="snow" />}
      title={freezer.name}
      subtitle={`${formatCount(items.length, 'item')} · ${formatMoney(totalValue, 0)}`}
      action={action}
      onPress={() => router.navigate(`/freezers/${freezer.id}`)}
    />
  );
}

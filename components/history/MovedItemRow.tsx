import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { formatEventAmount } from '@/lib/domain/history/describeEvent';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';

/** One item of an expanded `BulkMoveRow`, aligned with that row's text. */
export function MovedItemRow({ event }: { event: ItemEvent }) {
  const formatter = useFormatter();

  return (
    <View style={styles.row}>
      <ListRow
        title={event.item.label ?? event.food_name}
        subtitle={formatEventAmount(event, formatter)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: 52 } });

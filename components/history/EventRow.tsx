import { FoodTile } from '@/components/household/FoodTile';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useRecords } from '@/hooks/useHousehold';
import { canRestoreEvent, describeEvent } from '@/lib/domain/history/describeEvent';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';

export function EventRow({ event }: { event: ItemEvent }) {
  const formatter = useFormatter();
  const members = useHousehold((state) => state.members);
  const freezers = useRecords('freezers');
  const runCommands = useRunCommands();
  const name = event.item.label ?? event.food_name;
  const description = describeEvent(event, { members, freezers, formatter });

  function restoreItem() {
    const amount = formatter.formatQuantity(-event.quantity_delta, event.item.unit);
    return runCommands([{ type: 'undoItemEvents', arguments: { event_ids: [event.id] } }], {
      successMessage: `Put back ${amount} of ${name}`,
    });
  }

  return (
    <ListRow
      leading={<FoodTile foodTypeId={event.item.food_type_id} />}
      title={name}
      subtitle={`${description} · ${formatter.formatDate(event.occurred_at, 'time')}`}
      stripeTone={event.type === 'discarded' && !event.is_undone ? 'expired' : undefined}
      trailing={event.is_undone && <Badge label="Undone" />}
      action={
        canRestoreEvent(event) && (
          <IconButton
            icon="arrow-undo-outline"
            label={`Put back ${name}`}
            variant="soft"
            size="small"
            onPress={restoreItem}
          />
        )
      }
    />
  );
}

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useRecords } from '@/hooks/useHousehold';
import { describeBulkMove } from '@/lib/domain/history/describeEvent';
import type { EventGroup } from '@/lib/domain/history/groupBulkMoves';

interface BulkMoveRowProps {
  events: EventGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

export function BulkMoveRow({ events, isExpanded, onToggle }: BulkMoveRowProps) {
  const formatter = useFormatter();
  const members = useHousehold((state) => state.members);
  const freezers = useRecords('freezers');
  const [{ occurred_at, is_undone }] = events;
  const description = describeBulkMove(events, { members, freezers, formatter });

  return (
    <ListRow
      leading={<IconTile icon="swap-horizontal" />}
      title={formatter.formatCount(events.length, 'item')}
      subtitle={`${description} · ${formatter.formatDate(occurred_at, 'time')}`}
      trailing={is_undone && <Badge label="Undone" />}
      accessory={
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      }
      aria-expanded={isExpanded}
      onPress={onToggle}
    />
  );
}

import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BulkMoveRow } from '@/components/history/BulkMoveRow';
import { EventRow } from '@/components/history/EventRow';
import { MovedItemRow } from '@/components/history/MovedItemRow';
import { SectionedList } from '@/components/household/SectionedList';
import { closeRoute } from '@/components/ui/closeRoute';
import { ScrollableEmptyState } from '@/components/ui/ScrollableEmptyState';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { getLocalDate } from '@/lib/domain/dates';
import { type EventGroup, groupBulkMoves } from '@/lib/domain/history/groupBulkMoves';
import { groupEventsByDay } from '@/lib/domain/history/groupEventsByDay';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';

type ActivityRow =
  | { type: 'event'; key: string; event: ItemEvent }
  | { type: 'movedItem'; key: string; event: ItemEvent }
  | { type: 'bulkMove'; key: string; events: EventGroup };

function listRows(events: EventGroup, expandedKeys: readonly string[]): ActivityRow[] {
  const [firstEvent] = events;
  if (events.length === 1) return [{ type: 'event', key: firstEvent.id, event: firstEvent }];

  const key = `bulkMove/${firstEvent.id}`;
  const listedEvents = expandedKeys.includes(key) ? events : [];
  return [
    { type: 'bulkMove', key, events },
    ...listedEvents.map((event): ActivityRow => ({ type: 'movedItem', key: event.id, event })),
  ];
}

export function ActivityList() {
  const events = useRecords('itemEvents');
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const insets = useSafeAreaInsets();
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);
  const days = useMemo(
    () =>
      groupEventsByDay(events.values()).map((day) => ({
        ...day,
        groups: groupBulkMoves(day.events),
      })),
    [events],
  );
  const sections = useMemo(
    () =>
      days.map((day) => ({
        key: String(day.startsAt),
        getTitle: () => formatRelativeDate(getLocalDate(day.startsAt), today, 'long'),
        rows: day.groups.flatMap((group) => listRows(group, expandedKeys)),
      })),
    [days, expandedKeys, today, formatRelativeDate],
  );

  function renderRow(row: ActivityRow) {
    if (row.type === 'event') return <EventRow event={row.event} />;
    if (row.type === 'movedItem') return <MovedItemRow event={row.event} />;

    const isExpanded = expandedKeys.includes(row.key);
    const otherKeys = expandedKeys.filter((key) => key !== row.key);
    return (
      <BulkMoveRow
        events={row.events}
        isExpanded={isExpanded}
        onToggle={() => setExpandedKeys(isExpanded ? otherKeys : [...otherKeys, row.key])}
      />
    );
  }

  if (sections.length === 0) {
    return (
      <ScrollableEmptyState
        artworkId="alarm-clock"
        title="Nothing has happened yet"
        message="Everything that goes in or out of your freezers is listed here."
        action={{ label: 'Go to Inventory', onPress: closeRoute }}
      />
    );
  }
  return (
    <SectionedList
      sections={sections}
      getRowKey={(row) => row.key}
      renderRow={renderRow}
      paddingBottom={insets.bottom + SPACING.gutter}
    />
  );
}

import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventRow } from '@/components/history/EventRow';
import { SectionedList } from '@/components/household/SectionedList';
import { closeRoute } from '@/components/ui/closeRoute';
import { ScrollableEmptyState } from '@/components/ui/ScrollableEmptyState';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { getLocalDate } from '@/lib/domain/dates';
import { groupEventsByDay } from '@/lib/domain/history/groupEventsByDay';

export function ActivityList() {
  const events = useRecords('itemEvents');
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const insets = useSafeAreaInsets();
  const sections = useMemo(
    () =>
      groupEventsByDay(events.values()).map((day) => ({
        key: String(day.startsAt),
        getTitle: () => formatRelativeDate(getLocalDate(day.startsAt), today, 'long'),
        rows: day.events,
      })),
    [events, today, formatRelativeDate],
  );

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
      getRowKey={(event) => event.id}
      renderRow={(event) => <EventRow event={event} />}
      paddingBottom={insets.bottom + SPACING.gutter}
    />
  );
}

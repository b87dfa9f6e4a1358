import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import type { InventoryView } from '@/components/inventory/hooks/useInventoryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { EXPIRING_THRESHOLD_DAYS } from '@/lib/domain/expiry';

interface InventoryEmptyStateProps {
  view: InventoryView;
  onAddItem: () => void;
}

const STATUS_TEXTS = {
  expiring: {
    title: 'Nothing is expiring',
    message: `Nothing here reaches its best-before date in the next ${EXPIRING_THRESHOLD_DAYS} days.`,
  },
  expired: {
    title: 'Nothing has expired',
    message: 'Everything here is within its best-before date.',
  },
};

export function InventoryEmptyState({ view, onAddItem }: InventoryEmptyStateProps) {
  const { allEntries, freezerEntries, filters } = view;
  const openForm = useOpenForm();
  const addAction = { label: 'Add an item', onPress: onAddItem };
  const clearAction = { label: 'Show everything', onPress: filters.clearFilters };

  if (allEntries.length === 0) {
    return (
      <EmptyState
        artworkId="snowflake"
        title="No items yet — add your first"
        message="Already keep a list? Bring it in from a spreadsheet or a note."
        action={addAction}
        secondaryAction={{ label: 'Import a list', onPress: () => openForm('/import') }}
      />
    );
  }
  if (freezerEntries.length === 0) {
    return (
      <EmptyState
        artworkId="ice"
        title="This freezer is empty"
        message="Add something, or move items here from another freezer."
        action={addAction}
      />
    );
  }
  if (filters.status && filters.query === '' && filters.category === null) {
    return (
      <EmptyState artworkId="party-popper" {...STATUS_TEXTS[filters.status]} action={clearAction} />
    );
  }
  return (
    <EmptyState
      artworkId="magnifying-glass-tilted-left"
      title="Nothing found"
      message="Try another word or fewer filters."
      action={clearAction}
    />
  );
}

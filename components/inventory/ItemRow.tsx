import { router } from 'expo-router';
import { memo } from 'react';

import { ExpiryBadge } from '@/components/household/ExpiryBadge';
import type { ItemActions } from '@/components/inventory/hooks/useItemActions';
import type { ItemSelection } from '@/components/inventory/hooks/useItemSelection';
import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { CheckMark } from '@/components/ui/CheckMark';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { type SwipeAction, SwipeableRow } from '@/components/ui/SwipeableRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { calculateDaysLeft, formatDaysLeft, getExpiryStatus } from '@/lib/domain/expiry';
import { insertNoBreakSpaces } from '@/lib/domain/insertNoBreakSpaces';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

interface ItemRowProps {
  entry: InventoryEntry;
  today: string;
  isFirst: boolean;
  isLast: boolean;
  isPlanned: boolean;
  isSelecting: boolean;
  isSelected: boolean;
  actions: ItemActions;
  onSelect: ItemSelection['setSelected'];
}

const STATUS_ICON_SIZE = 14;

function listSwipeActions(entry: InventoryEntry, actions: ItemActions, isExpired: boolean) {
  const discardAction: SwipeAction = {
    label: 'Throw away',
    icon: 'trash-outline',
    tone: 'expiring',
    onPress: () => actions.discardItem(entry),
  };
  const commonActions: SwipeAction[] = [
    {
      label: 'Take out',
      icon: 'remove-circle-outline',
      tone: 'primary',
      onPress: () => actions.takeOutItem(entry),
    },
    {
      label: 'Delete',
      icon: 'close-circle-outline',
      tone: 'expired',
      onPress: () => actions.deleteItem(entry),
    },
  ];
  return isExpired ? [discardAction, ...commonActions] : commonActions;
}

export const ItemRow = memo(function ItemRow({
  entry,
  today,
  isFirst,
  isLast,
  isPlanned,
  isSelecting,
  isSelected,
  actions,
  onSelect,
}: ItemRowProps) {
  const { item, foodType, name } = entry;
  const { formatQuantity, formatShortDate } = useFormatter();
  const isPending = useHousehold((state) => state.pendingRecordIds.has(item.id));

  const daysLeft = calculateDaysLeft(entry.bestBefore, today);
  const status = getExpiryStatus(daysLeft);
  const bestBefore = formatShortDate(entry.bestBefore, today);
  const details = [
    item.label !== null && foodType.name,
    formatQuantity(item.quantity, item.unit),
    `frozen ${formatShortDate(item.frozen_on, today)}`,
  ].filter(Boolean);
  const accessibilityLabel = [
    name,
    ...details,
    formatDaysLeft(daysLeft),
    `best before ${bestBefore}`,
    isPlanned && 'planned',
    isPending && 'waiting to sync',
  ]
    .filter(Boolean)
    .join(', ');

  const modeProps: Partial<ListRowProps> = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        accessory: <CheckMark isChecked={isSelected} />,
        onPress: () => onSelect([entry], !isSelected),
      }
    : {
        action: (
          <IconButton
            icon="remove"
            label={`Take out ${name}`}
            variant="soft"
            size="small"
            onPress={() => actions.takeOutOne(entry)}
          />
        ),
        onPress: () => router.navigate({ pathname: '/items/[id]', params: { id: item.id } }),
      };

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <SwipeableRow
        recyclingKey={item.id}
        actions={listSwipeActions(entry, actions, status === 'expired')}
        isEnabled={!isSelecting}
      >
        {(pressableProps) => (
          <ListRow
            {...modeProps}
            // Set in both modes: without it, releasing the long press would count as a press.
            onLongPress={() => onSelect([entry], true)}
            {...pressableProps}
            aria-label={accessibilityLabel}
            title={name}
            subtitle={insertNoBreakSpaces(details.join(' · '))}
            stripeTone={status === 'fresh' ? undefined : status}
            leading={<ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} />}
            titleAccessory={
              (isPlanned || isPending) && (
                <>
                  {isPlanned && <Icon name="calendar" size={STATUS_ICON_SIZE} />}
                  {isPending && (
                    <Icon name="cloud-upload-outline" size={STATUS_ICON_SIZE} tone="secondary" />
                  )}
                </>
              )
            }
            trailing={
              <>
                <ExpiryBadge daysLeft={daysLeft} />
                <AppText variant="small" tone="secondary">{`by ${bestBefore}`}</AppText>
              </>
            }
          />
        )}
      </SwipeableRow>
    </GroupedRow>
  );
});

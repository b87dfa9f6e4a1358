import { memo } from 'react';

import { formatStorageAndUnit } from '@/components/foods/foodMessages';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Badge } from '@/components/ui/Badge';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { differsFromDefaults } from '@/lib/domain/foods/foodDefaults';
import type { FoodType } from '@/lib/domain/records/foodType';

interface FoodRowProps {
  foodType: FoodType;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (foodType: FoodType) => void;
}

function getBadgeProps(foodType: FoodType) {
  if (!foodType.is_predefined) return { label: 'Your own', tone: 'primary' } as const;
  return differsFromDefaults(foodType) ? ({ label: 'Changed', tone: 'neutral' } as const) : null;
}

export const FoodRow = memo(function FoodRow({ foodType, isFirst, isLast, onOpen }: FoodRowProps) {
  const subtitle = formatStorageAndUnit(foodType, useFormatter());
  const isPending = useHousehold((state) => state.pendingRecordIds.has(foodType.id));
  const badgeProps = getBadgeProps(foodType);
  const labelParts = [foodType.name, subtitle, badgeProps?.label, isPending && 'waiting to sync'];

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={labelParts.filter(Boolean).join(', ')}
        title={foodType.name}
        subtitle={subtitle}
        leading={<ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} />}
        titleAccessory={
          isPending && <Icon name="cloud-upload-outline" size={14} tone="secondary" />
        }
        trailing={badgeProps && <Badge {...badgeProps} />}
        hasChevron
        onPress={() => onOpen(foodType)}
      />
    </GroupedRow>
  );
});

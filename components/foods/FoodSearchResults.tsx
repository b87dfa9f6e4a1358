import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatter } from '@/hooks/useFormatter';
import type { FoodType } from '@/lib/domain/records/foodType';

interface FoodSearchResultsProps {
  matches: readonly FoodType[];
  /** Null when the query cannot become a new food. */
  newFoodName: string | null;
  onSelect: (foodType: FoodType) => void;
  onCreate: () => void;
}

const MAX_RESULT_COUNT = 8;

export function FoodSearchResults({
  matches,
  newFoodName,
  onSelect,
  onCreate,
}: FoodSearchResultsProps) {
  const { formatCount } = useFormatter();
  const omittedCount = matches.length - MAX_RESULT_COUNT;
  if (matches.length === 0 && newFoodName === null) return null;

  return (
    <>
      <RowGroup>
        {matches.slice(0, MAX_RESULT_COUNT).map((foodType) => (
          <ListRow
            key={foodType.id}
            aria-label={foodType.name}
            title={foodType.name}
            subtitle={`Keeps ${formatCount(foodType.storage_months, 'month')}`}
            leading={<ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} />}
            hasChevron={false}
            onPress={() => onSelect(foodType)}
          />
        ))}
        {newFoodName !== null && (
          <ListRow
            aria-label={`Add “${newFoodName}” as a new food`}
            title={`Add “${newFoodName}”`}
            subtitle="As a new food of your own"
            leading={<IconTile icon="add" />}
            hasChevron={false}
            onPress={onCreate}
          />
        )}
      </RowGroup>
      {omittedCount > 0 && (
        <AppText variant="caption" tone="secondary" align="center">
          {formatCount(omittedCount, 'more match', 'more matches')}. Keep typing to narrow the list.
        </AppText>
      )}
    </>
  );
}

import { Artwork } from '@/components/ui/Artwork';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { getArtworkId } from '@/components/ui/getArtworkId';
import { useRecords } from '@/hooks/useHousehold';
import type { MealFood } from '@/lib/domain/recipes/recipeFoods';

export function MealFoodChips({ foods }: { foods: MealFood[] }) {
  const foodTypes = useRecords('foodTypes');

  return (
    <ChipRow>
      {foods.map(({ foodTypeId, name }) => {
        const { artwork_id, category = 'other' } = foodTypes.get(foodTypeId) ?? {};
        const artworkId = getArtworkId(artwork_id, category);
        return (
          <Chip
            key={foodTypeId}
            label={name}
            leading={<Artwork artworkId={artworkId} size={20} />}
          />
        );
      })}
    </ChipRow>
  );
}

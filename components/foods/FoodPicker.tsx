import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { FoodSearchResults } from '@/components/foods/FoodSearchResults';
import { useSortedFoodTypes } from '@/components/foods/hooks/useSortedFoodTypes';
import { RecentFoods } from '@/components/foods/RecentFoods';
import { FieldError } from '@/components/ui/FieldError';
import { SearchField } from '@/components/ui/SearchField';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { createCustomFood } from '@/lib/domain/foods/createCustomFood';
import { listRecentFoodTypes } from '@/lib/domain/foods/listRecentFoodTypes';
import { searchFoodTypes } from '@/lib/domain/foods/searchFoodTypes';
import { findByName } from '@/lib/domain/normalizeName';
import { foodNameSchema, type FoodType } from '@/lib/domain/records/foodType';
import { createFoodReference } from '@/lib/mutations/commandBuilders';
import type { FoodReference } from '@/lib/mutations/commands';

interface FoodPickerProps {
  value: FoodReference | null;
  /** Free text gives a food that the household does not have yet; saving the form creates it. */
  onChange: (food: FoodReference) => void;
  onQueryChange?: (query: string) => void;
  placeholder?: string;
  hasRecentFoods?: boolean;
  error?: string;
}

/** A search field over the recent foods or the matches. Belongs directly in a `FormScreen`. */
export function FoodPicker({
  value,
  onChange,
  onQueryChange,
  placeholder = 'Search foods or type your own',
  hasRecentFoods = true,
  error,
}: FoodPickerProps) {
  const { createId } = useServices();
  const { store } = useHouseholdClient();
  const foodTypes = useSortedFoodTypes();
  // Read once, so that a sync does not reorder the tiles just before a tap.
  const [recentFoodTypes] = useState(() => listRecentFoodTypes(store.getState().data));
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = useMemo(() => {
    const isRecent = ({ id }: FoodType) => recentFoodTypes.some((recent) => recent.id === id);
    // Among equal matches, the recent foods come first.
    return searchFoodTypes([...new Set([...foodTypes.filter(isRecent), ...foodTypes])], query);
  }, [foodTypes, recentFoodTypes, query]);

  const customFood = createCustomFood(query);
  const exactMatch = findByName(foodTypes, query);
  const nameError = foodNameSchema.safeParse(customFood.name).error?.issues[0]?.message;
  const canCreate = !exactMatch && !nameError;

  function changeQuery(text: string) {
    setQuery(text);
    onQueryChange?.(text);
  }

  function selectFood(food: FoodReference) {
    Keyboard.dismiss();
    changeQuery('');
    onChange(food);
  }

  const selectFoodType = (foodType: FoodType) => selectFood(createFoodReference(foodType));
  const selectCustomFood = () => selectFood({ ...customFood, id: createId() });

  function selectBestMatch() {
    if (!isSearching) return;
    const bestMatch = exactMatch ?? matches[0];
    if (bestMatch) selectFoodType(bestMatch);
    else if (canCreate) selectCustomFood();
  }

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={query}
        onChangeText={changeQuery}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={selectBestMatch}
      />
      <FieldError message={(isSearching && nameError) || error} />
      {isSearching && (
        <FoodSearchResults
          matches={exactMatch ? [...new Set([exactMatch, ...matches])] : matches}
          newFoodName={canCreate ? customFood.name : null}
          onSelect={selectFoodType}
          onCreate={selectCustomFood}
        />
      )}
      {!isSearching && hasRecentFoods && (
        <RecentFoods foodTypes={recentFoodTypes} selectedId={value?.id} onSelect={selectFoodType} />
      )}
    </>
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoodFilterChips } from '@/components/foods/FoodFilterChips';
import { FoodRow } from '@/components/foods/FoodRow';
import { useSortedFoodTypes } from '@/components/foods/hooks/useSortedFoodTypes';
import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { LIST_PROPS } from '@/components/ui/listProps';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { filterFoodTypes, type FoodFilter } from '@/lib/domain/foods/filterFoodTypes';
import { searchFoodTypes } from '@/lib/domain/foods/searchFoodTypes';
import type { FoodType } from '@/lib/domain/records/foodType';

export function FoodList() {
  const foodTypes = useSortedFoodTypes();
  const openForm = useOpenForm();
  const refreshControl = useRefreshControl();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<FoodFilter>('all');
  const query = useDeferredValue(searchText.trim());
  const listRef = useRef<FlashListRef<FoodType>>(null);
  useScrollToTop(listRef);

  const matches = useMemo(
    () => searchFoodTypes(filterFoodTypes(foodTypes, filter), query),
    [foodTypes, filter, query],
  );
  const openFood = useCallback(
    ({ id }: FoodType) => openForm({ pathname: '/food-types/[id]', params: { id } }),
    [openForm],
  );

  const emptyStateProps =
    filter === 'all'
      ? {
          message: 'Check the spelling, or add it yourself.',
          action: {
            label: 'Add as a new food',
            onPress: () => openForm({ pathname: '/food-types/new', params: { name: query } }),
          },
        }
      : {
          message: 'Nothing matches with this filter.',
          action: { label: 'Look in all foods', onPress: () => setFilter('all') },
        };

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={(foodType) => foodType.id}
      renderItem={({ item, index }) => (
        <FoodRow
          foodType={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onOpen={openFood}
        />
      )}
      ListHeaderComponent={
        <View style={styles.controls}>
          <SearchField placeholder="Search foods" value={searchText} onChangeText={setSearchText} />
          <FoodFilterChips foodTypes={foodTypes} value={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          artworkId="magnifying-glass-tilted-left"
          title="No food found"
          {...emptyStateProps}
        />
      }
      refreshControl={refreshControl}
      {...LIST_PROPS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

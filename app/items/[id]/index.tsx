import { useLocalSearchParams } from 'expo-router';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { FreshnessCard } from '@/components/inventory/FreshnessCard';
import { useCloseOnRemoval } from '@/components/inventory/hooks/useCloseOnRemoval';
import { useItemActions } from '@/components/inventory/hooks/useItemActions';
import { ItemFacts } from '@/components/inventory/ItemFacts';
import { ItemHero } from '@/components/inventory/ItemHero';
import { ItemLoader } from '@/components/inventory/ItemLoader';
import { ItemMenuButton } from '@/components/inventory/ItemMenuButton';
import { LastChangeCaption } from '@/components/inventory/LastChangeCaption';
import { PlannedMealsSection } from '@/components/meals/PlannedMealsSection';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

export default function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isRemoved = useCloseOnRemoval(id);
  if (isRemoved) return <Screen />;

  return (
    <ItemLoader itemId={id} leading="back">
      {(entry) => <ItemDetail entry={entry} />}
    </ItemLoader>
  );
}

function ItemDetail({ entry }: { entry: InventoryEntry }) {
  const { id } = entry.item;
  const { takeOutItem, discardItem } = useItemActions();
  const openForm = useOpenForm();
  const refreshControl = useRefreshControl();

  const editItem = () => openForm({ pathname: '/items/[id]/edit', params: { id } });
  const planMeal = () => openForm({ pathname: '/meals/new', params: { itemId: id } });

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      header={
        <StackHeader
          actions={
            <>
              <IconButton icon="create-outline" label="Edit" onPress={editItem} />
              <ItemMenuButton entry={entry} />
            </>
          }
        />
      }
      footer={
        <BottomActionBar>
          <Button label="Plan a meal" variant="soft" onPress={planMeal} />
          <Button label="Take out" onPress={() => takeOutItem(entry)} />
        </BottomActionBar>
      }
    >
      <ItemHero entry={entry} />
      <FreshnessCard entry={entry} onDiscard={() => discardItem(entry)} />
      <ItemFacts entry={entry} />
      <PlannedMealsSection itemId={id} />
      <LastChangeCaption item={entry.item} />
    </ScrollScreen>
  );
}

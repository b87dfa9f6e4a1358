import { useItemActions } from '@/components/inventory/hooks/useItemActions';
import type { ChoiceOption } from '@/components/ui/ChoiceSheet';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/useTime';
import { calculateDaysLeft, getExpiryStatus } from '@/lib/domain/expiry';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

type MenuOption = ChoiceOption<'moveItem' | 'discardItem' | 'deleteItem'>;

const MOVE_OPTION: MenuOption = {
  value: 'moveItem',
  label: 'Move',
  subtitle: 'All or part, to another place',
  icon: 'swap-horizontal-outline',
};
const DISCARD_OPTION: MenuOption = {
  value: 'discardItem',
  label: 'Throw away',
  subtitle: 'Counts as waste in History',
  icon: 'trash-outline',
};
const DELETE_OPTION: MenuOption = {
  value: 'deleteItem',
  label: 'Delete',
  subtitle: 'For mistakes. Counts as neither eaten nor wasted',
  icon: 'close-circle-outline',
  isDestructive: true,
};

export function ItemMenuButton({ entry }: { entry: InventoryEntry }) {
  const actions = useItemActions();
  const chooseOption = useChoice();
  const isExpired = getExpiryStatus(calculateDaysLeft(entry.bestBefore, useToday())) === 'expired';

  async function openMenu() {
    const actionName = await chooseOption({
      title: entry.name,
      options: isExpired
        ? [DISCARD_OPTION, MOVE_OPTION, DELETE_OPTION]
        : [MOVE_OPTION, DISCARD_OPTION, DELETE_OPTION],
    });
    if (actionName) await actions[actionName](entry);
  }

  return <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />;
}

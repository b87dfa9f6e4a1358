import { type ItemActions, useItemActions } from '@/components/inventory/hooks/useItemActions';
import type { ItemSelection } from '@/components/inventory/hooks/useItemSelection';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';

export function SelectionActionBar({ selection }: { selection: ItemSelection }) {
  const { discardItems, moveItems } = useItemActions();
  const isEmpty = selection.selectedEntries.length === 0;

  async function runAction(action: ItemActions['moveItems']) {
    if (await action(selection.selectedEntries)) selection.endSelection();
  }

  return (
    <BottomActionBar>
      <Button
        label="Throw away"
        variant="destructive"
        isDisabled={isEmpty}
        onPress={() => runAction(discardItems)}
      />
      <Button label="Move" isDisabled={isEmpty} onPress={() => runAction(moveItems)} />
    </BottomActionBar>
  );
}

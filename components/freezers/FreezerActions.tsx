import { useFreezerItems } from '@/components/freezers/hooks/useFreezerItems';
import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { closeRoute } from '@/components/ui/closeRoute';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { useFormatter } from '@/hooks/useFormatter';
import { useFreezers } from '@/hooks/useFreezers';
import type { Freezer } from '@/lib/domain/records/freezer';

export function FreezerActions({ freezer }: { freezer: Freezer }) {
  const { formatCount } = useFormatter();
  const freezers = useFreezers();
  const itemCount = useFreezerItems(freezer.id).length;
  const openForm = useOpenForm();
  const checkWriteAccess = useWriteGuard();
  const runCommands = useRunCommands();
  const askConfirmation = useConfirm();

  async function deleteFreezer() {
    if (!checkWriteAccess()) return;
    if (itemCount > 0) {
      await askConfirmation({
        title: `${freezer.name} still holds ${formatCount(itemCount, 'item')}`,
        message: REJECTION_MESSAGES.freezerNotEmpty,
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }

    const { id, name, compartments } = freezer;
    const isDeleted = await runCommands(
      [{ type: 'deleteFreezer', arguments: { freezer_id: id } }],
      {
        successMessage: `Deleted ${name}`,
        undoCommands: [
          { type: 'createFreezer', arguments: { id, name, compartments } },
          { type: 'reorderFreezers', arguments: { freezer_ids: freezers.map((each) => each.id) } },
        ],
      },
    );
    if (isDeleted) closeRoute();
  }

  return (
    <Section title="Manage">
      <RowGroup>
        <ListRow
          icon="create-outline"
          title="Rename freezer"
          onPress={() => openForm(`/freezers/name?freezerId=${freezer.id}`)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete freezer"
          isDestructive
          onPress={deleteFreezer}
        />
      </RowGroup>
    </Section>
  );
}

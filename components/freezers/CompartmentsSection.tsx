import { useFreezerItems } from '@/components/freezers/hooks/useFreezerItems';
import { moveId } from '@/components/freezers/moveId';
import { ReorderButtons } from '@/components/freezers/ReorderButtons';
import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useToast } from '@/components/ui/hooks/useToast';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Button } from '@/components/ui/Button';
import { LIMITS } from '@/constants/limits';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOwner } from '@/hooks/useHousehold';
import type { Compartment, Freezer } from '@/lib/domain/records/freezer';

export function CompartmentsSection({ freezer }: { freezer: Freezer }) {
  const { id: freezer_id, compartments } = freezer;
  const { formatCount } = useFormatter();
  const items = useFreezerItems(freezer_id);
  const isOwner = useIsOwner();
  const openForm = useOpenForm();
  const checkWriteAccess = useWriteGuard();
  const runCommands = useRunCommands();
  const chooseOption = useChoice();
  const showToast = useToast();

  function countItems({ id }: Compartment): number {
    return items.filter((item) => item.compartment_id === id).length;
  }

  function openNameForm(params: { compartmentId?: string }) {
    openForm({ pathname: '/freezers/compartment', params: { freezerId: freezer_id, ...params } });
  }

  function addCompartment() {
    if (compartments.length < LIMITS.compartmentCount) openNameForm({});
    else showToast({ message: REJECTION_MESSAGES.compartmentLimit });
  }

  function moveCompartment(index: number, step: 1 | -1) {
    const compartment_ids = moveId(compartments, index, step);
    void runCommands([{ type: 'reorderCompartments', arguments: { freezer_id, compartment_ids } }]);
  }

  function deleteCompartment(compartment: Compartment) {
    const compartment_ids = compartments.map(({ id }) => id);
    return runCommands(
      [{ type: 'deleteCompartment', arguments: { freezer_id, compartment_id: compartment.id } }],
      {
        successMessage: `Deleted ${compartment.name}`,
        // The items still carry the id, so adding it again puts them back.
        undoCommands: [
          { type: 'addCompartment', arguments: { freezer_id, compartment } },
          { type: 'reorderCompartments', arguments: { freezer_id, compartment_ids } },
        ],
      },
    );
  }

  async function openMenu(compartment: Compartment) {
    if (!checkWriteAccess()) return;
    const action = await chooseOption({
      title: compartment.name,
      options: [
        { value: 'rename', label: 'Rename', icon: 'create-outline' },
        {
          value: 'delete',
          label: 'Delete',
          subtitle: `Its items stay in ${freezer.name}.`,
          icon: 'trash-outline',
          isDestructive: true,
        },
      ],
    });
    if (action === 'rename') openNameForm({ compartmentId: compartment.id });
    if (action === 'delete') await deleteCompartment(compartment);
  }

  return (
    <Section title="Compartments">
      {compartments.length === 0 ? (
        <Card>
          <AppText tone="secondary">
            No compartments yet. Drawers, shelves and baskets make things quicker to find.
          </AppText>
        </Card>
      ) : (
        <RowGroup>
          {compartments.map((compartment, index) => (
            <ListRow
              key={compartment.id}
              icon="file-tray-outline"
              title={compartment.name}
              subtitle={formatCount(countItems(compartment), 'item')}
              onPress={isOwner ? () => openMenu(compartment) : undefined}
              action={
                isOwner &&
                compartments.length > 1 && (
                  <ReorderButtons
                    name={compartment.name}
                    index={index}
                    rowCount={compartments.length}
                    onMove={(step) => moveCompartment(index, step)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      {isOwner && compartments.length > 0 && (
        <AppText variant="caption" tone="secondary" align="center">
          Tap a compartment to rename or delete it.
        </AppText>
      )}
      {isOwner && (
        <Button variant="soft" icon="add" label="Add compartment" onPress={addCompartment} />
      )}
    </Section>
  );
}

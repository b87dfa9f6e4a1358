import { quoteText } from '@/components/import/importMessages';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { LIMITS } from '@/constants/limits';
import { useFreezers } from '@/hooks/useFreezers';
import { useIsOwner } from '@/hooks/useHousehold';
import type { FreezerAssignment } from '@/lib/transfer/preview/createLocationResolver';

type FreezerAssignmentCardProps = {
  assignments: readonly FreezerAssignment[];
  hasFreezerColumn: boolean;
  /** `freezerId` is null when the freezer is to be created. */
  onChoose: (key: string, freezerId: string | null) => void;
};

const NEW_FREEZER_VALUE = 'newFreezer';

/** Lets the user pick a freezer for the rows that name none, or one that does not exist. */
export function FreezerAssignmentCard({
  assignments,
  hasFreezerColumn,
  onChoose,
}: FreezerAssignmentCardProps) {
  const chooseOption = useChoice();
  const freezers = useFreezers();
  const isOwner = useIsOwner();

  async function changeFreezer({ key, sourceName, freezer }: FreezerAssignment) {
    const existingOptions = freezers.map(({ id, name }) => ({ value: id, label: name }));
    const newOptions =
      isOwner && sourceName
        ? [{ value: NEW_FREEZER_VALUE, label: `Create ${quoteText(sourceName)}` }]
        : [];
    const value = await chooseOption({
      title: 'Which freezer?',
      options: [...existingOptions, ...newOptions],
      selectedValue: freezer.isNew ? NEW_FREEZER_VALUE : freezer.id,
    });
    if (value !== null) onChoose(key, value === NEW_FREEZER_VALUE ? null : value);
  }

  function getTitle({ sourceName }: FreezerAssignment): string {
    if (sourceName) return quoteText(sourceName);
    return hasFreezerColumn ? 'Rows with no freezer' : 'Put it all in';
  }

  return (
    <RowGroup>
      {assignments.slice(0, LIMITS.freezerCount).map((assignment) => (
        <ListRow
          key={assignment.key}
          icon="cube-outline"
          title={getTitle(assignment)}
          value={assignment.freezer.isNew ? 'New freezer' : assignment.freezer.name}
          subtitle={
            assignment.sourceName && !isOwner ? 'Only the owner can add a freezer.' : undefined
          }
          onPress={() => void changeFreezer(assignment)}
        />
      ))}
    </RowGroup>
  );
}

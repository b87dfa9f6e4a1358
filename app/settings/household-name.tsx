import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { NameForm } from '@/components/household/NameForm';
import { useHousehold } from '@/hooks/useHousehold';
import { householdNameSchema } from '@/lib/domain/records/household';

export default function HouseholdNameScreen() {
  const householdName = useHousehold((state) => state.household.name);
  const runCommands = useRunCommands();

  return (
    <NameForm
      title="Household"
      label="Household name"
      initialName={householdName}
      nameSchema={householdNameSchema}
      onSave={({ name, showError }) =>
        runCommands([{ type: 'editHousehold', arguments: { name } }], { onRejection: showError })
      }
    />
  );
}

import { NameForm } from '@/components/household/NameForm';
import { useHousehold } from '@/hooks/useHousehold';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { displayNameSchema } from '@/lib/domain/records/userProfile';

export default function DisplayNameScreen() {
  const displayName = useHousehold((state) => state.profile.display_name);
  const session = useSession();
  const runRequest = useRequest();

  return (
    <NameForm
      title="Your name"
      label="Display name"
      hint="The others see this name in Members and History."
      initialName={displayName}
      nameSchema={displayNameSchema}
      onSave={({ name, showError }) => runRequest(() => session.updateDisplayName(name), showError)}
    />
  );
}

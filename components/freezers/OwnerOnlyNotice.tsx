import { Banner } from '@/components/ui/Banner';
import { useHousehold } from '@/hooks/useHousehold';

export function OwnerOnlyNotice() {
  const owner = useHousehold((state) => state.members.find(({ role }) => role === 'owner'));
  const ownerName = owner ? `${owner.display_name}, the owner,` : 'the owner';

  return (
    <Banner
      tone="primary"
      icon="information-circle"
      message={`Only ${ownerName} can change freezers and compartments.`}
    />
  );
}

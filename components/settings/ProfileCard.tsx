import { router } from 'expo-router';

import { Avatar } from '@/components/settings/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useHousehold } from '@/hooks/useHousehold';

export function ProfileCard() {
  const profile = useHousehold((state) => state.profile);

  return (
    <RowGroup>
      <ListRow
        aria-label={`${profile.display_name}, ${profile.email}. Change your name`}
        leading={<Avatar displayName={profile.display_name} size={48} />}
        title={profile.display_name}
        subtitle={profile.email}
        onPress={() => router.navigate('/settings/display-name')}
      />
    </RowGroup>
  );
}

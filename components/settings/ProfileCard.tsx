import { router } from 'expo-router';

import { Avatar } from '@/components/settings/Avatar';
import { AppText } from '@/components/ui/AppText';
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
        onPress={() => router.navigate('/settings/display-name')}
      >
        <AppText variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}

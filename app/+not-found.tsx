import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSessionState } from '@/hooks/useSession';

export default function NotFoundScreen() {
  const { status } = useSessionState();

  return (
    <ScrollScreen>
      <EmptyState
        artworkId="magnifying-glass-tilted-left"
        title="Nothing here"
        message="That link doesn’t lead anywhere in Rimfrost."
        action={{
          label: 'Go to the start',
          onPress: () => router.dismissTo(status === 'inHousehold' ? '/' : '/welcome'),
        }}
      />
    </ScrollScreen>
  );
}

import { closeRoute } from '@/components/ui/closeRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';

export function SubscribedScreen() {
  return (
    <ScrollScreen header={<StackHeader leading="close" />}>
      <EmptyState
        artworkId="party-popper"
        title="You’re subscribed"
        message="Everyone in your household can make changes. Thank you for using Rimfrost."
        action={{ label: 'Continue', onPress: closeRoute }}
      />
    </ScrollScreen>
  );
}

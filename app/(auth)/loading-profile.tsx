import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { AccountLinks } from '@/components/auth/AccountLinks';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSession, useSessionState } from '@/hooks/useSession';

export default function LoadingProfileScreen() {
  const session = useSession();
  const sessionState = useSessionState();
  const runRequestWithToast = useRequestWithToast();

  if (sessionState.status === 'loadingProfile' && sessionState.hasFailed) {
    return (
      <ScrollScreen>
        <ErrorState
          icon="cloud-offline-outline"
          title="Can’t reach your household"
          message="Signing in needs a connection. Check your network and try again."
          onRetry={() => runRequestWithToast(session.refreshUser)}
        />
        <AccountLinks />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={<TabHeader title="Rimfrost" subtitle="Finding your household…" />}>
      <SkeletonRows />
    </ScrollScreen>
  );
}

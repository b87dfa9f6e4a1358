import { router } from 'expo-router';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { useSignOut } from '@/components/auth/hooks/useSignOut';
import { describeDeparture } from '@/components/settings/describeDeparture';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { useSession } from '@/hooks/useSession';

export function AccountSection() {
  const session = useSession();
  const { store } = useHouseholdClient();
  const { formatCount } = useFormatter();
  const askConfirmation = useConfirm();
  const runRequestWithToast = useRequestWithToast();
  const signOut = useSignOut();

  function describeUnsyncedEdits(): string | null {
    const { pendingMutations, failedEdits } = store.getState();
    const editCount = pendingMutations.length + failedEdits.length;
    if (editCount === 0) return null;
    return `${formatCount(editCount, 'change has', 'changes have')} not synced and will be lost.`;
  }

  async function leaveHousehold() {
    const state = store.getState();
    const hasOtherMembers = state.members.length > 1;
    const isConfirmed = await askConfirmation({
      title: `Leave ${state.household.name}?`,
      message: [
        hasOtherMembers && 'You will need an invite code to see its freezers again.',
        describeDeparture(state),
        describeUnsyncedEdits(),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: hasOtherMembers ? 'Leave' : 'Leave and delete',
      isDestructive: true,
    });
    if (isConfirmed) await runRequestWithToast(session.leaveHousehold);
  }

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          hasChevron={false}
          onPress={() => signOut(describeUnsyncedEdits())}
        />
        <ListRow
          icon="person-remove-outline"
          title="Leave household"
          isDestructive
          onPress={leaveHousehold}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { Avatar } from '@/components/settings/Avatar';
import { InviteCard } from '@/components/settings/InviteCard';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold, useIsOwner } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { UserProfile } from '@/lib/domain/records/userProfile';

export function MembersSection() {
  const { backend } = useServices();
  const { formatCount } = useFormatter();
  const members = useHousehold((state) => state.members);
  const userId = useHousehold((state) => state.profile.id);
  const isOwner = useIsOwner();
  const askConfirmation = useConfirm();
  const runRequestWithToast = useRequestWithToast();

  async function removeMember({ id, display_name }: UserProfile) {
    const isConfirmed = await askConfirmation({
      title: `Remove ${display_name}?`,
      message: 'They lose access to the freezers, and the invite code is replaced.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequestWithToast(
      () => backend.callFunction('removeMember', { userId: id }),
      `${display_name} was removed`,
    );
  }

  return (
    <Section title="Members" detail={formatCount(members.length, 'person', 'people')}>
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar displayName={member.display_name} />}
            title={member.id === userId ? `${member.display_name} (you)` : member.display_name}
            subtitle={member.role === 'owner' ? 'Owner' : 'Member'}
            action={
              isOwner &&
              member.id !== userId && (
                <IconButton
                  icon="person-remove-outline"
                  label={`Remove ${member.display_name}`}
                  variant="plain"
                  tone="expired"
                  onPress={() => void removeMember(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <InviteCard />
    </Section>
  );
}

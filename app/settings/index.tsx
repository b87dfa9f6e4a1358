import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { NotificationSection } from '@/components/notifications/NotificationSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { HouseholdSection } from '@/components/settings/HouseholdSection';
import { MembersSection } from '@/components/settings/MembersSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';

export default function SettingsScreen() {
  const refreshControl = useRefreshControl();

  return (
    <ScrollScreen header={<StackHeader title="Settings" />} refreshControl={refreshControl}>
      <ProfileCard />
      <HouseholdSection />
      <MembersSection />
      <SubscriptionSection />
      <NotificationSection />
      <DataSection />
      <AboutSection />
      <AccountSection />
    </ScrollScreen>
  );
}

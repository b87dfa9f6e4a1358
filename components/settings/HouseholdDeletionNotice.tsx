import { describeDeparture } from '@/components/settings/describeDeparture';
import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useHousehold } from '@/hooks/useHousehold';

/** What deleting the account does to the user's household. */
export function HouseholdDeletionNotice() {
  const departureMessage = useHousehold(describeDeparture);
  const isSubscribed = useEntitlement().status === 'active';

  return (
    <>
      <Banner tone="primary" icon="home-outline" message={departureMessage} />
      {isSubscribed && (
        <Banner
          tone="expiring"
          icon="card-outline"
          message="If you pay for the subscription, the store keeps billing you until you cancel it in the App Store or Google Play."
        />
      )}
    </>
  );
}

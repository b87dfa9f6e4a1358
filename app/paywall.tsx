import { BenefitList } from '@/components/subscription/BenefitList';
import { useBillingStatus } from '@/components/subscription/hooks/useBillingStatus';
import { OfferSection } from '@/components/subscription/OfferSection';
import { PaywallHero } from '@/components/subscription/PaywallHero';
import { PurchaseBar } from '@/components/subscription/PurchaseBar';
import { QueuedEditsBanner } from '@/components/subscription/QueuedEditsBanner';
import { SubscribedScreen } from '@/components/subscription/SubscribedScreen';
import { SubscriptionTerms } from '@/components/subscription/SubscriptionTerms';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useEntitlement } from '@/hooks/useEntitlement';

export default function PaywallScreen() {
  const entitlement = useEntitlement();
  const { query, reloadStatus } = useBillingStatus();
  if (entitlement.status === 'active') return <SubscribedScreen />;

  const offer = 'offer' in query ? query.offer : null;
  return (
    <ScrollScreen
      header={<StackHeader leading="close" />}
      footer={<PurchaseBar hasOffer={offer !== null} />}
    >
      <PaywallHero />
      <QueuedEditsBanner />
      {/* The price comes before the benefits, so that it shows without scrolling on any phone. */}
      <OfferSection query={query} onRetry={reloadStatus} />
      <BenefitList />
      <SubscriptionTerms offer={offer} />
    </ScrollScreen>
  );
}

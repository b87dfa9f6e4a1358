import type { BillingQuery } from '@/components/subscription/hooks/useBillingStatus';
import { OfferCard } from '@/components/subscription/OfferCard';
import { Banner } from '@/components/ui/Banner';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

export function OfferSection({ query, onRetry }: { query: BillingQuery; onRetry(): unknown }) {
  switch (query.state) {
    case 'loading':
      return <SkeletonRows rowCount={1} />;
    case 'failed':
      return (
        <Banner
          tone="expiring"
          icon="cloud-offline-outline"
          message="The store can’t be reached, so the price isn’t available."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
    case 'unavailable':
      return (
        <Banner
          tone="expiring"
          icon="information-circle-outline"
          message="Purchases aren’t available in this version of Rimfrost. You can export your list from Settings at any time."
        />
      );
    default:
      return <OfferCard offer={query.offer} />;
  }
}

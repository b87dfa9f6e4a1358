import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { BILLING_STORE } from '@/components/subscription/billingStore';
import { useHasEverSubscribed } from '@/components/subscription/hooks/useHasEverSubscribed';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { formatDaysLeft } from '@/lib/domain/expiry';

export function SubscriptionSection() {
  const entitlement = useEntitlement();
  const hasEverSubscribed = useHasEverSubscribed();
  const { formatDate } = useFormatter();
  const runRequestWithToast = useRequestWithToast();

  return (
    <Section title="Subscription">
      <RowGroup>
        {entitlement.status === 'trial' && (
          <ListRow
            leading={<IconTile icon="time-outline" />}
            title="Trial"
            subtitle={`Free until ${formatDate(entitlement.endsAt, 'dayMonthLong')}`}
            trailing={<Badge label={formatDaysLeft(entitlement.daysLeft)} tone="primary" />}
          />
        )}
        {entitlement.status === 'active' && (
          <ListRow
            leading={<IconTile icon="checkmark-circle-outline" tone="fresh" />}
            title="Subscribed"
            subtitle="Covers the whole household"
            trailing={<Badge label="Active" tone="fresh" />}
          />
        )}
        {entitlement.status === 'expired' && (
          <ListRow
            leading={<IconTile icon="lock-closed-outline" tone="expiring" />}
            title={hasEverSubscribed ? 'Subscription ended' : 'Trial ended'}
            subtitle="You can read and export, but not edit"
          />
        )}
        {entitlement.status !== 'active' && (
          <ListRow
            icon="sparkles-outline"
            title="Subscribe"
            onPress={() => router.navigate('/paywall')}
          />
        )}
        {hasEverSubscribed && (
          <ListRow
            role="link"
            icon="card-outline"
            title="Manage subscription"
            subtitle="Whoever pays can change or cancel it"
            accessory={<Icon name="open-outline" size={18} tone="secondary" />}
            onPress={() => runRequestWithToast(() => openURL(BILLING_STORE.subscriptionsUrl))}
          />
        )}
      </RowGroup>
    </Section>
  );
}

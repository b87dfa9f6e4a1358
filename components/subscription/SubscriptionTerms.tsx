import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { BILLING_STORE } from '@/components/subscription/billingStore';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { SubscriptionOffer } from '@/lib/services/Billing';

export function SubscriptionTerms({ offer }: { offer: SubscriptionOffer | null }) {
  const { legalLinks } = useServices();
  const runRequestWithToast = useRequestWithToast();
  const links = [
    { label: 'Privacy policy', url: legalLinks.privacyPolicyUrl },
    { label: 'Terms of use', url: legalLinks.termsUrl },
  ];

  return (
    <View>
      {offer && (
        <AppText variant="small" tone="secondary" align="center">
          {`Your ${BILLING_STORE.name} account is charged ${offer.formattedPrice} now and then every ${offer.period}, unless you cancel there at least 24 hours before it renews.`}
        </AppText>
      )}
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            aria-label={label}
            onPress={() => runRequestWithToast(() => openURL(url))}
            style={styles.link}
          >
            <AppText variant="smallStrong" tone="primary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  link: { justifyContent: 'center' },
});

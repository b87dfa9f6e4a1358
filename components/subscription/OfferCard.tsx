import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { SubscriptionOffer } from '@/lib/services/Billing';

/** The stores require the title, the length and, most prominently, the billed amount. */
export function OfferCard({ offer }: { offer: SubscriptionOffer }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{offer.title}</AppText>
        <AppText variant="caption" tone="secondary">
          {`1 ${offer.period}, renews automatically`}
        </AppText>
      </View>
      <View>
        <AppText variant="title" tone="primary" align="right">
          {offer.formattedPrice}
        </AppText>
        <AppText variant="small" tone="secondary" align="right">
          {`per ${offer.period}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));

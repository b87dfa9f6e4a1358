import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasEverSubscribed } from '@/components/subscription/hooks/useHasEverSubscribed';
import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { SPACING } from '@/constants/theme';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';

/** On a shorter screen the picture would push the text under the price. */
const MIN_HEIGHT_FOR_PICTURE = 700;

export function PaywallHero() {
  const entitlement = useEntitlement();
  const hasEverSubscribed = useHasEverSubscribed();
  const { formatCount } = useFormatter();
  const { height } = useWindowDimensions();
  const message =
    entitlement.status === 'trial'
      ? `Your trial has ${formatCount(entitlement.daysLeft, 'day')} left. After that, making changes needs a subscription. If you subscribe now, you pay from today.`
      : `Your ${hasEverSubscribed ? 'subscription' : 'trial'} has ended. You can still read everything. Subscribe to make changes.`;

  return (
    <View style={styles.hero}>
      {height >= MIN_HEIGHT_FOR_PICTURE && (
        <View aria-hidden style={styles.picture}>
          <Artwork artworkId="broccoli" size={38} style={styles.outerLeft} />
          <Artwork artworkId="blueberries" size={46} style={styles.innerLeft} />
          <Image source={require('@/assets/generated/brand/logo.png')} style={styles.logo} />
          <Artwork artworkId="strawberry" size={46} style={styles.innerRight} />
          <Artwork artworkId="fish" size={38} style={styles.outerRight} />
        </View>
      )}
      <AppText role="heading" variant="largeTitle" align="center">
        Keep wasting less
      </AppText>
      <AppText variant="label" tone="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: SPACING.xs },
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
  },
  logo: { width: 84, height: 84 },
  outerLeft: { transform: [{ translateY: 18 }, { rotate: '-14deg' }] },
  innerLeft: { transform: [{ translateY: -10 }, { rotate: '-6deg' }] },
  innerRight: { transform: [{ translateY: -10 }, { rotate: '10deg' }] },
  outerRight: { transform: [{ translateY: 18 }, { rotate: '8deg' }] },
  message: { maxWidth: 320 },
});

import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { SPACING } from '@/constants/theme';

const FULL_HEIGHT = 280;
const LOGO_SIZE = 132;
/** The height that the title and the sign-in form need under the picture. */
const FORM_HEIGHT = 500;

const FOODS = [
  { artworkId: 'broccoli', size: 56, left: '8%', top: '80%', rotate: '-12deg' },
  { artworkId: 'blueberries', size: 60, left: '13%', top: '40%', rotate: '8deg' },
  { artworkId: 'cut-of-meat', size: 52, left: '33%', top: '14%', rotate: '-10deg' },
  { artworkId: 'strawberry', size: 48, left: '65%', top: '12%', rotate: '12deg' },
  { artworkId: 'fish', size: 62, left: '85%', top: '36%', rotate: '-8deg' },
  { artworkId: 'pie', size: 60, left: '90%', top: '80%', rotate: '8deg' },
] as const;

export function WelcomeHero() {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, Math.max(0.55, (height - FORM_HEIGHT) / FULL_HEIGHT));

  return (
    <View style={styles.hero}>
      <View aria-hidden style={[styles.picture, { height: FULL_HEIGHT * scale }]}>
        {FOODS.map(({ artworkId, size, left, top, rotate }) => (
          <View key={artworkId} style={[styles.food, { left, top, transform: [{ rotate }] }]}>
            <Artwork artworkId={artworkId} size={size * scale} />
          </View>
        ))}
        <Image
          source={require('@/assets/generated/brand/logo.png')}
          style={{ width: LOGO_SIZE * scale, height: LOGO_SIZE * scale }}
        />
      </View>
      <AppText role="heading" variant="display" align="center">
        Rimfrost
      </AppText>
      <AppText tone="secondary" align="center">
        Know what’s in the freezer. Waste&nbsp;less&nbsp;of&nbsp;it.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: SPACING.md },
  picture: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.gutter,
    marginBottom: SPACING.lg,
  },
  // A box without size centers the artwork on its position.
  food: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { RecipeImage } from '@/components/recipes/RecipeImage';
import { AppText } from '@/components/ui/AppText';
import { useScrollContentStyle } from '@/components/ui/hooks/useScrollContentStyle';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { Recipe } from '@/lib/domain/recipe';

type RecipeHeroScreenProps = { recipe: Recipe; footer: ReactNode; children: ReactNode };

/** The scroll offset at which the image is gone and the title has reached the header. */
const COLLAPSE_OFFSET = 180;
const TITLE_FADE_DISTANCE = 40;

/** The image shrinks and fades as it scrolls away, and the header takes over the title. */
export function RecipeHeroScreen({ recipe, footer, children }: RecipeHeroScreenProps) {
  const contentStyle = useScrollContentStyle({ footer });
  const isMotionReduced = useReducedMotion();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const heroStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : scrollOffset.get();
    const progress = interpolate(offset, [0, COLLAPSE_OFFSET], [0, 1], 'clamp');
    return { opacity: 1 - progress ** 2, transform: [{ scale: 1 - progress }] };
  });
  const headerTitleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [COLLAPSE_OFFSET, COLLAPSE_OFFSET + TITLE_FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  const header = (
    <View>
      <StackHeader />
      <Animated.View aria-hidden style={[styles.headerTitle, headerTitleStyle]}>
        <AppText variant="heading" align="center" numberOfLines={1}>
          {recipe.title}
        </AppText>
      </Animated.View>
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={contentStyle}
      >
        <Animated.View style={[styles.hero, heroStyle]}>
          <RecipeImage recipe={recipe} />
        </Animated.View>
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          {recipe.title}
        </AppText>
        {children}
      </Animated.ScrollView>
    </Screen>
  );
}

const HEADER_BUTTON_CLEARANCE = SPACING.gutter + SIZES.touchTarget + SPACING.sm;

const styles = StyleSheet.create({
  headerTitle: {
    position: 'absolute',
    left: HEADER_BUTTON_CLEARANCE,
    right: HEADER_BUTTON_CLEARANCE,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hero: { overflow: 'hidden', borderRadius: RADII.sheet, transformOrigin: 'bottom' },
  title: { paddingHorizontal: SPACING.xs },
});

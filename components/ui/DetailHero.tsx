import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type DetailHeroProps = Pick<ComponentProps<typeof ArtworkTile>, 'artworkId' | 'category'> & {
  title: string;
  subtitle: string;
  children?: ReactNode;
};

const ARTWORK_SIZE = 128;
/** A longer title takes the smaller variant, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function DetailHero({ title, subtitle, children, ...artworkProps }: DetailHeroProps) {
  const styles = useStyles();

  return (
    <View style={styles.hero}>
      <ArtworkTile {...artworkProps} size={ARTWORK_SIZE} style={styles.artwork} />
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        align="center"
      >
        {title}
      </AppText>
      <AppText tone="secondary" align="center">
        {subtitle}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hero: { alignItems: 'center', paddingBottom: SPACING.xs },
  artwork: {
    marginBottom: SPACING.sm,
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));

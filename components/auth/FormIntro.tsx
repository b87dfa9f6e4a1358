import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import type { InterfaceArtworkId } from '@/constants/artwork';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface FormIntroProps {
  artworkId: InterfaceArtworkId;
  title: string;
  children: ReactNode;
}

export function FormIntro({ artworkId, title, children }: FormIntroProps) {
  const styles = useStyles();

  return (
    <View style={styles.intro}>
      <ArtworkTile artworkId={artworkId} size={88} style={styles.picture} />
      <AppText role="heading" variant="largeTitle" align="center">
        {title}
      </AppText>
      <AppText tone="secondary" align="center" style={styles.message}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  intro: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
  picture: { marginBottom: SPACING.md, backgroundColor: colors.surface },
  message: { maxWidth: 340 },
}));

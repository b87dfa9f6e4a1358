import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { Button, type LabeledAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { InterfaceArtworkId } from '@/constants/artwork';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type EmptyStateProps = {
  /** The picture; without it, `icon` is shown. */
  artworkId?: InterfaceArtworkId;
  icon?: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
};

export function EmptyState({
  artworkId,
  icon = 'snow-outline',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {artworkId ? <Artwork artworkId={artworkId} size={68} /> : <Icon name={icon} size={52} />}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="soft" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  picture: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: SPACING.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: 10, marginTop: SPACING.md },
}));

import { StyleSheet, View } from 'react-native';

import { usePurchase } from '@/components/subscription/hooks/usePurchase';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { SPACING } from '@/constants/theme';

export function PurchaseBar({ hasOffer }: { hasOffer: boolean }) {
  const { pendingAction, errorMessage, runAction } = usePurchase();

  return (
    <BottomActionBar>
      <View style={styles.column}>
        <FormError message={errorMessage ?? undefined} />
        <Button
          label="Subscribe"
          isDisabled={!hasOffer || pendingAction === 'restore'}
          onPress={() => runAction('subscribe')}
        />
        <Button
          label="Restore purchases"
          variant="text"
          size="small"
          isDisabled={!hasOffer || pendingAction === 'subscribe'}
          onPress={() => runAction('restore')}
        />
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.sm } });

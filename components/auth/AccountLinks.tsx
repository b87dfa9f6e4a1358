import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

/** The ways out for a user who has an account but no household, and so no Settings. */
export function AccountLinks() {
  const session = useSession();
  const runRequestWithToast = useRequestWithToast();
  const askConfirmation = useConfirm();

  async function signOut() {
    // An expired sign-in leaves its queue in storage, which is not read before the profile.
    const isConfirmed =
      session.store.getState().status !== 'loadingProfile' ||
      (await askConfirmation({
        title: 'Sign out?',
        message: 'Any changes that haven’t synced will be lost.',
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
    if (isConfirmed) await runRequestWithToast(() => session.signOut());
  }

  return (
    <View style={styles.links}>
      <Button variant="text" size="small" label="Sign out" onPress={signOut} />
      <Button
        variant="text"
        size="small"
        label="Delete account"
        onPress={() => router.navigate('/delete-account')}
      />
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
});

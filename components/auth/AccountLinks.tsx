import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useSignOut } from '@/components/auth/hooks/useSignOut';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

/** The ways out for a user who has an account but no household, and so no Settings. */
export function AccountLinks() {
  const session = useSession();
  const signOut = useSignOut();

  function describeUnsyncedEdits(): string | null {
    // An expired sign-in leaves its queue in storage, which is not read before the profile.
    const mayHaveQueue = session.store.getState().status === 'loadingProfile';
    return mayHaveQueue ? 'Any changes that haven’t synced will be lost.' : null;
  }

  return (
    <View style={styles.links}>
      <Button
        variant="text"
        size="small"
        label="Sign out"
        onPress={() => signOut(describeUnsyncedEdits())}
      />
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

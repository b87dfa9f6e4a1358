import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

/** The ways out for a user who has an account but no household, and so no Settings. */
export function AccountLinks() {
  const session = useSession();
  const runRequest = useRequestWithToast();

  return (
    <View style={styles.links}>
      <Button
        variant="text"
        size="small"
        label="Sign out"
        onPress={() => runRequest(() => session.signOut())}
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

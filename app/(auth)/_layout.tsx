import { Stack } from 'expo-router';

import { useSessionState } from '@/hooks/useSession';

export default function AuthLayout() {
  const { status } = useSessionState();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="register" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'unconfirmed'}>
        <Stack.Screen name="check-mail" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'loadingProfile'}>
        <Stack.Screen name="loading-profile" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'noHousehold'}>
        <Stack.Screen name="household-setup" />
      </Stack.Protected>
    </Stack>
  );
}

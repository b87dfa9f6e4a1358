import { router } from 'expo-router';

import { SignInForm } from '@/components/auth/SignInForm';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSessionState } from '@/hooks/useSession';

export default function WelcomeScreen() {
  const sessionState = useSessionState();

  return (
    <FormScreen>
      <WelcomeHero />
      {sessionState.status === 'signedOut' && sessionState.hasExpired && (
        <Banner
          tone="expiring"
          icon="time-outline"
          message="Sign in again. Your unsynced changes are kept."
        />
      )}
      <SignInForm />
      <Button
        variant="soft"
        label="Create an account"
        onPress={() => router.navigate('/register')}
      />
    </FormScreen>
  );
}

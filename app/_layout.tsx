import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { HouseholdEffects } from '@/components/app/HouseholdEffects';
import { RootNavigator } from '@/components/app/RootNavigator';
import { RouteLogger } from '@/components/errors/RouteLogger';
import { useAppFonts } from '@/components/ui/hooks/useAppFonts';
import { UiProvider } from '@/components/ui/UiProvider';
import { useSessionState } from '@/hooks/useSession';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

/** A link or a notification that opens a stack screen from a cold start has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const { status } = useSessionState();
  const isReady = areFontsReady && status !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProvider>
      <RootNavigator />
      <RouteLogger />
      {status === 'inHousehold' && <HouseholdEffects />}
    </UiProvider>
  );
}

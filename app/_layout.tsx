import { RootNavigator } from '@/components/app/RootNavigator';
import { useAppFonts } from '@/components/ui/hooks/useAppFonts';
import { UiProvider } from '@/components/ui/UiProvider';
import { useSessionState } from '@/hooks/useSession';

/** A link or a notification that opens a stack screen from a cold start has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const { status } = useSessionState();

  // The splash screen stays until a navigator mounts.
  if (!areFontsReady || status === 'starting') return null;
  return (
    <UiProvider>
      <RootNavigator />
    </UiProvider>
  );
}

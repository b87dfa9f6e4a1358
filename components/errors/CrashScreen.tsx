import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { UiProvider } from '@/components/ui/UiProvider';
import { useServices } from '@/hooks/useServices';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <UiProvider>
      {/* The household's banners need the navigator, and may be what failed. */}
      <ScreenBannerContext value={null}>
        <ScrollScreen>
          <EmptyState
            artworkId="cloud-with-snow"
            title="Something went wrong"
            message="Everything you’ve saved is safe. If this keeps happening, close Rimfrost and open it again."
            action={{ label: 'Try again', onPress: retry }}
          />
        </ScrollScreen>
      </ScreenBannerContext>
    </UiProvider>
  );
}

import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/DialogProvider';

export const SHEET_HOST_NAME = 'sheets';

/** Hides the route's content from screen readers until the returned function is called. */
export const CoverRouteContext = createContext<(() => () => void) | null>(null);

/**
 * The `screenLayout` of the root stack. iOS presents a modal route in its own view controller,
 * above everything else in the React tree and with its own insets, so each route hosts its sheets
 * and measures its safe area.
 */
export function renderRouteLayout({ children }: { children: ReactNode }) {
  return <RouteLayout>{children}</RouteLayout>;
}

function RouteLayout({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const coverRoute = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SafeAreaProvider>
      <CoverRouteContext value={coverRoute}>
        <PortalProvider shouldAddRootHost={false}>
          <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
          <DialogHost />
          <PortalHost name={SHEET_HOST_NAME} />
        </PortalProvider>
      </CoverRouteContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

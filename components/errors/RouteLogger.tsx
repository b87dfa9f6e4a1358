import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Tells a crash report which screens led to it. Segments are file names, without ids. */
export function RouteLogger() {
  const { crashReporter } = useServices();
  const routeName = useSegments().join('/');
  useEffect(() => crashReporter.logMessage(`Opened /${routeName}`), [crashReporter, routeName]);
  return null;
}

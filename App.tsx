import { ExpoRoot } from 'expo-router';

import { type AppDependencies, AppProvider } from '@/components/app/AppProvider';

const routes = require.context('./app');

export function App(dependencies: AppDependencies) {
  return (
    <AppProvider {...dependencies}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}

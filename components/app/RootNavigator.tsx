import { Stack } from 'expo-router';

import { renderRouteLayout } from '@/components/ui/RouteLayout';
import { useSessionState } from '@/hooks/useSession';

// A route that is missing from these lists would be reachable without a household.
const PUSHED_ROUTES = [
  '(tabs)',
  'items/[id]/index',
  'meals/[id]/index',
  'meals/[id]/recipes',
  'recipes/[id]/index',
  'freezers/index',
  'freezers/[id]',
  'history',
  'failed-edits',
  'settings/index',
  'settings/credits',
];

const MODAL_ROUTES = [
  'items/new',
  'items/[id]/edit',
  'items/[id]/remove',
  'items/[id]/move',
  'food-types/new',
  'food-types/[id]',
  'meals/new',
  'meals/[id]/edit',
  'recipes/[id]/cook',
  'stock-rules/new',
  'stock-rules/[id]',
  'freezers/name',
  'freezers/compartment',
  'import',
  'paywall',
  'settings/household-name',
  'settings/display-name',
];

export function RootNavigator() {
  const { status } = useSessionState();
  const isInHousehold = status === 'inHousehold';

  return (
    <Stack screenLayout={renderRouteLayout} screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isInHousehold}>
        {PUSHED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isInHousehold}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedOut'}>
        <Stack.Screen name="delete-account" options={{ presentation: 'modal' }} />
      </Stack.Protected>
    </Stack>
  );
}

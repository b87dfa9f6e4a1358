import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { renderRouter } from 'expo-router/testing-library';
import { type ComponentType } from 'react';

import { FormScreen } from '@/components/ui/FormScreen';
import { renderRouteLayout } from '@/components/ui/RouteLayout';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { TabBar } from '@/components/ui/TabBar';
import { UiProvider } from '@/components/ui/UiProvider';

function RootLayout() {
  return (
    <UiProvider>
      <Stack screenLayout={renderRouteLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="modal" options={{ presentation: 'modal' }} />
      </Stack>
    </UiProvider>
  );
}

function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ title: 'First' }} />
      <Tabs.Screen name="second" options={{ title: 'Second' }} />
    </Tabs>
  );
}

/** Renders the content in a modal route above two empty tabs, without a session. */
export function renderModal(ModalContent: ComponentType) {
  const view = renderRouter({
    _layout: RootLayout,
    '(tabs)/_layout': TabsLayout,
    '(tabs)/index': () => <Screen />,
    '(tabs)/second': () => <Screen />,
    modal: () => (
      <FormScreen header={<StackHeader leading="close" />}>
        <ModalContent />
      </FormScreen>
    ),
  });
  act(() => router.push('/modal'));
  return view;
}

/** Unlike `userEvent`, this runs on the fake timers of `renderRouter`, and presses a busy button. */
export async function fireButtonPress(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

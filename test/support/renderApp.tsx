import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProvider } from '@/components/app/AppProvider';
import { fakeAppState } from '@/test/fakes/fakeAppState';
import { createDevice, type Device, type DeviceOptions } from '@/test/support/createDevice';
import {
  createTestHousehold,
  createTestMember,
  type TestHouseholdOptions,
} from '@/test/support/createTestHousehold';

interface HouseholdAppOptions extends TestHouseholdOptions, Omit<DeviceOptions, 'account'> {
  initialUrl?: string;
  role?: 'owner' | 'member';
}

/** Renders the app's real routes. Only one device at a time can have a screen. */
export async function renderApp(device: Device, initialUrl = '/'): Promise<void> {
  function Wrapper({ children }: PropsWithChildren) {
    // renderRouter has just selected fake timers, on which no request to an emulator completes.
    jest.useRealTimers();
    return (
      <AppProvider services={device.getServices()} session={device.getSession()}>
        {children}
      </AppProvider>
    );
  }

  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  // Flushes the effects that load the fonts and the preferences.
  await act(async () => {});
}

/** Creates a household, and renders the app on a device that has signed in and pulled it. */
export async function renderHouseholdApp(options: HouseholdAppOptions = {}) {
  const { householdId, owner } = await createTestHousehold(options);
  const account = options.role === 'member' ? await createTestMember(householdId) : owner;
  const device = await createDevice({ ...options, account });
  await renderApp(device, options.initialUrl);
  return { householdId, owner, account, device };
}

/** Closes the app and opens it again. */
export async function restartApp(device: Device, initialUrl = '/'): Promise<void> {
  screen.unmount();
  await device.restart();
  await renderApp(device, initialUrl);
}

/** Reports a return to the foreground, which also makes the app read the device's clock. */
export async function resumeApp(): Promise<void> {
  await act(async () => fakeAppState.emitChange('active'));
}

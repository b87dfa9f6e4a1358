import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildItem } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const RENDER_ERROR = new Error('The paywall failed to render');

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => consoleError.mockRestore());

async function openFailingScreen() {
  const legalLinks = {
    get termsUrl() {
      throw RENDER_ERROR;
    },
  };
  const app = await renderHouseholdApp({
    records: { items: [buildItem()] },
    services: { legalLinks },
  });
  act(() => router.navigate('/paywall'));
  await screen.findByText('Something went wrong');
  return app;
}

test('a screen that fails to render is reported', async () => {
  const { device } = await openFailingScreen();

  expect(device.crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('Try again returns to Inventory', async () => {
  await openFailingScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Minced beef')).toBeOnTheScreen();
});

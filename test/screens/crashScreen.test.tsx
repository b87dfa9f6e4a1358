import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildItem } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

test('a screen that fails to render is reported, and Try again returns to Inventory', async () => {
  const error = new Error('The paywall failed to render');
  const legalLinks = {
    get termsUrl() {
      throw error;
    },
  };
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const records = { items: [buildItem()] };
  const { device } = await renderHouseholdApp({ records, services: { legalLinks } });

  act(() => router.navigate('/paywall'));
  await screen.findByText('Something went wrong');
  await pressButton('Try again');

  expect(await screen.findByText('Minced beef')).toBeOnTheScreen();
  expect(device.crashReporter.errors).toEqual([error]);
  consoleError.mockRestore();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { readRecords } from '@/dev/seed/households';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const OFFLINE_MESSAGE = 'Offline — changes will sync';

test('acceptance check 10: an item added in airplane mode shows at once and syncs later', async () => {
  const { device, householdId } = await renderHouseholdApp();
  act(() => device.setConnected(false));

  await pressButton('Add item');
  await pressButton('Minced beef');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Minced beef, .*waiting to sync$/)).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(await readRecords(householdId, 'items')).toEqual([]);

  act(() => device.setConnected(true));

  await waitFor(() => expect(screen.queryByLabelText(/waiting to sync/)).not.toBeOnTheScreen());
  expect(screen.getByLabelText(/^Minced beef, /)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  expect(await readRecords(householdId, 'items')).toMatchObject([{ food_type_id: 'minced-beef' }]);
});

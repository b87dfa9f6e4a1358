import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';

export const pressRadio = (name) => userEvent.press(screen.getByRole('radio', { name }));
export const listItems = (device) => [...device.getHouseholdState().data.items.values()];
export const waitForInventory = () => waitFor(() => expect(screen).toHavePathname('/'));

export async function saveForm() {
  await pressButton('Save');
  await waitForInventory();
}

import { waitFor } from '@testing-library/react-native';

import { readRecords } from '@/dev/seed/households';

/** Waits until the household's only item has `quantity` on the server. */
export function waitForServerQuantity(householdId, quantity) {
  return waitFor(async () =>
    expect(await readRecords(householdId, 'items')).toMatchObject([{ quantity }]),
  );
}

import { isAtLocation } from '@/lib/domain/inventory/isAtLocation';
import { buildFreezer, buildItem } from '@/test/support/builders';

test.each([
  ['top', { freezer_id: 'chest', compartment_id: 'top' }, true],
  ['top', { freezer_id: 'chest', compartment_id: null }, false],
  ['deleted', { freezer_id: 'chest', compartment_id: null }, true],
  [null, { freezer_id: 'kitchen', compartment_id: null }, false],
])('isAtLocation for the compartment %s and %j is %s', (compartment_id, location, expected) => {
  const freezers = new Map([['chest', buildFreezer()]]);

  expect(isAtLocation(buildItem({ compartment_id }), location, freezers)).toBe(expected);
});

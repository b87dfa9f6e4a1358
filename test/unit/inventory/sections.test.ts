import { createInventoryRows, groupEntriesBySection } from '@/lib/domain/inventory/sections';
import { getInventoryEntry } from '@/lib/domain/inventoryEntries';
import { buildFoodType, buildFreezer, buildItem } from '@/test/support/builders';

const CHEST = buildFreezer({
  compartments: ['top', 'middle', 'bottom'].map((id) => ({ id, name: id })),
});
const KITCHEN = buildFreezer({ id: 'kitchen', compartments: [] });

function groupItems(items) {
  const entries = items.map((item) => getInventoryEntry(buildItem(item), buildFoodType()));
  return groupEntriesBySection(entries, [CHEST, KITCHEN]);
}

test('orders sections by freezer and compartment, and omits empty ones', () => {
  const sections = groupItems([
    { freezer_id: 'kitchen', compartment_id: null },
    { compartment_id: null },
    { compartment_id: 'bottom' },
    { compartment_id: 'top' },
  ]);

  expect(sections.map(({ id }) => id)).toEqual(['chest/top', 'chest/bottom', 'chest/', 'kitchen/']);
});

test('lists an item of a deleted compartment under no compartment', () => {
  expect(groupItems([{ compartment_id: 'deleted' }])).toMatchObject([{ compartment: null }]);
});

test('marks the first and last row of a section', () => {
  const rows = createInventoryRows(groupItems([{ id: 'first' }, { id: 'last' }]), []);

  expect(rows).toMatchObject([
    { type: 'section', isExpanded: true },
    { key: 'first', isFirst: true, isLast: false },
    { key: 'last', isFirst: false, isLast: true },
  ]);
});

test('keeps only the header of a collapsed section', () => {
  const sections = groupItems([{ id: 'hidden' }, { id: 'shown', compartment_id: 'bottom' }]);

  const rows = createInventoryRows(sections, ['chest/top']);

  expect(rows.map(({ key }) => key)).toEqual(['chest/top', 'chest/bottom', 'shown']);
});

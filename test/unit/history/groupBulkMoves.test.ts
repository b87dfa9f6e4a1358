import { groupBulkMoves } from '@/lib/domain/history/groupBulkMoves';
import { buildItemEvent } from '@/test/support/builders';

const DESTINATION = { freezer_id: 'garage', compartment_id: null, item_id: 'beef', quantity: 2 };

const buildMove = (overrides = {}) =>
  buildItemEvent({ type: 'moved', destination: DESTINATION, occurred_at: 0, ...overrides });
const listGroupSizes = (events) => groupBulkMoves(events).map((group) => group.length);

test('joins three moves to one location', () => {
  expect(listGroupSizes([buildMove(), buildMove(), buildMove()])).toEqual([3]);
});

test('leaves two moves apart', () => {
  expect(listGroupSizes([buildMove(), buildMove()])).toEqual([1, 1]);
});

test('leaves events without a destination apart', () => {
  expect(listGroupSizes([buildItemEvent(), buildItemEvent(), buildItemEvent()])).toEqual([1, 1, 1]);
});

test.each([
  ['member', { author_id: 'erik' }],
  ['compartment', { destination: { ...DESTINATION, compartment_id: 'top' } }],
  ['time', { occurred_at: 61_000 }],
  ['undo state', { is_undone: true }],
])('ends a group at a move with another %s', (_, overrides) => {
  const events = [buildMove(), buildMove(), buildMove(), buildMove(overrides)];

  expect(listGroupSizes(events)).toEqual([3, 1]);
});

import { decodeTable, encodeTable } from '@/lib/sync/storage/recordTable';

test('restores nested, null and repeated values', () => {
  const rows = [
    { id: 'a', item: { note: null, quantity: 1 }, destination: null, lines: [] },
    {
      id: 'b',
      item: { note: 'null', quantity: 1 },
      destination: { id: 'a' },
      lines: [{ id: 'a' }],
    },
    { id: 'c', item: { note: null, quantity: 1 }, destination: null, lines: [] },
  ];

  expect(decodeTable(JSON.parse(JSON.stringify(encodeTable(rows))))).toEqual(rows);
});

test('refuses an index without a value', () => {
  const table = { rowCount: 2, columns: { id: { values: ['a'], indexes: [0, 1] } } };

  expect(() => decodeTable(table)).toThrow(RangeError);
});

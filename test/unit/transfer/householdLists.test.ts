import Papa from 'papaparse';

import { createInventoryCsv } from '@/lib/transfer/createInventoryCsv';
import { buildItem } from '@/test/support/builders';
import {
  buildData,
  importText,
  previewRow,
  previewText,
  TODAY,
} from '@/test/unit/transfer/importHelpers';

test('reads a weight in pounds and a US date, and ignores the other columns', async () => {
  const row = await previewRow(
    'ID,Description,Weight,Date Added,Age (Days)\n7,Pork chops,4 lb,1/14/2026,361',
  );

  expect(row.food.reference.name).toBe('Pork chops');
  expect(row.fields).toMatchObject({
    quantity: 1.814,
    unit: 'kg',
    frozen_on: '2026-01-14',
    note: null,
  });
});

test('defaults the frozen date to today and reports it', async () => {
  const row = await previewRow('name,quantity,unit\npizza,1,each');

  expect(row.fields).toMatchObject({ quantity: 1, unit: 'pcs', frozen_on: TODAY });
  expect(row.notices).toEqual(['defaultDate']);
});

test('reads one food on each line without a header', async () => {
  const { rows } = await previewText('2 salmon fillets\npeas 500g\nsoup');

  expect(
    rows.map(({ food, fields }) => [food.reference.name, fields.quantity, fields.unit]),
  ).toEqual([
    ['Salmon fillet', 2, 'pcs'],
    ['Green peas', 500, 'g'],
    ['Soup', 1, 'pcs'],
  ]);
});

test('reads Swedish headers, semicolons and a decimal comma', async () => {
  const row = await previewRow('Vara;Antal;Enhet;Infryst\nÄlgfärs;1,5;kg;2026-10-03');

  expect(row.fields).toMatchObject({ quantity: 1.5, unit: 'kg', frozen_on: '2026-10-03' });
});

test('asks for the order when every date is ambiguous', async () => {
  const { questions, rows } = await previewText('Name,Frozen\nSoup,03/04/2026\nPizza,05/06/2026');

  expect(questions).toMatchObject([{ format: 'dateOrder', text: '03/04/2026' }]);
  expect(rows.map(({ problem }) => problem.code)).toEqual(['needsAnswer', 'needsAnswer']);
});

test('reads a month and a year as the first of the month', async () => {
  expect((await previewRow('Name,Frozen\nSoup,Oct 2026')).fields.frozen_on).toBe('2026-10-01');
});

test('sets the override from a best-before column without a frozen date', async () => {
  const row = await previewRow('Name,Best before\nSoup,2027-06-01');

  expect(row.fields.best_before_override).toBe('2027-06-01');
});

describe('a note that looks like a formula', () => {
  const exportNote = () =>
    createInventoryCsv(buildData({ items: [buildItem({ note: '=1+1' })] }), '.');

  test('is exported as text', async () => {
    expect(Papa.parse(await exportNote(), { header: true }).data[0].Note).toBe("'=1+1");
  });

  test('returns unchanged', async () => {
    const { items } = await importText(await exportNote());

    expect([...items.values()][0].note).toBe('=1+1');
  });
});

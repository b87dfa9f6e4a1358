import { splitFreeText } from '@/lib/transfer/cells/splitFreeText';
import { previewRow, previewText } from '@/test/unit/transfer/importHelpers';

const previewCell = (header, cell, answers = {}) =>
  previewRow(`Name\t${header}\nSoup\t${cell}`, { answers });

describe('amounts', () => {
  test.each([
    ['500g', 500, 'g'],
    ['1 250 g', 1250, 'g'],
    ['1,250.5 g', 1250.5, 'g'],
    ['0,125 kg', 0.125, 'kg'],
    ['12 oz', 340.194, 'g'],
    ['2 LBS.', 0.907, 'kg'],
    ['3 dl', 0.3, 'l'],
    ['250 ml', 0.25, 'l'],
    ['ca 4 hg', 400, 'g'],
    ['2 x 400 g', 800, 'g'],
    ['1½ kg', 1.5, 'kg'],
    ['1/2 påse', 0.5, 'pack'],
    ['x3', 3, 'pcs'],
  ])('reads %s', async (cell, quantity, unit) => {
    expect((await previewCell('Amount', cell)).fields).toMatchObject({ quantity, unit });
  });

  test.each([
    ['1,5,2', 'invalidAmount'],
    ['2-3', 'invalidAmount'],
    ['-1', 'invalidAmount'],
    ['2 handfuls', 'invalidUnit'],
    ['0', 'outOfRange'],
    ['1000001', 'outOfRange'],
    ['1,234 g', 'needsAnswer'],
    ['1.234 kg', 'needsAnswer'],
  ])('does not read %s', async (cell, code) => {
    expect((await previewCell('Amount', cell)).problem.code).toBe(code);
  });

  test.each([
    [',', 1.234],
    ['.', 1234],
  ])('reads 1,234 with the decimal separator "%s"', async (decimalSeparator, quantity) => {
    expect((await previewCell('Amount', '1,234 g', { decimalSeparator })).fields.quantity).toBe(
      quantity,
    );
  });

  test('takes the decimal separator from other cells', async () => {
    expect((await previewRow('Name;Amount\nSoup;1,234 kg\nStew;1,5 kg')).fields.quantity).toBe(
      1.234,
    );
  });

  test('never infers a thousands separator from other cells', async () => {
    expect((await previewRow('Name;Amount\nSoup;1.234 kg\nStew;1,5 kg')).problem.code).toBe(
      'needsAnswer',
    );
  });

  test('asks for the unit of a bare weight', async () => {
    expect((await previewText('Name,Weight\nSoup,500')).questions).toMatchObject([
      { format: 'weightUnit' },
    ]);
  });

  test('applies the answered weight unit', async () => {
    const { fields } = await previewCell('Weight', '4', { weightUnit: 'lb' });

    expect(fields).toMatchObject({ quantity: 1.814, unit: 'kg' });
  });

  test('refuses two different units in one row', async () => {
    expect((await previewCell('Amount\tUnit', '500 g\tkg')).problem.code).toBe('conflictingUnits');
  });

  test('does not default a missing weight to 1', async () => {
    expect((await previewCell('Amount\tUnit', '\tg')).problem.code).toBe('missingAmount');
  });
});

describe('prices', () => {
  test.each([
    ['Unit price', '2 packs\t45:-', 45],
    ['Styckpris', '2 st\t1 289,90 kr', 1289.9],
    ['Unit price', '2 dl\t5', 50],
    ['Total price', '500 g\t$50', 0.1],
    ['Kilopris', '500 g\t120', 0.12],
    ['Price', '1 pack\t45', 45],
  ])('reads the column "%s" with %j', async (header, cells, unitPrice) => {
    expect((await previewCell(`Amount\t${header}`, cells)).fields.unit_price).toBe(unitPrice);
  });

  test('asks what a plain price is for when it matters', async () => {
    const { questions } = await previewText('Name,Amount,Price\nSoup,750 g,49.90');

    expect(questions).toMatchObject([{ format: 'priceBasis' }]);
  });

  test('does not take a unit price for the price of one gram', async () => {
    expect((await previewCell('Amount\tUnit price', '750 g\t49.90')).problem.code).toBe(
      'needsAnswer',
    );
  });

  test('applies the answered price basis', async () => {
    expect(
      (await previewCell('Amount\tPrice', '2\t90', { priceBasis: 'total' })).fields.unit_price,
    ).toBe(45);
  });

  test('refuses a price that is not a number', async () => {
    expect((await previewCell('Price', 'cheap')).problem).toEqual({
      code: 'invalidPrice',
      text: 'cheap',
    });
  });
});

describe('dates', () => {
  test.each([
    '2026/10/23',
    '2026-10-23 18:30',
    '2026-10-23T00:00:00Z',
    '20261023',
    '23.10.2026',
    '10/23/26',
    '23 oktober 2026',
    '23-Oct-26',
    'Friday, October 23rd, 2026',
    '46318',
  ])('reads %s', async (cell) => {
    expect((await previewCell('Frozen', cell)).fields.frozen_on).toBe('2026-10-23');
  });

  test.each(['2026-02-30', '13/13/2026', '0226-10-03', '2026', 'last autumn'])(
    'does not read %s',
    async (text) => {
      expect((await previewCell('Frozen', text)).problem).toEqual({ code: 'invalidDate', text });
    },
  );

  test.each([
    ['dayFirst', '2003-10-26'],
    ['yearFirst', '2026-10-03'],
  ])('reads 26-10-03 in the answered order %s', async (dateOrder, date) => {
    expect((await previewCell('Frozen', '26-10-03', { dateOrder })).fields.frozen_on).toBe(date);
  });

  test('takes the order from other cells', async () => {
    const row = await previewRow('Name,Frozen\nSoup,03/04/2026\nStew,14/04/2026');

    expect(row.fields.frozen_on).toBe('2026-04-03');
  });

  test('asks for the order when other cells disagree', async () => {
    const row = await previewRow('Name,Frozen\nSoup,03/04/2026\nStew,14/04/2026\nPie,04/14/2026');

    expect(row.problem.code).toBe('needsAnswer');
  });

  test('reads a frozen date without a year as its latest occurrence, and reports it', async () => {
    const row = await previewCell('Frozen', '3 okt');

    expect(row).toMatchObject({
      fields: { frozen_on: '2026-10-03' },
      notices: ['defaultAmount', 'assumedYear'],
    });
  });

  test('does not assume the year of a best-before date', async () => {
    expect((await previewCell('Best before', '3 Oct')).problem.code).toBe('missingYear');
  });

  test('reports a frozen date in the future', async () => {
    expect((await previewCell('Frozen', '2027-10-03')).notices).toContain('futureDate');
  });
});

test.each([
  ['3 bags of spinach', { name: 'spinach', amount: '3 bags' }],
  ['2 lamb chops', { name: 'lamb chops', amount: '2' }],
  ['2x pizza', { name: 'pizza', amount: '2x' }],
  ['pizza x2', { name: 'pizza', amount: 'x2' }],
  ['mince (2 x 400 g)', { name: 'mince', amount: '2 x 400 g' }],
  ['chili - 4 portions, Oct 2026', { name: 'chili', amount: '4 portions', date: 'Oct 2026' }],
  ['stew 2026', { name: 'stew 2026' }],
  ['mince 10%', { name: 'mince 10%' }],
])('splits the line "%s"', (line, parts) => {
  expect(splitFreeText(line)).toEqual(parts);
});

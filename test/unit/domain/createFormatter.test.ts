import { createFormatter } from '@/lib/domain/createFormatter';

const britishFormatter = createFormatter('en-GB', 'GBP');
const swedishFormatter = createFormatter('sv-SE', 'SEK');

test('omits the decimals of a whole amount of money', () => {
  expect(britishFormatter.formatMoney(90)).toBe('£90');
});

test('rounds money to two decimals', () => {
  expect(britishFormatter.formatMoney(750 * (49.9 / 750))).toBe('£49.90');
});

test('uses the singular for a quantity of 1', () => {
  expect(britishFormatter.formatQuantity(1, 'pack')).toBe('1 pack');
});

test('fills a number field with the decimal separator of the locale', () => {
  expect(swedishFormatter.formatDecimalInput(1250.5)).toBe('1250,5');
});

test('names the year of a date that is a year away', () => {
  expect(britishFormatter.formatShortDate('2028-01-10', '2027-01-10')).toBe('10 Jan 2028');
});

test('names the next day relatively', () => {
  expect(britishFormatter.formatRelativeDate('2027-01-11', '2027-01-10', 'weekday')).toBe(
    'Tomorrow',
  );
});

test('sorts names in Swedish order', () => {
  const names = ['Ärtor', 'Zucchini', 'Öring', 'Ål', 'abborre'].sort(swedishFormatter.compareNames);

  expect(names).toEqual(['abborre', 'Zucchini', 'Ål', 'Ärtor', 'Öring']);
});

test('keeps a calendar date when the cached format has a time zone further west', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, timeZone: 'America/New_York' }),
    );

  const text = createFormatter('en-GB', 'GBP').formatDate('2027-01-15', 'dayMonth');

  constructorSpy.mockRestore();
  expect(text).toBe('15 Jan');
});

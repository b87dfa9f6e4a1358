import { LIMITS } from '@/constants/limits';
import { readImportFile } from '@/lib/transfer/readImportFile';
import { assignColumn } from '@/lib/transfer/table/importFields';
import { parseTable } from '@/lib/transfer/table/parseTable';
import { previewText } from '@/test/unit/transfer/importHelpers';

const HEADER = 'Name,Quantity,Unit,Frozen';
const ROW = 'Älgfärs,1.5,kg,2026-10-03';
const CLEAN_TEXT = `${HEADER}\n${ROW}`;

test.each([
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
  ['CR', `${HEADER}\r${ROW}`],
  ['a title', `Our freezer, winter\n\n${CLEAN_TEXT}`],
  ['empty rows', `\n${HEADER}\n,,,\n\n${ROW}\n\n`],
  ['empty columns', `,${HEADER},,\n,${ROW},,`],
  ['upper case', CLEAN_TEXT.toUpperCase()],
  ['decomposed letters', CLEAN_TEXT.normalize('NFD')],
  ['a quoted decimal comma', `${HEADER}\nÄlgfärs,"1,5",kg,2026-10-03`],
  ['the unit in the header', 'food_name,Weight (kg),dateFrozen\nÄlgfärs,1.5,2026-10-03'],
  ['a repeated header', `${CLEAN_TEXT}\n${HEADER}`],
  ['a total row', `${CLEAN_TEXT}\nTotal,1.5`],
  ['a Markdown fence', `\`\`\`csv\n${CLEAN_TEXT}\n\`\`\``],
  [
    'Markdown table syntax',
    '| Name | Amount | Date |\n|---|---|---|\n| Älgfärs | 1.5 kg | 2026-10-03 |',
  ],
  ['no header', 'Älgfärs\t1,5\tkg\t2026-10-03'],
  ['a heading and a bullet', 'Meat:\n- 1,5 kg älgfärs (2026-10-03)'],
])('reads a list with %s like a clean one', async (_, text) => {
  const { rows } = await previewText(text);

  expect(rows.filter(({ problem }) => problem?.code !== 'notAnItem')).toMatchObject([
    { fields: { food_type_id: 'minced-elk', quantity: 1.5, unit: 'kg', frozen_on: '2026-10-03' } },
  ]);
});

test('numbers rows by their line, counting empty lines and line breaks in cells', () => {
  const { table } = parseTable('Name,Note\n\nSoup,"two\nlines"\nPizza,');

  expect(table.rows.map(({ lineNumber }) => lineNumber)).toEqual([3, 5]);
});

test('maps Description to the note when there is also a name column', () => {
  expect(parseTable('Description,Item\nMild,Soup').table.suggestedMapping).toEqual({
    name: 1,
    note: 0,
  });
});

test('moves a field to the column that it is assigned to', () => {
  expect(assignColumn({ name: 0, note: 1 }, 1, 'name')).toEqual({ name: 1 });
});

test('accepts a list with the maximum row count', () => {
  const { table } = parseTable(`${HEADER}\n${`${ROW}\n`.repeat(LIMITS.importRowCount)}`);

  expect(table.rows).toHaveLength(LIMITS.importRowCount);
});

test.each([
  [{ code: 'empty' }, HEADER],
  [{ code: 'tooManyRows' }, 'soup\n'.repeat(LIMITS.importRowCount + 1)],
  [{ code: 'tooManyColumns' }, 'soup;'.repeat(101)],
  [{ code: 'tooLarge' }, 'a'.repeat(LIMITS.importByteCount + 1)],
  [{ code: 'notUtf8' }, Buffer.from('Name\nSoup', 'utf16le').toString()],
  [{ code: 'unclosedQuote', lineNumber: 3 }, `${CLEAN_TEXT}\n"Soup,1\nPizza,2`],
])('refuses a text with %j', (problem, text) => {
  expect(parseTable(text)).toEqual({ problem });
});

describe('readImportFile', () => {
  const buildFile = (bytes, overrides = {}) => ({
    name: 'list.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
    ...overrides,
  });

  test('decodes UTF-8', async () => {
    expect(await readImportFile(buildFile(Buffer.from('Blåbär')))).toEqual({ text: 'Blåbär' });
  });

  test.each([
    ['notUtf8', buildFile(Buffer.from('Blåbär', 'latin1'))],
    ['notUtf8', buildFile(Buffer.from('\ufeffSoup', 'utf16le'))],
    ['workbook', buildFile(Buffer.from('PK'), { name: 'Frysen.XLSX' })],
    ['tooLarge', buildFile(Buffer.from(''), { byteCount: LIMITS.importByteCount + 1 })],
  ])('refuses a file with %s (%#)', async (code, file) => {
    expect(await readImportFile(file)).toEqual({ problem: { code } });
  });
});

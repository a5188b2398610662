import {
  DEN_ROW,
  HEADER,
  createExpectedJob,
  listJobs,
  parseLines,
  parseText,
} from './parseHelpers';

const TABLE = [HEADER, DEN_ROW, DEN_ROW].join('\n');

test.each([
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['semicolons', TABLE.replaceAll(',', ';')],
  ['spaces around quoted cells', TABLE.replace(/[^,\n]+/g, ' "$&" ')],
  ['a byte order mark', `\ufeff${TABLE}`],
  ['a sep= line', `\ufeffsep=|\r\n${TABLE.replaceAll(',', '|')}`],
  ['CRLF line ends', TABLE.replaceAll('\n', '\r\n')],
  ['CR line ends', TABLE.replaceAll('\n', '\r')],
  ['mixed line ends', `${HEADER}\r\n${DEN_ROW}\r${DEN_ROW}\n`],
  ['a title with other delimiters', `Order;\tMay; 2026\n\n${TABLE}`],
  ['a title with column names', `Project,Gallery,Room,All\n${TABLE}`],
  ['a title that starts with a quote', `"Gallery" order\n${TABLE}`],
  ['empty rows', `\n${HEADER}\n\n${DEN_ROW}\n,,,,,,\n \n${DEN_ROW}\n\n`],
  ['an empty first column', TABLE.replace(/^/gm, ',')],
  [
    'a repeated header',
    [HEADER, DEN_ROW, HEADER.toUpperCase(), DEN_ROW].join('\n'),
  ],
  ['trailing empty cells omitted', TABLE.replace(/,$/gm, '')],
  ['trailing tabs', `${TABLE},,`.replaceAll(',', '\t')],
])('a table with %s gives the same jobs', (_, text) => {
  expect(listJobs(parseText(text))).toEqual([
    createExpectedJob(),
    createExpectedJob(),
  ]);
});

test.each(['', ' \n\t\r\n', '\ufeff'])(
  'the blank text %j gives an empty result',
  text => {
    expect(parseText(text)).toEqual({
      error: null,
      columns: [],
      ignoredColumns: [],
      notes: [],
      rows: [],
    });
  },
);

test('a header alone gives no error and no rows', () => {
  expect(parseText(HEADER)).toMatchObject({error: null, rows: []});
});

test('row numbers are those of the spreadsheet', () => {
  const {rows} = parseLines([
    'sep=,',
    'Gallery order',
    HEADER,
    `${DEN_ROW}"two\nlines"`,
    '',
    DEN_ROW,
  ]);

  expect(rows.map(({rowNumber}) => rowNumber)).toEqual([3, 5]);
});

test('an invalid row is listed between the valid ones', () => {
  const {rows} = parseLines([HEADER, DEN_ROW, 'Upstairs', DEN_ROW]);

  expect(rows).toMatchObject([
    {label: 'Den', errors: []},
    {label: 'Upstairs', job: null},
    {label: 'Den', errors: []},
  ]);
});

test('a quoted note may list sizes on several lines', () => {
  const note = 'Also offer:\n8x10, 11x14, 16x20, 18x24';

  expect(listJobs(parseLines([HEADER, `${DEN_ROW}"${note}"`]))).toEqual([
    createExpectedJob({note}),
  ]);
});

test('a multi-line note with commas may precede the sizes', () => {
  const note = 'Oak, waxed, thin, dark, plain\nHang low';
  const result = parseLines([
    'Room,Note,Frame,Artwork,Border,Qty',
    `Den,"${note}",16x20,12x16,2,2`,
  ]);

  expect(listJobs(result)).toEqual([createExpectedJob({note})]);
});

test.each([
  ['an unquoted decimal comma', `${HEADER}\nDen,Matted,16x20,12x16,2,5,2,Oak`],
  [
    'an unquoted decimal comma and an empty last cell',
    `${HEADER}\nDen,Matted,16x20,12x16,2,5,2,`,
  ],
  [
    'an unquoted semicolon',
    `${HEADER}\n${DEN_ROW}Oak, waxed`.replaceAll(',', ';'),
  ],
  ['an unquoted tab', `${HEADER}\n${DEN_ROW}Oak,waxed`.replaceAll(',', '\t')],
])('a row with %s is rejected for its cell count', (_, text) => {
  const message = expect.stringContaining('Has 8 cells, but the header has 7');

  expect(parseText(text).rows).toMatchObject([
    {job: null, errors: [{column: 'Whole row', message}]},
  ]);
});

import {
  createExpectedJob,
  listJobs,
  parseCells,
  parseLines,
} from './parseHelpers';

test.each([
  'Room,Mount style,Frame width,Frame height,Artwork width,Artwork height,Mat border,Quantity,Shop note',
  'ROOM, STYLE , FRAME  W,FRAME H,ART W,ART H,BORDER,QTY.,NOTES',
  'room,mountStyle,frameW,frameH,artW,artH,border,quantity,note',
  'Room*,mount_style,frame-width,Frame (height),Art\u00a0width,"Art\nheight",Border:,Qty,Note (optional)',
])('the header %j is recognised', header => {
  const result = parseLines([header, 'Den,Float,16,20,12,16,2,2,Oak']);

  expect(listJobs(result)).toEqual([
    createExpectedJob({mountStyle: 'float', note: 'Oak'}),
  ]);
});

test('columns may be in any order', () => {
  const result = parseLines([
    'Qty,Border,Artwork size,Room,Frame size',
    '2,2,12x16,Den,16x20',
  ]);

  expect(listJobs(result)).toEqual([createExpectedJob()]);
});

test('the result lists the recognised and the ignored columns', () => {
  expect(
    parseCells({ID: '7', 'Frame #': 'F12', 'Mat color': 'Ivory'}),
  ).toMatchObject({
    columns: [
      'Room',
      'Mount style',
      'Frame',
      'Artwork',
      'Mat border',
      'Quantity',
      'Mat colour',
    ],
    ignoredColumns: ['ID', 'Frame #'],
  });
});

test('a size under "H x W" has its height first', () => {
  const result = parseCells({Frame: undefined, 'Frame (H × W)': '20 x 16'});

  expect(listJobs(result)).toEqual([createExpectedJob()]);
});

describe('units', () => {
  test.each([
    'Frame (cm)',
    'Frame [CM]',
    'Frame in cm',
    'frame_size_cm',
    'Frame (W x H, centimetres)',
  ])('the header %j sets the unit of its column', header => {
    const result = parseCells({Frame: undefined, [header]: '40 x 50'});

    expect(listJobs(result)).toEqual([
      createExpectedJob({frameW: '40 cm', frameH: '50 cm'}),
    ]);
  });

  test('a Unit column applies to every length of its row', () => {
    expect(listJobs(parseCells({Unit: 'cm'}))).toEqual([
      createExpectedJob({
        frameW: '16 cm',
        frameH: '20 cm',
        artW: '12 cm',
        artH: '16 cm',
        border: '2 cm',
      }),
    ]);
  });

  test('a unit in the cell overrides the header', () => {
    const result = parseCells({Border: undefined, 'Border (cm)': '2"'});

    expect(listJobs(result)).toEqual([createExpectedJob()]);
  });

  test('a unit in the header overrides the Unit column', () => {
    const result = parseCells({
      Border: undefined,
      'Border (mm)': '50',
      Unit: 'inches',
    });

    expect(listJobs(result)).toEqual([createExpectedJob({border: '5 cm'})]);
  });
});

describe('project', () => {
  test.each([
    ['defaultProject without a Project column', {}, 'Gallery'],
    ['empty if its cell is empty', {Project: ''}, ''],
    ['the Customer without a Project column', {Customer: 'Lee'}, 'Lee'],
    [
      'the Project beside a Customer column',
      {Customer: 'Lee', Project: 'Stairs'},
      'Stairs',
    ],
  ])('is %s', (_, cells, expected) => {
    const [job] = listJobs(parseCells(cells, {defaultProject: 'Gallery'}));

    expect(job.project).toBe(expected);
  });
});

test.each([
  ['columns', undefined],
  ['cells', ''],
])("missing Style and Qty %s take the editor's initial values", (_, cell) => {
  expect(listJobs(parseCells({Style: cell, Qty: cell}))).toEqual([
    createExpectedJob({mountStyle: 'matted', quantity: 1}),
  ]);
});

test('without a Border column, only the rows with a mat are invalid', () => {
  const {rows} = parseLines([
    'Room,Style,Frame,Artwork',
    'Den,Matted,16x20,12x16',
    'Hall,No mat,8x10,8x10',
  ]);

  expect(rows.map(({errors}) => errors)).toEqual([
    [{column: 'Mat border', message: 'Mat border is required'}],
    [],
  ]);
});

test.each([
  '01/02/2026',
  '2026-02-30T00:00:00.000Z',
  '1969-12-31T00:00:00.000Z',
  'soon',
])('the Created date %s is left out of the job', Created => {
  expect(listJobs(parseCells({Created}))).toStrictEqual([createExpectedJob()]);
});

test.each(['2026-01-15 12:00:00Z', '2026-01-15T17:30:00+05:30'])(
  'the Created date %s is noon UTC',
  Created => {
    const [job] = listJobs(parseCells({Created}));

    expect(job.createdAt).toBe(Date.UTC(2026, 0, 15, 12));
  },
);

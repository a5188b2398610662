import {parseStoredJob} from '~config/jobForm';
import {parseStoredMaterials} from '~config/materialsForm';
import {parseStoredSettings} from '~config/settingsForm';
import {
  createJob,
  createMaterials,
  createSettings,
} from '../../support/worksheet';

describe('a stored job', () => {
  test.each([
    {id: ''},
    {createdAt: -1},
    {updatedAt: 9e15},
    {room: ' '},
    {room: 'a'.repeat(41)},
    {note: 'a'.repeat(201)},
    {mountStyle: 'toString'},
    {frameW: 0},
    {frameW: 201},
    {frameW: Infinity},
    {border: -1},
    {border: 8},
    {borderTop: 18},
    {quantity: 2.5},
    {quantity: 1000},
    {framePrice: -1},
    {mountStyle: 'float', artW: 17},
    {unit: 'mm'},
    {typed: {frameW: {value: 509, unit: 'cm'}}},
    {typed: {room: {value: 1, unit: 'cm'}}},
  ])('is rejected with %j', changes => {
    expect(parseStoredJob({...createJob(), ...changes})).toBeNull();
  });

  test.each([
    'id',
    'room',
    'mountStyle',
    'frameW',
    'artH',
    'border',
    'quantity',
    'unit',
  ])('is rejected without %s', name => {
    const job = createJob();
    delete job[name];

    expect(parseStoredJob(job)).toBeNull();
  });

  test('loses only a property that the format does not define', () => {
    const job = createJob();

    expect(parseStoredJob({...job, moulding: 'Oak'})).toEqual(job);
  });

  test('takes a converted length from its typed value', () => {
    const job = {...createJob({frameW: '40 cm'}), frameW: 99};

    expect(parseStoredJob(job).frameW).toBe(15.75);
  });
});

test.each([{matSheetW: 0}, {kitsPerPack: 0}, {wastePct: 101}, {glazeKerf: -1}])(
  'stored materials are rejected with %j',
  changes => {
    expect(parseStoredMaterials({...createMaterials(), ...changes})).toBeNull();
  },
);

test.each([{overlap: -1}, {currency: 'EURO'}, {theme: 'sepia'}])(
  'stored settings are rejected with %j',
  changes => {
    expect(parseStoredSettings({...createSettings(), ...changes})).toBeNull();
  },
);

import {getDocumentLines} from '../../support/state';
import {
  createJob,
  createMaterials,
  createSizedJob,
} from '../../support/worksheet';

const listItems = (jobs, materialInputs) =>
  getDocumentLines('order', {
    jobs,
    materials: createMaterials(materialInputs),
  }).filter(line => /^\d+ × /.test(line));

test('lists frames, sheets at their counts to buy, and kit packs', () => {
  const jobs = [createSizedJob(20, 24, {quantity: 6})];

  expect(listItems(jobs, {kitsPerPack: 4, glazingType: 'acrylic'})).toEqual([
    '6 × frame 20×24',
    '3 × mat board 32×40',
    '3 × backing board 32×40',
    '6 × acrylic sheet 24×36',
    '2 × pack of 4 hanging kits',
  ]);
});

test('merges frames of one size in either orientation or unit', () => {
  const jobs = [
    createSizedJob(20, 16),
    createSizedJob(8, 10),
    createSizedJob('40.64 cm', '50.8 cm', {quantity: 2}),
  ];

  expect(listItems(jobs).filter(line => line.includes('frame'))).toEqual([
    '1 × frame 8×10',
    '3 × frame 16×20',
  ]);
});

test('lists mat boards by colour', () => {
  const jobs = [
    createJob({matColor: 'Ivory', quantity: 4}),
    createJob({matColor: 'Sage'}),
  ];

  expect(listItems(jobs).filter(line => line.includes('mat board'))).toEqual([
    '2 × mat board 32×40 · Ivory',
    '1 × mat board 32×40 · Sage',
  ]);
});

test('omits what no job needs', () => {
  const jobs = [
    createJob({needsGlazing: false, needsBacking: false, needsKit: false}),
  ];

  expect(listItems(jobs)).toEqual(['2 × frame 16×20', '1 × mat board 32×40']);
});

test('marks a sheet that is too small for a piece', () => {
  expect(listItems([createSizedJob(30, 40)])).toContain(
    '2 × glass sheet 24×36 !',
  );
});

test('contains no room, note or project name, even for a job with warnings', () => {
  const job = createJob({
    room: 'Nursery',
    note: 'Unpaid',
    project: 'Gallery',
    frameW: 50,
    frameH: 60,
  });

  const text = getDocumentLines('order', {jobs: [job]}, 'Gallery').join('\n');

  expect(text).toContain('2 × frame 50×60');
  expect(text).not.toMatch(/Nursery|Unpaid|Gallery/i);
});

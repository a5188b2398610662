/**
 * Checks the printed cut list, reading nothing but its text. Lengths are
 * multiples of 1/8 in, which floating point represents exactly.
 */
import fc from 'fast-check';
import {getDocumentLines} from '../../support/state';
import {createMaterials, createSizedJob} from '../../support/worksheet';

const SHEET = {w: 32, h: 40};

const PIECE_LINE = /^ {2}(\d+) of (\S+) · (.+)$/gm;
const CUT_LINE =
  /^ {2}\d+\. Cut(?: the (\S+) part)? (across|down) (?:at|every) (\S+)(?: \((\d+) cuts\))?$/gm;
const OFFCUT_LINE = /^ {2}Offcut (\S+)$/gm;

const parseSize = text => {
  const [w, h] = text.split('×').map(Number);
  return {w, h};
};

const formatPortrait = ({w, h}) => `${Math.min(w, h)}×${Math.max(w, h)}`;

const repeatItem = (item, count) => Array(Number(count)).fill(item);

const parseSheetGroup = text => {
  const [, first, last = first] = /^Sheets? (\d+)(?:–(\d+))?/.exec(text);
  return {
    text,
    sheetNumbers: Array.from(
      {length: last - first + 1},
      (_, index) => Number(first) + index,
    ),
    pieces: Array.from(
      text.matchAll(PIECE_LINE),
      ([, count, sizeText, roomsText]) => ({
        count: Number(count),
        sizeText,
        roomsText,
      }),
    ),
  };
};

/** Returns "room size" once for each piece that the group's sheets yield. */
const listAssignedPieces = ({pieces, sheetNumbers}) =>
  pieces.flatMap(({count, sizeText, roomsText}) =>
    roomsText.split(', ').flatMap(roomText => {
      const [, room, roomCount] = /^(\w+)(?: \((\d+)\))?$/.exec(roomText);
      return repeatItem(
        `${room} ${sizeText}`,
        roomCount ?? count * sheetNumbers.length,
      );
    }),
  );

/** Executes the steps in `text` and returns the sizes of the resulting parts. */
const executeSteps = (text, kerf) => {
  const trim = Number(/Trim (\S+) from each edge/.exec(text)?.[1] ?? 0);
  const trimmedSheet = {w: SHEET.w - 2 * trim, h: SHEET.h - 2 * trim};
  const parts = [{...trimmedSheet}];
  for (const match of text.matchAll(CUT_LINE)) {
    const [, partText, direction, offset, cutCount = 1] = match;
    const size = partText ? parseSize(partText) : trimmedSheet;
    expect(parts).toContainEqual(size);
    const part = parts.find(({w, h}) => w === size.w && h === size.h);
    const axis = direction === 'across' ? 'h' : 'w';
    for (let index = 0; index < Number(cutCount); index++) {
      expect(Number(offset)).toBeLessThan(part[axis]);
      parts.push({...part, [axis]: Number(offset)});
      part[axis] -= Number(offset) + kerf;
    }
  }
  return parts.map(formatPortrait);
};

const anySide = fc.constantFrom(5, 8.375, 11, 16, 20);
const anyJob = fc.record({
  w: anySide,
  h: anySide,
  quantity: fc.integer({min: 1, max: 12}),
  layerCount: fc.constantFrom(1, 2),
});
const anyOrder = fc.record({
  jobs: fc.array(anyJob, {minLength: 3, maxLength: 7}),
  kerf: fc.constantFrom(0, 0.125),
  trim: fc.constantFrom(0, 0.25),
});

const printSheetGroups = ({jobs, kerf, trim}) =>
  getDocumentLines('cutList', {
    jobs: jobs.map(({w, h, quantity, layerCount}, index) =>
      createSizedJob(w, h, {
        room: `Room${index}`,
        mountStyle: layerCount === 2 ? 'doubleMat' : 'matted',
        quantity,
        needsBacking: false,
        needsGlazing: false,
      }),
    ),
    materials: createMaterials({matKerf: kerf, matTrim: trim}),
  })
    .join('\n')
    .split('\n\n')
    .filter(section => section.startsWith('Sheet'))
    .map(parseSheetGroup);

const CASES = fc
  .sample(anyOrder, {seed: 31, numRuns: 30, unbiased: true})
  .map(order => ({...order, groups: printSheetGroups(order)}));

test('each room is assigned exactly its own pieces', () => {
  for (const {jobs, groups} of CASES) {
    const expected = jobs.flatMap((job, index) =>
      repeatItem(
        `Room${index} ${formatPortrait(job)}`,
        job.quantity * job.layerCount,
      ),
    );

    expect(groups.flatMap(listAssignedPieces).sort()).toEqual(expected.sort());
  }
});

test('the room counts of a sheet group add up to its pieces', () => {
  for (const group of CASES.flatMap(({groups}) => groups)) {
    const piecesPerSheet = group.pieces.reduce(
      (sum, {count}) => sum + count,
      0,
    );

    expect(listAssignedPieces(group)).toHaveLength(
      piecesPerSheet * group.sheetNumbers.length,
    );
  }
});

test('sheets are numbered consecutively from 1', () => {
  for (const {groups} of CASES) {
    const sheetNumbers = groups.flatMap(group => group.sheetNumbers);

    expect(sheetNumbers).toEqual(sheetNumbers.map((_, index) => index + 1));
  }
});

test('the printed steps produce every listed piece and offcut', () => {
  for (const {groups, kerf} of CASES) {
    for (const {text, pieces} of groups) {
      const remainingParts = executeSteps(text, kerf);
      const listedParts = [
        ...pieces.flatMap(({sizeText, count}) => repeatItem(sizeText, count)),
        ...Array.from(text.matchAll(OFFCUT_LINE), ([, sizeText]) =>
          formatPortrait(parseSize(sizeText)),
        ),
      ];

      for (const sizeText of listedParts) {
        expect(remainingParts).toContain(sizeText);
        remainingParts.splice(remainingParts.indexOf(sizeText), 1);
      }
    }
  }
});

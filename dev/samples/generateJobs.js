/** Seeded worst-case worksheets: long notes, many sizes and many warnings. */
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import {createSampleJob} from './createSampleJob';

const ROOMS = 'Hall,Den,Living room,Stairs,Café,Büro,Studio,Nursery'.split(',');
const STYLES = 'matted,matted,matted,doubleMat,float,noMat'.split(',');
const COLORS = ',,Ivory,White,Charcoal,Sage'.split(',');
const NOTE_WORDS = 'oak,walnut,wire,signed,deckled,edge,rush,Friday'.split(',');
const PROJECT_SIZE = 20;

export const generateJobs = (jobCount, seed = 1) => {
  const generator = mersenne(seed);
  const drawInteger = (min, max) => uniformInt(generator, min, max);
  const drawItem = items => items[drawInteger(0, items.length - 1)];

  return Array.from({length: jobCount}, (_, index) => {
    const frame = [drawInteger(64, 208) / 8, drawInteger(80, 304) / 8];
    const border = drawInteger(8, 24) / 8;
    const art = frame.map(side => side - 2 * border + drawInteger(-2, 5) / 8);
    const noteWords = Array.from({length: 25}, () => drawItem(NOTE_WORDS));
    return createSampleJob(
      {
        room: `${drawItem(ROOMS)} ${drawInteger(1, 40)}`,
        mountStyle: drawItem(STYLES),
        frame: frame.join('x'),
        art: art.join('x'),
        border: String(border),
        quantity: String(drawInteger(1, 6)),
        matColor: drawItem(COLORS),
        innerMatColor: drawItem(COLORS),
        project: `Order ${1 + Math.floor(index / PROJECT_SIZE)}`,
        note: noteWords.join(' '),
      },
      index,
    );
  });
};

/** Jobs that several test files use, as stored inputs and as editor fields. */
import {createSizeFields} from './editor';

export const DEN_JOB = {
  room: 'Den',
  frame: '16x20',
  art: '12x16',
  border: '2',
  quantity: '2',
};

export const HALL_JOB = {
  room: 'Hall',
  frame: '8x10',
  art: '5x7',
  border: '1.75',
};

export const STUDIO_JOB = {
  room: 'Studio',
  mountStyle: 'float',
  frame: '12x12',
  art: '8x8',
};

export const DEN_FIELDS = {
  Room: DEN_JOB.room,
  ...createSizeFields(DEN_JOB.frame, DEN_JOB.art),
  'Mat border': DEN_JOB.border,
  Quantity: DEN_JOB.quantity,
};

/** A shop's week of forty jobs in five projects, as inputs of createSampleJob. */
const createMat = (frame, art, border, vertical) => ({
  frame,
  art,
  border,
  borderTop: vertical,
  borderBottom: vertical,
});

const PIECES = [
  {...createMat('11x14', '8x10', '1.75', '2.25'), quantity: '3'},
  {...createMat('16x20', '11x14', '2.75', '3.25'), note: 'walnut, wire'},
  {
    ...createMat('18x24', '12x18', '3.25'),
    mountStyle: 'doubleMat',
    innerMatColor: 'Charcoal',
  },
  {...createMat('8x10', '5x7', '1.75'), quantity: '4', framePrice: '9.50'},
  {frame: '12x12', art: '9x9', mountStyle: 'float', note: 'deckled edge'},
  {...createMat('20x24', '16x20', '2.25'), quantity: '2'},
  {frame: '24x36', art: '24x36', mountStyle: 'noMat', note: 'poster'},
  {
    frame: '20x30',
    art: '20x30',
    mountStyle: 'noMat',
    needsGlazing: false,
    needsBacking: false,
    note: 'canvas',
  },
  {...createMat('12x16', '8x12', '2.125'), note: 'signed near the edge'},
  createMat('14x18', '8.5x11', '3', '3.75'),
  {...createMat('9x12', '6x9', '1.75'), quantity: '2'},
];

const HOUSE_ROOMS =
  'Hall,Lounge,Dining room,Stairs,Study,Bedroom,Playroom,Kitchen';
const VENUE_ROOMS =
  'Entrance,North wall,East wall,South wall,Alcove,Corridor,Window,Office';

const PROJECTS = [
  {project: 'Mill House', matColor: 'Ivory', rooms: HOUSE_ROOMS},
  {project: 'Spring show', matColor: 'White', rooms: VENUE_ROOMS},
  {project: 'Corner café', matColor: 'Ivory', rooms: VENUE_ROOMS},
  {project: 'Lake cottage', matColor: 'Sage', rooms: HOUSE_ROOMS},
  {project: 'Library', matColor: 'White', rooms: VENUE_ROOMS, isDone: true},
];

export const SHOP_JOBS = PROJECTS.flatMap(({rooms, ...projectInputs}) =>
  rooms.split(',').map(room => ({room, ...projectInputs})),
).map((inputs, index) => ({...inputs, ...PIECES[index % PIECES.length]}));

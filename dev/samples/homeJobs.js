/** A home framer's nine frames, as inputs of createSampleJob. */
export const HOME_JOBS = [
  {
    room: 'Living room',
    frame: '20x24',
    art: '16x20',
    border: '2 1/4',
    quantity: '6',
  },
  {
    room: 'Hall',
    frame: '16x20',
    art: '11x14',
    border: '2.5',
    quantity: '2',
    note: 'oak frames',
  },
  {room: 'Studio', mountStyle: 'float', frame: '12x12', art: '8x8'},
];

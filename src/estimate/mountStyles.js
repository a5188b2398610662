export const MOUNT_STYLE_LABELS = {
  matted: 'Matted',
  doubleMat: 'Double mat',
  float: 'Float',
  noMat: 'No mat',
};

export const hasMat = mountStyle =>
  mountStyle === 'matted' || mountStyle === 'doubleMat';

/** Operations on a size: `{w, h}` of two lengths. */

export const rotateSize = ({w, h}) => ({w: h, h: w});

export const isLandscape = ({w, h}) => w.ticks > h.ticks;

export const toPortrait = size => (isLandscape(size) ? rotateSize(size) : size);

/** True if `inner` fits in `outer` without rotation. */
export const containsSize = (outer, inner) =>
  inner.w.ticks <= outer.w.ticks && inner.h.ticks <= outer.h.ticks;

/** Returns the area in square ticks, as a BigInt. */
export const computeArea = ({w, h}) => BigInt(w.ticks) * BigInt(h.ticks);

/** Returns a key that is equal for equal sizes in either orientation. */
export const getSizeKey = size => {
  const {w, h} = toPortrait(size);
  return `${w.ticks}x${h.ticks}`;
};

/** Sort comparator: ascending width, then height. */
export const compareSizes = (a, b) =>
  a.w.ticks - b.w.ticks || a.h.ticks - b.h.ticks;

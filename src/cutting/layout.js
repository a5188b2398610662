/**
 * A layout is an immutable slicing tree without coordinates. A leaf is one
 * piece. A row holds its children side by side, a column one above the other,
 * both by decreasing breadth, and rows and columns alternate. `w` and `h` are
 * the tight bounding box; where the unused material goes is decided when the
 * cuts are listed. Null is the empty layout.
 */

export const createLeaf = (sizeIndex, w, h) => ({
  w,
  h,
  isRow: false,
  children: null,
  sizeIndex,
});

/** Returns the extent of `rectangle` along a row or column. */
export const getLength = (rectangle, isRow) =>
  isRow ? rectangle.w : rectangle.h;

/** Returns the extent of `rectangle` across a row or column. */
export const getBreadth = (rectangle, isRow) =>
  isRow ? rectangle.h : rectangle.w;

/** Orders by decreasing breadth, then length, which makes equal cuts adjacent. */
const compareChildren = (a, b, isRow) =>
  isRow ? b.h - a.h || b.w - a.w : b.w - a.w || b.h - a.h;

/** Merges `additions` into `children` in place. Both must be sorted. */
function mergeChildren(children, additions, isRow) {
  let childIndex = children.length - 1;
  for (let index = 0; index < additions.length; index++) {
    children.push(additions[index]);
  }
  for (let index = additions.length - 1; index >= 0; index--) {
    const addition = additions[index];
    while (
      childIndex >= 0 &&
      compareChildren(children[childIndex], addition, isRow) > 0
    ) {
      children[childIndex + index + 1] = children[childIndex];
      childIndex--;
    }
    children[childIndex + index + 1] = addition;
  }
}

/** Joins `layouts` into one row or column. */
export function joinLayouts(isRow, layouts) {
  const children = [];
  let w = 0;
  let h = 0;
  for (let index = 0; index < layouts.length; index++) {
    const layout = layouts[index];
    if (layout !== null) {
      const isParallel = layout.children !== null && layout.isRow === isRow;
      mergeChildren(children, isParallel ? layout.children : [layout], isRow);
      w += layout.w;
      h += layout.h;
    }
  }
  if (children.length < 2) {
    return children.length === 0 ? null : children[0];
  }
  return {
    w: isRow ? w : children[0].w,
    h: isRow ? children[0].h : h,
    isRow,
    children,
    sizeIndex: -1,
  };
}

/** Returns `stripCount` rows or columns of `copyCount` copies of `leaf`. */
export function createGrid(leaf, isRow, copyCount, stripCount) {
  const strip = joinLayouts(isRow, new Array(copyCount).fill(leaf));
  return joinLayouts(!isRow, new Array(stripCount).fill(strip));
}

/** Appends the size index of each piece to `sizeIndices`. Recursive. */
export function collectSizeIndices({children, sizeIndex}, sizeIndices) {
  if (children === null) {
    sizeIndices.push(sizeIndex);
    return;
  }
  for (let index = 0; index < children.length; index++) {
    collectSizeIndices(children[index], sizeIndices);
  }
}

/** Keeps the pieces that `demand` allows and deducts them from it. Recursive. */
export function removeSurplusPieces(layout, demand) {
  if (layout.children === null) {
    if (demand[layout.sizeIndex] === 0) {
      return null;
    }
    demand[layout.sizeIndex]--;
    return layout;
  }
  const children = [];
  for (const child of layout.children) {
    children.push(removeSurplusPieces(child, demand));
  }
  return joinLayouts(layout.isRow, children);
}

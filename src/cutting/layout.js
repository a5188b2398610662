/**
 * A layout is an immutable slicing tree without coordinates. A leaf is one
 * piece. A row holds its children side by side, a column one above the other,
 * and rows and columns alternate. `w` and `h` are the tight bounding box; where
 * the unused material goes is decided when the cuts are listed.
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

/** Joins `layouts` into a row or column. Null stands for an empty layout. */
export function joinLayouts(isRow, layouts) {
  const children = [];
  let w = 0;
  let h = 0;
  let lastLayout = null;
  let layoutCount = 0;
  for (let index = 0; index < layouts.length; index++) {
    const layout = layouts[index];
    if (layout === null) {
      continue;
    }
    if (layout.children !== null && layout.isRow === isRow) {
      for (let position = 0; position < layout.children.length; position++) {
        children.push(layout.children[position]);
      }
    } else {
      children.push(layout);
    }
    w = isRow ? w + layout.w : Math.max(w, layout.w);
    h = isRow ? Math.max(h, layout.h) : h + layout.h;
    lastLayout = layout;
    layoutCount++;
  }
  return layoutCount > 1 ? {w, h, isRow, children, sizeIndex: -1} : lastLayout;
}

/** Returns `rowCount` rows of `columnCount` copies of `leaf`. */
export function createGrid(leaf, columnCount, rowCount) {
  const row = joinLayouts(true, new Array(columnCount).fill(leaf));
  return joinLayouts(false, new Array(rowCount).fill(row));
}

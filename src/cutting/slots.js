/**
 * A slot is a rectangle of a sheet where one more piece can go, possibly by
 * ejecting other pieces. Layouts have no coordinates, so each slot gathers all
 * the unused material that the slicing tree can move to it.
 *
 * Slots are listed in preorder. Those that follow a slot up to its `skipIndex`
 * lie inside it, so a search skips them when the piece does not fit that slot.
 */

import {
  collectSizeIndices,
  createLeaf,
  getBreadth,
  getLength,
  joinLayouts,
} from './layout';

// In place of `node`, which is child `index` of `parent.node`.
const REPLACE_NODE = 0;
// In place of the children `index - 1` and `index` of `parent.node`.
const REPLACE_PAIR = 1;
// At the end of the row or column `parent.node`.
const APPEND = 2;
// In the margin beside the children of `parent.node` from `index` on.
const FILL_MARGIN = 3;

const CROSSWISE_PROBABILITY = 0.87;
const WORK_PER_SLOT = 14;

/** `length` is along the row or column `isRow`, and `breadth` is across it. */
function addSlot(slots, kind, parent, index, isRow, length, breadth) {
  const isShorter = length < breadth;
  const slot = {
    shortSide: isShorter ? length : breadth,
    longSide: isShorter ? breadth : length,
    isUpright: isShorter === isRow,
    skipIndex: slots.length + 1,
    ejectedWeight: 0,
    ejectedArea: 0,
    ejectedWaste: 0,
    kind,
    parent,
    index,
    node: null,
  };
  slots.push(slot);
  return slot;
}

/** Sets what `slot` ejects, and adds the slots inside it. Recursive. */
function visitNode(slot, node, listing) {
  const w = slot.isUpright ? slot.shortSide : slot.longSide;
  const h = slot.isUpright ? slot.longSide : slot.shortSide;
  slot.node = node;
  if (node.children === null && slot.parent !== null) {
    slot.ejectedWeight = listing.weights[node.sizeIndex];
    slot.ejectedArea = node.w * node.h;
  } else {
    addInnerSlots(slot, node.isRow ? w : h, node.isRow ? h : w, listing);
    slot.skipIndex = listing.slots.length;
  }
  slot.ejectedWaste = Math.min(w * node.h, h * node.w) - slot.ejectedArea;
}

function addInnerSlots(parent, length, breadth, listing) {
  const {slots, minLength} = listing;
  const {node} = parent;
  const {isRow} = node;
  const children = node.children ?? [node];
  const slack = length - (isRow ? node.w : node.h);
  if (slack >= minLength) {
    addSlot(slots, APPEND, parent, 0, isRow, slack, breadth);
  }
  // Below the root, the margin beside all children is an APPEND slot further up.
  let previousMargin =
    parent.parent === null ? 0 : breadth - getBreadth(node, isRow);
  let remainingLength = length;
  let previousWeight = 0;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    const childLength = isRow ? child.w : child.h;
    const margin = breadth - (isRow ? child.h : child.w);
    if (margin > previousMargin && margin >= minLength) {
      addSlot(
        slots,
        FILL_MARGIN,
        parent,
        index,
        isRow,
        remainingLength,
        margin,
      );
    }
    previousMargin = margin;
    remainingLength -= childLength;

    const slotLength = childLength + slack;
    const slot = addSlot(
      slots,
      REPLACE_NODE,
      parent,
      index,
      isRow,
      slotLength,
      breadth,
    );
    visitNode(slot, child, listing);
    parent.ejectedWeight += slot.ejectedWeight;
    parent.ejectedArea += slot.ejectedArea;

    // Ejecting both of two children is the parent's own slot.
    if (index > 0 && children.length > 2) {
      const pairLength = slotLength + getLength(children[index - 1], isRow);
      const pair = addSlot(
        slots,
        REPLACE_PAIR,
        parent,
        index,
        isRow,
        pairLength,
        breadth,
      );
      pair.ejectedWeight = previousWeight + slot.ejectedWeight;
    }
    previousWeight = slot.ejectedWeight;
  }
}

/**
 * Lists the slots of a w by h sheet that holds `layout`. `weights` has the weight
 * of one piece of each size. Empty slots narrower than `minLength` are omitted.
 */
export function listSlots(layout, {w, h}, {weights, minLength}, meter) {
  const slots = [];
  const root = addSlot(slots, REPLACE_NODE, null, 0, true, w, h);
  if (layout !== null) {
    visitNode(root, layout, {slots, weights, minLength});
  }
  meter.work += slots.length * WORK_PER_SLOT;
  return slots;
}

function rebuildParent(slot, layout, ejectedSizeIndices) {
  const {kind, index} = slot;
  const {node} = slot.parent;
  const children = node.children === null ? [node] : node.children.slice();
  if (kind === APPEND) {
    children.push(layout);
  } else if (kind === FILL_MARGIN) {
    const neighbours = joinLayouts(node.isRow, children.splice(index));
    children.push(joinLayouts(!node.isRow, [neighbours, layout]));
  } else {
    if (kind === REPLACE_PAIR) {
      collectSizeIndices(children[index], ejectedSizeIndices);
      collectSizeIndices(children[index - 1], ejectedSizeIndices);
      children[index - 1] = null;
    }
    children[index] = layout;
  }
  return joinLayouts(node.isRow, children);
}

/**
 * Returns the sheet's layout with a piece of `sizeIndex` in `targetSlot`, and
 * appends the pieces that it ejects to `ejectedSizeIndices`.
 */
export function insertPiece(
  sizeIndex,
  targetSlot,
  ejectedSizeIndices,
  {problem, getRandom},
) {
  const {w, h} = problem.sizes[sizeIndex];
  // Lying across the slot leaves the most of it in one piece.
  const isCrosswise =
    h <= targetSlot.shortSide && getRandom() < CROSSWISE_PROBABILITY;
  let layout =
    targetSlot.isUpright === isCrosswise
      ? createLeaf(sizeIndex, h, w)
      : createLeaf(sizeIndex, w, h);
  if (targetSlot.node !== null) {
    collectSizeIndices(targetSlot.node, ejectedSizeIndices);
  }
  for (let slot = targetSlot; slot.parent !== null; slot = slot.parent) {
    layout = rebuildParent(slot, layout, ejectedSizeIndices);
  }
  return layout;
}

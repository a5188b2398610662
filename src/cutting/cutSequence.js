/**
 * Turns a layout into coordinates and cuts in working order: a part is sliced
 * into all of its strips, then each strip is finished in turn.
 */

import {getLength} from './layout';
import {getNetArea} from './problem';
import {chooseStrips, OFFCUT_SEARCH_DEPTH} from './slicing';
import {shouldYield} from './workMeter';

const WORK_PER_CUT = 30;

function splitPart({x, y, w, h}, isRow, offset) {
  return isRow
    ? {
        first: {x, y, w: offset, h},
        second: {x: x + offset, y, w: w - offset, h},
      }
    : {
        first: {x, y, w, h: offset},
        second: {x, y: y + offset, w, h: h - offset},
      };
}

/** Appends the cuts of one part to `cuts` and returns a task for each strip. */
function slicePart({layout, part, depth}, cuts, context) {
  const {isRow, strips} = chooseStrips(layout, part, depth, context);
  const tasks = [];
  let remainder = part;
  for (let index = 0; index < strips.length - 1; index++) {
    const offset = getLength(strips[index], isRow);
    const {first, second} = splitPart(remainder, isRow, offset);
    cuts.push({part: remainder, isVertical: isRow, offset});
    // The sheet's largest offcut is in the last strip. In the others, a deeper
    // search would only add cuts.
    tasks.push({layout: strips[index], part: first, depth: 0});
    remainder = second;
  }
  tasks.push({layout: strips[strips.length - 1], part: remainder, depth});
  context.meter.work += strips.length * WORK_PER_CUT;
  return tasks;
}

/**
 * Returns {placements, cuts, offcuts, offcutArea, slicedPartCount} in the
 * problem's coordinates. `offcutArea` is the net area of the largest offcut.
 */
export function* createCutSequence(sheetLayout, context) {
  const {w, h, kerf} = context.problem;
  const sequence = {
    placements: [],
    cuts: [],
    offcuts: [],
    offcutArea: 0,
    slicedPartCount: 0,
  };
  const stack = [
    {layout: sheetLayout, part: {x: 0, y: 0, w, h}, depth: OFFCUT_SEARCH_DEPTH},
  ];
  while (stack.length > 0) {
    const task = stack.pop();
    const {layout, part} = task;
    if (layout === null) {
      const area = getNetArea(part.w, part.h, kerf);
      if (area > 0) {
        sequence.offcuts.push({part, area});
        sequence.offcutArea = Math.max(sequence.offcutArea, area);
      }
    } else if (
      layout.children === null &&
      layout.w === part.w &&
      layout.h === part.h
    ) {
      sequence.placements.push({part, sizeIndex: layout.sizeIndex});
    } else {
      const tasks = slicePart(task, sequence.cuts, context);
      sequence.slicedPartCount++;
      while (tasks.length > 0) {
        stack.push(tasks.pop());
      }
      if (shouldYield(context.meter)) {
        yield;
      }
    }
  }
  return sequence;
}

import {groupBy} from '~utils/groupBy';

/**
 * Returns a Map from each job summary to a distinct name: the room, then the
 * frame size if rooms repeat, then the position in the list if sizes repeat.
 */
export const createJobNames = summaries => {
  const names = new Map();
  for (const sameRoom of groupBy(summaries, item => item.roomKey).values()) {
    if (sameRoom.length === 1) {
      names.set(sameRoom[0], sameRoom[0].room);
      continue;
    }
    for (const sameSize of groupBy(sameRoom, item => item.frameText).values()) {
      sameSize.forEach((summary, index) => {
        const position =
          sameSize.length > 1 ? `, ${index + 1} of ${sameSize.length}` : '';
        names.set(summary, `${summary.room} (${summary.frameText}${position})`);
      });
    }
  }
  return names;
};

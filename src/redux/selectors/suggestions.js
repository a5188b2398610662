/** Values from saved jobs, most recently used first, for the editor. */
import {createSelector} from '@reduxjs/toolkit';
import {SIZE_FIELDS} from '~config/jobDraftTools';
import {groupBy} from '~utils/groupBy';
import {getExactLength} from '~utils/recordLengths';
import {getSizeKey, toPortrait} from '~utils/size';
import {getNameKey} from '~utils/text';
import {selectJobs} from './worksheet';

const RECENT_SIZE_COUNT = 6;

const selectJobsByRecency = createSelector([selectJobs], jobs =>
  [...jobs].reverse().sort((a, b) => b.updatedAt - a.updatedAt),
);

/** Lists `{key, name}` for the distinct values of the text `fieldNames`. */
export const selectUsedNames = createSelector(
  [selectJobsByRecency, (state, fieldNames) => fieldNames],
  (jobs, fieldNames) => {
    const names = new Set(
      jobs.flatMap(job => fieldNames.map(fieldName => job[fieldName])),
    );
    names.delete('');
    return Array.from(groupBy(names, getNameKey), ([key, [name]]) => ({
      key,
      name,
    }));
  },
);

/** Lists recent portrait sizes; `target` is 'frame' or 'artwork'. */
export const selectRecentSizes = createSelector(
  [selectJobsByRecency, (state, target) => SIZE_FIELDS[target]],
  (jobs, fieldNames) => {
    const sizes = new Map();
    for (const job of jobs) {
      const size = toPortrait({
        w: getExactLength(job, fieldNames.w),
        h: getExactLength(job, fieldNames.h),
      });
      sizes.set(getSizeKey(size), size);
      if (sizes.size === RECENT_SIZE_COUNT) {
        break;
      }
    }
    return [...sizes.values()];
  },
);

import {useSelector} from 'react-redux';
import {selectRecentSizes, selectUsedNames} from '~redux/selectors/suggestions';
import {getNameKey} from '~utils/text';

const MAX_SUGGESTION_COUNT = 4;

/**
 * Lists names already used in `fieldNames` that have a word starting with
 * `input`. The array `fieldNames` must be a constant.
 */
export const useNameSuggestions = (fieldNames, input) => {
  const usedNames = useSelector(state => selectUsedNames(state, fieldNames));
  const inputKey = getNameKey(input);
  return usedNames
    .filter(
      ({key, name}) => ` ${key}`.includes(` ${inputKey}`) && name !== input,
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({name}) => name);
};

/** `target` is 'frame' or 'artwork'. */
export const useRecentSizes = target =>
  useSelector(state => selectRecentSizes(state, target));

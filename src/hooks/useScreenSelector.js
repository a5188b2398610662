import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

/**
 * Like useSelector, for memoized selectors that visit every job. While another
 * screen covers this one, `selector` sees a change only in a low-priority
 * render, so the visible screen updates first.
 */
const useScreenSelector = selector => {
  const {subscribe, getState} = useStore();
  const state = useSyncExternalStore(subscribe, getState);
  const deferredState = useDeferredValue(state);
  const isFocused = useIsFocused();
  return selector(isFocused ? state : deferredState);
};

export default useScreenSelector;

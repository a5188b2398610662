import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True on the smallest phones, in landscape, or with very large text. */
const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};

export default useIsShortWindow;

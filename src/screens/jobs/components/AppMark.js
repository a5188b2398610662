/** AppMark: the Fourply logo, for the navy header. */
import Svg, {Rect} from 'react-native-svg';
import {usePalette} from '~context/PaletteContext';

const AppMark = () => {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={30} height={30}>
      <Rect
        x={1.5}
        y={1.5}
        width={27}
        height={27}
        rx={3}
        fill="none"
        stroke={palette.onHeader}
        strokeWidth={3}
      />
      <Rect x={10} y={9} width={10} height={10} fill={palette.accent} />
    </Svg>
  );
};

export default AppMark;

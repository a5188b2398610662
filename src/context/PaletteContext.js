import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {PALETTES} from '~theme/colors';

const PaletteContext = createContext(PALETTES.light);

/** `theme` is 'system', 'light' or 'dark'. */
export const PaletteProvider = ({theme, children}) => {
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return (
    <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
      {children}
    </PaletteContext>
  );
};

export const usePalette = () => useContext(PaletteContext);

import {Platform} from 'react-native';

// Android resolves a font by file name and iOS by PostScript name; they are equal.
export const FONT_FACES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  monospace: Platform.select({ios: 'Menlo', default: 'monospace'}),
};

import {StyleSheet} from 'react-native';
import {RFValue} from 'react-native-responsive-fontsize';
import {FONT_FACES} from './fonts';

const DESIGN_SCREEN_HEIGHT = 800;

/** RFValue grows without bound on large windows, so it is clamped here. */
const scaleFontSize = size =>
  Math.min(Math.max(RFValue(size, DESIGN_SCREEN_HEIGHT), size), size + 1);

const createVariant = (fontFamily, size, lineHeightRatio = 1.45) => {
  const fontSize = scaleFontSize(size);
  const lineHeight = Math.round(fontSize * lineHeightRatio);
  return {fontFamily, fontSize, lineHeight};
};

export const TEXT_VARIANTS = StyleSheet.create({
  figure: createVariant(FONT_FACES.semiBold, 22, 1.35),
  title: createVariant(FONT_FACES.semiBold, 19, 1.35),
  heading: createVariant(FONT_FACES.semiBold, 15),
  input: createVariant(FONT_FACES.regular, 15),
  strong: createVariant(FONT_FACES.semiBold, 13),
  body: createVariant(FONT_FACES.regular, 13),
  label: createVariant(FONT_FACES.medium, 13),
  detail: createVariant(FONT_FACES.regular, 12),
  pill: createVariant(FONT_FACES.semiBold, 11),
  document: createVariant(FONT_FACES.monospace, 12, 1.55),
});

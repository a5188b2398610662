import {FONT_FACES} from '~theme/fonts';
import mediumUrl from '../assets/fonts/Poppins-Medium.ttf';
import regularUrl from '../assets/fonts/Poppins-Regular.ttf';
import semiBoldUrl from '../assets/fonts/Poppins-SemiBold.ttf';

const FONT_URLS = {
  [FONT_FACES.regular]: regularUrl,
  [FONT_FACES.medium]: mediumUrl,
  [FONT_FACES.semiBold]: semiBoldUrl,
};

/** Makes the fonts available before the first render, as they are on a phone. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );

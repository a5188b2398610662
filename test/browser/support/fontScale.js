/**
 * Emulates a phone's font scale, which has two effects: `useWindowDimensions`
 * reports it, and the system multiplies every font size and line height by it.
 */
import {expect} from './fixtures';

const FONT_SCALE_SOURCE = 'fontScale: 1,';

/**
 * Sets the reported scale in the served bundle, because react-native-web has a
 * constant there and no setter. Call it before the app is opened.
 */
export const stubReportedFontScale = (page, fontScale) =>
  page.route('/main.js', async route => {
    const response = await route.fetch();
    const sourceParts = (await response.text()).split(FONT_SCALE_SOURCE);
    expect(
      sourceParts.length,
      `bundle parts around "${FONT_SCALE_SOURCE}"`,
    ).toBeGreaterThan(1);
    await route.fulfill({
      response,
      body: sourceParts.join(`fontScale: ${fontScale},`),
    });
  });

/** Scales the rules that StyleSheet has inserted. Call it after the app is opened. */
export const scaleTextStyles = (page, fontScale) =>
  page.evaluate(factor => {
    const styles = [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules])
      .flatMap(rule => rule.style ?? []);
    for (const style of styles) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * factor}px`;
        }
      }
    }
  }, fontScale);

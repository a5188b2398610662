import {findLayoutViolations} from './support/findLayoutViolations';
import {expect, test} from './support/fixtures';
import {scaleTextStyles, stubReportedFontScale} from './support/fontScale';
import {TOURS} from './support/tours';

const VIEWPORTS = {
  'at 320 points wide': {width: 320, height: 568},
  'in landscape': {width: 667, height: 375},
  'on a tablet': {width: 1024, height: 1366},
};
const LARGE_FONT_SCALE = 2;

const expectNoLayoutViolations = (page, tour) =>
  tour.visitViews(page, async viewName => {
    const violations = await page.evaluate(findLayoutViolations);
    expect.soft(violations, viewName).toEqual([]);
  });

for (const tour of TOURS) {
  test.describe(tour.name, () => {
    for (const [description, viewport] of Object.entries(VIEWPORTS)) {
      test(`nothing is clipped ${description}`, async ({page}) => {
        await page.setViewportSize(viewport);
        await tour.launchApp(page);

        await expectNoLayoutViolations(page, tour);
      });
    }

    test('nothing is clipped at 200% text', async ({page}) => {
      await stubReportedFontScale(page, LARGE_FONT_SCALE);
      await tour.launchApp(page);
      await scaleTextStyles(page, LARGE_FONT_SCALE);

      await expectNoLayoutViolations(page, tour);
    });
  });
}

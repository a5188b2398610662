import AxeBuilder from '@axe-core/playwright';
import {findControlViolations} from './support/findControlViolations';
import {expect, test} from './support/fixtures';
import {TOURS} from './support/tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const findAxeViolations = async page => {
  // The app has no iframes, so axe needs no second page to merge their results.
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({colorScheme});

    for (const {name, launchApp, visitViews} of TOURS) {
      test(`${name} has no WCAG, role, name or target size violation`, async ({
        page,
      }) => {
        await launchApp(page);

        await visitViews(page, async viewName => {
          expect.soft(await findAxeViolations(page), viewName).toEqual([]);
          expect
            .soft(await page.evaluate(findControlViolations), viewName)
            .toEqual([]);
        });
      });
    }
  });
}

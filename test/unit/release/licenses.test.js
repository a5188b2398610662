import licenses from '~assets/licenses.json';

import {dependencies} from '../../../package.json';

const listedPackages = licenses.flatMap(entry => entry.packages);

test.each(['Poppins', ...Object.keys(dependencies)])('lists %s', name => {
  expect(listedPackages).toContain(name);
});

test('stores each license text once', () => {
  const distinctTexts = new Set(licenses.map(entry => entry.text));

  expect(distinctTexts.size).toBe(licenses.length);
});

import {applyFraction} from '~utils/fractionKeys';

test.each([
  ['', '3/16'],
  ['12', '12 3/16'],
  ['12 ', '12 3/16'],
  ['12.', '12 3/16'],
  ['12,5', '12 3/16'],
  ['12 1/2', '12 3/16'],
  ['12-1/2"', '12 3/16'],
  ['12½', '12 3/16'],
  ['11/16', '3/16'],
])('the 3/16 key turns %j into %j', (text, expected) => {
  expect(applyFraction(text, '3/16')).toBe(expected);
});

import {getNameKey, joinWithAnd, toSingleLine, truncateText} from '~utils/text';

test.each([
  ['Den', 3, 'Den'],
  ['Dining', 3, 'Din'],
  ['ab😀c', 3, 'ab😀'],
  ['ab🇩🇪', 3, 'ab'],
  ['ab👨‍👩‍👧', 6, 'ab'],
  ['abe\u0301', 3, 'ab'],
])('%j truncated to %i code points is %j', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('each kind of line break becomes one space', () => {
  expect(toSingleLine('a\nb\r\nc\n\nd\u2028e')).toBe('a b c d e');
});

test.each([
  ['Off White', ' off  WHITE '],
  ['Crème', 'Cre\u0300me'],
  ['Weiß', 'WEISS'],
])('%j and %j have the same name key', (name, otherName) => {
  expect(getNameKey(name)).toBe(getNameKey(otherName));
});

test('names that split into different words have different keys', () => {
  expect(getNameKey('Unit 1 12')).not.toBe(getNameKey('Unit 11 2'));
});

test('names that differ by an accent have different keys', () => {
  expect(getNameKey('Rose')).not.toBe(getNameKey('Rosé'));
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('%j is joined as %j', (items, expected) => {
  expect(joinWithAnd(items)).toBe(expected);
});

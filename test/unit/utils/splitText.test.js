import {splitText} from '~utils/splitText';

test('a text within the limit is one part', () => {
  expect(splitText('a\nb', Infinity)).toEqual(['a\nb']);
});

test('a longer text is split at line breaks', () => {
  expect(splitText('ab\ncd\nef', 5)).toEqual(['ab\ncd', 'ef']);
});

test('a line past the limit is split between code points', () => {
  expect(splitText('ab😀cd', 3)).toEqual(['ab', '😀c', 'd']);
});

import {unwrapText} from '../../../scripts/unwrapText';

const FULL_LINE = 'Permission is hereby granted, free of charge, to any person';

test('joins the wrapped lines of a paragraph', () => {
  expect(unwrapText(`${FULL_LINE}\r\n  obtaining a copy.\r\n`)).toBe(
    `${FULL_LINE} obtaining a copy.`,
  );
});

test.each([
  ['between paragraphs', `${FULL_LINE}\n\n${FULL_LINE}`],
  ['after a heading', `PREAMBLE\n${FULL_LINE}`],
  ['before a list item', `${FULL_LINE}\n* Redistributions`],
  ['before a copyright line', `${FULL_LINE}\nCopyright 2020 The Authors`],
])('keeps the line break %s', (_position, text) => {
  expect(unwrapText(text)).toBe(text);
});

test('replaces a horizontal rule with a paragraph break', () => {
  expect(unwrapText('First\n\n-----\nSecond')).toBe('First\n\nSecond');
});

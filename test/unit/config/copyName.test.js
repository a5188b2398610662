import {createCopyName} from '~config/jobForm';

test.each([
  ['a short room', 'Den', 'Den (copy)'],
  ['a 40-character room', 'a'.repeat(40), `${'a'.repeat(33)} (copy)`],
  ['an emoji at the limit', `${'a'.repeat(30)}👨‍👩‍👧`, `${'a'.repeat(30)} (copy)`],
])('createCopyName handles %s', (description, room, expected) => {
  expect(createCopyName(room)).toBe(expected);
});

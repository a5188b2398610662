/**
 * Converts the text of a cell to the input that the editor's control holds.
 * Unrecognised text passes through, so that the field's own rule rejects it.
 */
import {MOUNT_STYLE_LABELS} from '~estimate/mountStyles';

const STYLE_ALIASES = {
  matted: ['mat', 'single', 'single mat', 'single matted'],
  doubleMat: ['double', 'double matted', 'double matte', 'dbl mat'],
  float: ['floated', 'floating', 'float mount', 'float mounted'],
  noMat: ['none', 'unmatted', 'without mat', 'no matte'],
};
const TRUE_WORDS = ['yes', 'y', 'true', '1', 'ja', 'wahr'];
const FALSE_WORDS = ['no', 'n', 'false', '0', 'nein', 'falsch'];
const CHECK_MARK = /^(x|✓|✔\ufe0f?|done)$/i;
const PRICE_SUFFIX = /\s(each|ea\.?)$/i;

const getWordKey = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]+|\.$/g, '');

const STYLES = new Map(
  Object.entries(MOUNT_STYLE_LABELS).flatMap(([style, label]) =>
    [label, ...STYLE_ALIASES[style]].map(name => [getWordKey(name), style]),
  ),
);

const FLAGS = new Map([
  ...TRUE_WORDS.map(word => [word, true]),
  ...FALSE_WORDS.map(word => [word, false]),
]);

const toFlagInput = (field, text) => {
  // A check mark implies that an empty cell means no.
  if (field.defaultValue === false && CHECK_MARK.test(text)) {
    return true;
  }
  return FLAGS.get(getWordKey(text)) ?? text;
};

export const toFieldInput = (field, text) => {
  switch (field.kind) {
    case 'choice':
      return STYLES.get(getWordKey(text)) ?? text;
    case 'flag':
      return toFlagInput(field, text);
    case 'price':
      return text.replace(PRICE_SUFFIX, '');
    default:
      return text;
  }
};

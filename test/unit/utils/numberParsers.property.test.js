import fc from 'fast-check';
import {formatLength} from '~utils/formatLength';
import {TICKS_PER_UNIT} from '~utils/length';
import {formatPriceInput} from '~utils/money';
import {parseCount, parsePercentage, parsePrice} from '~utils/parseAmount';
import {parseLength} from '~utils/parseLength';

fc.configureGlobal({seed: 21, numRuns: 1000});

const parseInches = text => {
  const result = parseLength(text, 'in');
  return result.error
    ? result
    : {value: result.value.ticks / TICKS_PER_UNIT.in};
};

const joinTokens = tokens =>
  fc.string({unit: fc.constantFrom(...tokens), minLength: 1, maxLength: 6});

const anyText = fc.oneof(
  fc.string({unit: 'binary', maxLength: 60}),
  joinTokens([
    ...'0123456789.,/- "\'$%½⅞٢２\u200b\ud800',
    'in',
    'cm',
    'mm',
    'e',
  ]),
);

const digitText = joinTokens([...'0123456789']);

/** Evaluates all of `text` as a decimal or a fraction; NaN if it is neither. */
const evaluateText = text => {
  const fraction = /^(?:(\d+)[ -]+)?(\d+) *\/ *(\d+)$/.exec(text);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    return Number(whole) + numerator / denominator;
  }
  const half = /^(?:(\d+)[ -]*)?½$/.exec(text);
  if (half) {
    return Number(half[1] ?? 0) + 0.5;
  }
  const thousandsSeparator = /(?<=\d)( +(?=\d{3}\b)|[.,](?=\d{3}[.,]))/;
  return Number(text.replace(thousandsSeparator, '').replace(',', '.'));
};

describe.each([
  ['parseLength', parseInches],
  ['parsePrice', text => parsePrice(text, '$')],
  ['parsePercentage', parsePercentage],
  ['parseCount', parseCount],
])('%s', (_, parseText) => {
  test('returns either a message or a finite, non-negative number for any text', () => {
    const invalidTexts = fc.sample(anyText, 5000).filter(text => {
      const {value, error} = parseText(text);
      const isMessage = value === undefined && error.length > 0;
      const isNumber =
        error === undefined && Number.isFinite(value) && value >= 0;
      return !isMessage && !isNumber;
    });

    expect(invalidTexts).toEqual([]);
  });

  test('returns the value of the whole text whenever it accepts one', () => {
    const acceptedTexts = fc
      .sample(joinTokens([...'0112458.,/- ½']), 5000)
      .filter(text => !parseText(text).error);
    const misreadTexts = acceptedTexts.filter(
      text =>
        parseText(text).value.toFixed(8) !==
        evaluateText(text.trim()).toFixed(8),
    );

    expect(acceptedTexts.length).toBeGreaterThan(500);
    expect(misreadTexts).toEqual([]);
  });

  test('rejects digits with a foreign character at any position', () => {
    const foreignCharacter = fc.constantFrom(...'abexEkm_+*=:;#()×²°é🖼');
    fc.assert(
      fc.property(
        digitText,
        foreignCharacter,
        fc.nat(6),
        (digits, character, index) => {
          const text = digits.slice(0, index) + character + digits.slice(index);

          expect(parseText(text)).toEqual({error: expect.any(String)});
        },
      ),
    );
  });
});

test('no currency symbol changes how a plain price is read', () => {
  const currency = fc.string({
    unit: fc.constantFrom(...'015.,- $k½２'),
    maxLength: 3,
  });
  fc.assert(
    fc.property(digitText, currency, (digits, symbol) => {
      expect(parsePrice(`${digits}.5`, symbol)).toEqual({
        value: Number(digits) + 0.5,
      });
    }),
  );
});

test('a printed price reads back as the same price', () => {
  fc.assert(
    fc.property(fc.nat(999_990_000), tenThousandths => {
      const value = tenThousandths / 10_000;

      expect(parsePrice(formatPriceInput(value), '$')).toEqual({value});
    }),
  );
});

test('a typed length, once printed, reads back as the same length', () => {
  const lengthText = fc.oneof(
    fc.tuple(fc.nat(199), digitText).map(parts => parts.join('.')),
    fc
      .tuple(fc.nat(199), fc.nat(15), fc.integer({min: 1, max: 16}))
      .map(
        ([whole, numerator, denominator]) =>
          `${whole} ${numerator % denominator}/${denominator}`,
      ),
  );
  const anyFormat = fc.record({
    unit: fc.constantFrom('in', 'cm'),
    inchFormat: fc.constantFrom('decimal', 'fraction'),
  });
  fc.assert(
    fc.property(lengthText, anyFormat, (text, format) => {
      const {value} = parseLength(text, format.unit);

      expect(parseLength(formatLength(value, format), format.unit)).toEqual({
        value,
      });
    }),
  );
});

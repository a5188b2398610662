import {parseCount, parsePercentage, parsePrice} from '~utils/parseAmount';

const INVALID_NUMBERS = [
  ['1/0', /number/],
  ['1e3', /letters/],
  ['0x10', /letters/],
  ['12abc', /letters/],
  ['-2', /negative/],
  ['1.2.3', /one decimal mark/],
];

describe.each([
  ['parsePrice', text => parsePrice(text, '$')],
  ['parsePercentage', parsePercentage],
  ['parseCount', parseCount],
])('%s', (_, parseText) => {
  test.each(INVALID_NUMBERS)(
    'rejects %j with a message matching %p',
    (text, cause) => {
      expect(parseText(text)).toEqual({error: expect.stringMatching(cause)});
    },
  );
});

describe('a price', () => {
  test.each([
    ['12,5', 12.5],
    ['$12.50', 12.5],
    ['12,50 €', 12.5],
    ['1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['1 234,56', 1234.56],
    ["CHF 1'234.56", 1234.56],
    ['1234', 1234],
    ['0.125', 0.125],
    ['.5', 0.5],
    ['0', 0],
  ])('%j is %d', (text, value) => {
    expect(parsePrice(text, '$')).toEqual({value});
  });

  test.each([
    ['1,234', 'Ambiguous: write 1234 or 1,23'],
    ['1.234', 'Ambiguous: write 1234 or 1.23'],
    ['$1,234', 'Ambiguous: write 1234 or 1,23'],
  ])('%j gets a message that says how to write it', (text, error) => {
    expect(parsePrice(text, '$')).toEqual({error});
  });

  test.each(['$', '12 50', '1,23,456', '1,234,56', '$$12', '1$2'])(
    '%j is rejected',
    text => {
      expect(parsePrice(text, '$')).toEqual({error: expect.any(String)});
    },
  );

  test('may carry the currency symbol of the settings', () => {
    expect(parsePrice('12,50 zł', 'zł')).toEqual({value: 12.5});
  });

  test.each(['1', '5', '.5', ''])(
    'loses no digit to the currency symbol %j',
    currency => {
      expect(parsePrice('12.5', currency)).toEqual({value: 12.5});
    },
  );

  test('does not read the full stop of an abbreviated currency as a decimal mark', () => {
    expect(parsePrice('Rs.50', 'Rs')).not.toEqual({value: 0.5});
  });
});

describe('a percentage', () => {
  test.each([
    ['10', 10],
    ['12,5', 12.5],
    ['12.5 %', 12.5],
  ])('%j is %d', (text, value) => {
    expect(parsePercentage(text)).toEqual({value});
  });
});

describe('a count', () => {
  test.each(['2', ' 2 ', '02', '2.0'])('%j is 2', text => {
    expect(parseCount(text)).toEqual({value: 2});
  });

  test.each(['2.5', '2,5', '1.000'])('%j asks for a whole number', text => {
    expect(parseCount(text)).toEqual({
      error: expect.stringContaining('whole number'),
    });
  });
});

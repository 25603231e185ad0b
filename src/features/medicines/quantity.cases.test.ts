import {formatQuantityInput, parseQuantity} from './quantity';

describe('parseQuantity', () => {
  test.each(['.5', '0,5', '1/2', '½', ' 1 / 2 ', '0.500'])(
    'reads %p as 0.5',
    text => expect(parseQuantity(text)).toBe(0.5),
  );

  test.each(['1.5', '1,5', '1 1/2', '1½', '１．５'])('reads %p as 1.5', text =>
    expect(parseQuantity(text)).toBe(1.5),
  );

  test('reads a thousand written without a separator', () => {
    expect(parseQuantity('1000')).toBe(1000);
  });

  test.each(['1,000', '1.000', '11/2', '1 000'])(
    'returns null for the ambiguous %p',
    text => expect(parseQuantity(text)).toBeNull(),
  );

  test.each(['1.2.3', '-1', '', 'one', '1e3', '1/0', '0/0'])(
    'returns null for the invalid %p',
    text => expect(parseQuantity(text)).toBeNull(),
  );

  test.each(['0.0005', '1/3'])(
    'returns null for %p, which is finer than a thousandth',
    text => expect(parseQuantity(text)).toBeNull(),
  );
});

test.each([0.125, 1.125, 30, 1000])(
  'formatQuantityInput writes %p so that parseQuantity reads it back',
  quantity =>
    expect(parseQuantity(formatQuantityInput(quantity))).toBe(quantity),
);

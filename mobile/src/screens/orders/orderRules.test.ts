import Big from 'big.js';

import { parseDecimalInput } from './decimalInput';
import { computePresetQty, evaluateDraft, type OrderDraft } from './orderRules';

const US = { decimalSeparator: '.', digitGroupingSeparator: ',' };
const GERMAN = { decimalSeparator: ',', digitGroupingSeparator: '.' };
const FRENCH = { decimalSeparator: ',', digitGroupingSeparator: '\u202f' };
const FUNDS = { cash: '1000.00', heldQty: '2.5' };

function evaluate(draft: Partial<OrderDraft>, separators = US) {
  return evaluateDraft(
    { side: 'buy', type: 'market', qtyText: '1', limitPriceText: '', ...draft },
    { lastPrice: 0.1, funds: FUNDS, separators },
  );
}

test.each([
  ['1,234.56', US, '1234.56'],
  ['2.5', US, '2.5'],
  ['.5', US, '0.5'],
  ['5.', US, '5'],
  ['1,5', GERMAN, '1.5'],
  ['1.234,56', GERMAN, '1234.56'],
  ['150.25', GERMAN, '150.25'],
  ['0.500', GERMAN, '0.5'],
  ['2.1250', GERMAN, '2.125'],
  ['1.234.567', GERMAN, '1234567'],
  ['1.5', FRENCH, '1.5'],
  ['2.125', US, '2.125'],
  ['1 234,5', FRENCH, '1234.5'],
])('parses %s exactly', (text, separators, expected) => {
  expect(parseDecimalInput(text, separators)?.toFixed()).toBe(expected);
});

test.each([
  ['1,5', US],
  ['2.125', GERMAN],
  ['2.125', FRENCH],
  ['1.23.4', GERMAN],
  ['1.2.3', US],
  ['1.234,5', US],
  ['1e3', US],
  ['-1', US],
  ['.', US],
])('refuses %s instead of misreading it', (text, separators) => {
  expect(parseDecimalInput(text, separators)).toBeNull();
});

test('an ambiguous point is an error that offers both readings', () => {
  const { terms, qtyError } = evaluate({ qtyText: '2.125' }, GERMAN);

  expect(terms).toBeUndefined();
  expect(qtyError?.message).toBe('Enter it as 2125 or 2,125');
});

test('a fifth decimal place is an error and is not rounded', () => {
  const { terms, qtyError } = evaluate({ qtyText: '1.00005' });

  expect(terms).toBeUndefined();
  expect(qtyError?.message).toBe('Use at most 4 decimal places');
});

test('a limit price from $1 must be in whole cents', () => {
  const { terms, limitPriceError } = evaluate({ type: 'limit', limitPriceText: '11.055' });

  expect(terms).toBeUndefined();
  expect(limitPriceError?.message).toBe('From $1, use whole cents');
});

test('a limit price below $1 may have four decimal places', () => {
  expect(evaluate({ type: 'limit', limitPriceText: '0.6013' }).terms?.limitPrice).toBe('0.6013');
});

test('a market order drops a limit price that was typed earlier', () => {
  expect(evaluate({ limitPriceText: '5' }).terms?.limitPrice).toBeNull();
});

test('the estimate has no floating point error', () => {
  expect(evaluate({ qtyText: '3' }).amount?.toFixed()).toBe('0.3');
});

test('a buy may spend exactly the cash', () => {
  expect(evaluate({ qtyText: '10000' }).terms?.qty).toBe('10000');
});

test('a sell above the held quantity is an error', () => {
  expect(evaluate({ side: 'sell', qtyText: '2.5001' }).terms).toBeUndefined();
});

test('the Max preset rounds down, so that it stays affordable', () => {
  expect(computePresetQty('buy', 1, new Big(150), FUNDS).toFixed()).toBe('6.6666');
});

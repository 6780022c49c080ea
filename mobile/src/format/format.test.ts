import { formatAsOf, formatDate, formatMarketTime, formatRelativeTime } from './date';
import {
  formatCompactMoney,
  formatCount,
  formatCurrency,
  formatMoney,
  formatPercentChange,
  formatPrice,
  formatQuantity,
} from './number';
import { getScoreBand } from './score';
import { searchItems } from './text';

describe('numbers', () => {
  it.each([
    ['98500', '$98,500.00'],
    ['1.005', '$1.01'],
    ['-1234.5', '-$1,234.50'],
    ['-0.004', '$0.00'],
    ['9007199254740993.01', '$9,007,199,254,740,993.01'],
  ])('formats the amount %s as %s', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
  });

  it.each([
    [214.36, '$214.36'],
    [0.6013, '$0.6013'],
    [745000, '$745,000.00'],
  ])('formats the price %d as %s', (price, expected) => {
    expect(formatPrice(price)).toBe(expected);
  });

  it.each([
    [1.424, '+1.42%'],
    [-2.08, '-2.08%'],
    [-0.001, '0.00%'],
  ])('formats the change %d as %s', (change, expected) => {
    expect(formatPercentChange(change)).toBe(expected);
  });

  it.each([
    [182.44e9, '$182.4B'],
    [5.2e12, '$5.2T'],
    [20000, '$20K'],
    [999990, '$1M'],
    [-1.5e6, '-$1.5M'],
    [950, '$950'],
  ])('abbreviates %d as %s', (amount, expected) => {
    expect(formatCompactMoney(amount)).toBe(expected);
  });

  it('keeps every significant decimal of a quantity', () => {
    expect(['2.5000', '1200', '0.0001'].map(formatQuantity)).toEqual(['2.5', '1,200', '0.0001']);
  });

  it('uses the singular for exactly one', () => {
    expect(['1.0000', '1.5'].map((qty) => formatCount(qty, 'share'))).toEqual([
      '1 share',
      '1.5 shares',
    ]);
  });

  it('formats a display currency with its own symbol and decimals', () => {
    expect([formatCurrency('89627.82', 'EUR'), formatCurrency('1500.4', 'JPY')]).toEqual([
      '€89,627.82',
      '¥1,500',
    ]);
  });

  it.each([null, undefined, NaN, Infinity])('shows %s as a dash', (value) => {
    const formatters = [
      formatMoney,
      formatPrice,
      formatPercentChange,
      formatCompactMoney,
      formatQuantity,
    ];

    expect(formatters.map((format) => format(value))).toEqual(['—', '—', '—', '—', '—']);
  });
});

describe('dates on a phone in Los Angeles', () => {
  it('runs eight hours behind UTC', () => {
    expect(new Date('2025-01-31').getTimezoneOffset()).toBe(480);
  });

  it('shows 2025-01-31 as Jan 31', () => {
    expect([formatDate('2025-01-31'), formatAsOf('2025-01-31')]).toEqual([
      'Jan 31',
      'As of Jan 31',
    ]);
  });

  it.each([
    ['2026-12-08T21:00:00Z', /^Dec 8, 4:00\sPM ET$/],
    ['2026-07-08T20:00:00Z', /^Jul 8, 4:00\sPM ET$/],
  ])('shows the close %s on the exchange clock', (timestamp, expected) => {
    expect(formatMarketTime(timestamp)).toMatch(expected);
  });

  it.each([
    ['2026-12-08T23:05:00Z', 'Just now'],
    ['2026-12-08T22:42:00Z', '18m ago'],
    ['2026-12-08T20:00:00Z', '3h ago'],
    ['2026-12-06T22:00:00Z', '2d ago'],
    ['2026-11-20T20:00:00Z', 'Nov 20'],
    ['2025-11-20T20:00:00Z', 'Nov 20, 2025'],
  ])('shows the age of %s as %s', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, new Date('2026-12-08T23:00:00Z'))).toBe(expected);
  });
});

it.each([
  [0, 'Very weak'],
  [20, 'Very weak'],
  [21, 'Weak'],
  [60, 'Neutral'],
  [80, 'Strong'],
  [81, 'Very strong'],
  [100, 'Very strong'],
])('puts the score %d in the band %s', (score, expected) => {
  expect(getScoreBand(score).label).toBe(expected);
});

describe('searchItems', () => {
  const companies = [
    ['AAPL', 'Apple'],
    ['AAP', 'Advance Auto Parts'],
    ['BRK.B', 'Berkshire Hathaway'],
    ['EL', 'Estée Lauder'],
  ];

  it.each([
    ['aap', ['AAP', 'AAPL']],
    ['brk-b', ['BRK.B']],
    ['ESTEE', ['EL']],
    ['%', []],
  ])('finds %s', (text, expected) => {
    expect(searchItems(companies, text, (company) => company).map(([ticker]) => ticker)).toEqual(
      expected,
    );
  });
});

import {expect, it} from 'vitest';
import {yearlySaving} from '../../app/components/pro/paywall/plans';

it.each([
  [3.99, 29.99, 37],
  [500, 3000, 50],
  [2.99, 17.99, 49],
  [2, 30, 0],
])(
  'at %d a month and %d a year, says a year saves %d per cent',
  (monthly, yearly, saving) => {
    const products = [
      {period: 'yearly', price: yearly},
      {period: 'monthly', price: monthly},
    ];
    expect(yearlySaving(products)).toBe(saving);
  },
);

it('claims no saving when the store offers one plan', () => {
  expect(yearlySaving([{period: 'yearly', price: 29.99}])).toBe(0);
});

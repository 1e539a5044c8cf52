import { percent, shortAmount, signedYen } from '../format';

it('signs profit and loss, and shows no rate as a dash', () => {
  expect([4320, -1000, 0].map(signedYen)).toEqual(['+¥4,320', '−¥1,000', '¥0']);
  expect([0, 1116, 53_479, null].map(percent)).toEqual(['0.0%', '111.6%', '5,347.9%', '—']);
});

it.each([
  [-9999, '−9,999', '−9,999'],
  [12_400, '+1.2万', '+12k'],
  [-999_900, '−100万', '−1M'],
  [123_456_789, '+1.2億', '+123M'],
])('shortens %i to %s and %s', (amount, ja, en) => {
  expect([shortAmount(amount, 'ja'), shortAmount(amount, 'en')]).toEqual([ja, en]);
});

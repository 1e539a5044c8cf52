import { parsePercent, parseYen } from '../amount';

it.each([
  ['１，５００円', 1500],
  ['¥1,000.00', 1000],
  ['\\1,200', 1200],
  ['JPY 300', 300],
  ['128\u00a0350', 128_350],
  ['1.13万', 11_300],
  ['1万2千円', 12_000],
  ['12万8,350円', 128_350],
  ['0', 0],
])('reads %s yen', (text, yen) => {
  expect(parseYen(text)).toBe(yen);
});

it.each(['', '-500', '▲500', '12.3', '1.000', '1,00', '100 200', '1万5', '万', '1.28E+05'])(
  'takes %j for no amount',
  (text) => expect(parseYen(text)).toBeNull(),
);

it('reads percentages of at most two decimals', () => {
  expect(['３．５％', '.25', '1.234', '-1'].map(parsePercent)).toEqual([3.5, 0.25, null, null]);
});

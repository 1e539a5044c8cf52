import { orderProvedBy, parseDate, parseDateInOrder } from '../date';

it.each([
  '2026-01-05',
  '2026/1/5',
  '2026.1.5',
  '2026. 1. 5.',
  '20260105',
  '２０２６年１月５日',
  '2026年 1月 5日（月）',
  '2026年1月5日月曜日',
  '2026/1/5 月',
  '2026/1/5(月・祝)',
  '2026/1/5 20:30',
  '2026/1/5(月)20:30',
  '2026/1/5 8:30:15 PM',
  '2026年1月5日 午後8時30分',
  '2026-01-05T23:30:00+09:00',
  '2026-01-05T00:00:00.000Z',
  '令和8年1月5日',
  '㋿8年1月5日',
  'R8.1.5',
  'R08/01/05',
  '46027',
  '46027.85',
  '5-Jan-26',
  '5 January 2026',
  'Jan. 5th, 2026',
  'Monday, January 5, 2026',
  '2026-Jan-05',
])('reads %s', (text) => {
  expect(parseDate(text)).toEqual({ date: '2026-01-05' });
});

it.each([
  ['令和元年5月1日', '2019-05-01'],
  ['H31.4.30', '2019-04-30'],
  ['2024/2/29', '2024-02-29'],
  ['1/15/2026', '2026-01-15'],
  ['15.01.2026', '2026-01-15'],
  ['1/15/26', '2026-01-15'],
  ['3/3/2026', '2026-03-03'],
])('reads %s as %s', (text, date) => {
  expect(parseDate(text)).toEqual({ date });
});

it.each([
  ['ambiguousDate', ['01/05/26', '1/5/2026', '26/1/5', '26年1月5日', '8.1.5', '26/2/30']],
  ['dateWithoutYear', ['1/5', '1月5日(月)', '5-Jan']],
  [
    'notADate',
    ['', '昨日', '2026/2/30', '2026/13/1', '2026/1', '0026/1/5', '1200', '99999', 'X8.1.5'],
  ],
])('gives %s for %j', (problem, texts) => {
  expect(texts.map((text) => parseDate(text))).toEqual(texts.map(() => ({ problem })));
});

it('takes a date without a year as its latest occurrence', () => {
  expect(parseDate('12/30', '2027-01-08')).toEqual({ date: '2026-12-30' });
  expect(parseDate('1月8日', '2027-01-08')).toEqual({ date: '2027-01-08' });
  expect(parseDate('2/29', '2027-01-08')).toEqual({ date: '2024-02-29' });
});

it('reads a date in the order that another proved', () => {
  expect(parseDateInOrder('1/5/2026', orderProvedBy('1/15/2026'))).toEqual({ date: '2026-01-05' });
  expect(parseDateInOrder('1/5/2026', orderProvedBy('15/1/2026'))).toEqual({ date: '2026-05-01' });
});

it('never takes a year of two digits for a day', () => {
  expect(parseDateInOrder('26/01/05', 'dayFirst')).toEqual({ problem: 'ambiguousDate' });
});

import { rowsOn, ticket, ticketsOn } from './screens';

it('repairs the usual misreads', () => {
  const screen = `
    2026/12/05 京王関 5R
    3軒単 1ニ2一3
    購入金額 1.200円   払房金額 12.340円`;
  expect(ticketsOn(screen)).toEqual(['2026-12-05 京王閣 5R trifecta 1=2-3 1200 → 12340']);
});

it.each([
  ['its readings disagree', '2車単 1-2  購入 800円~  払戻 0円'],
  ['it is no multiple of 100', '2車単 1-2  購入 810円  払戻 0円'],
  ['it does not divide among the combinations', '2車単 1-234  購入 800円  払戻 0円'],
  ['the stake for each does not add up to it', '2車単 1-23 各300円  購入 800円  払戻 0円'],
  ['its first digit is unread', '2車単 1-2  購入 ブ,800円  払戻 0円'],
  ['it is missing', '2車単 1-2  払戻 0円\n2車単 1-3  購入 100円'],
])('flags a stake when %s', (_, body) => {
  expect(rowsOn(`12/5 玉野 9R\n${body}`)[0].flagged).toContain('stakeYen');
});

it('trusts a doubtful stake that the stake for each confirms', () => {
  expect(ticket('2車単 1-23 各400円  購入 800円~  払戻 0円').flagged).toEqual([]);
});

it.each([
  ['its readings disagree', '払戻 1,230円~'],
  ['it is no multiple of 10', '払戻 1,238円'],
  ['it breaks off', '払戻 10,)520円'],
  ['a hit paid nothing', '的中  払戻 0円'],
  ['a miss paid something', '不的中  払戻 80円'],
  ['a hit shows none', '的中'],
  ['nothing tells the outcome', ''],
  ['it may be a profit', '+1,200円'],
  ['only a part was refunded', '払戻 0円  返還金額 50円'],
])('flags a payout when %s', (_, outcome) => {
  expect(ticket(`2車単 1-2  購入 100円  ${outcome}`).flagged).toEqual(['payoutYen']);
});

it('flags dashes on a screen that may use them for losses', () => {
  const rows = rowsOn(`
    12/5 玉野 9R
    2車単 1-2  購入 100円  払戻 -
    2車単 1-3  購入 100円  払戻 450円
    2車単 1-4  購入 100円  払戻 -`);
  expect(rows.map(({ flagged }) => flagged)).toEqual([['payoutYen'], [], ['payoutYen']]);
});

it('flags a payout that several tickets share', () => {
  const rows = rowsOn(`
    12/5 玉野 9R
    2車単 1-2     100円
    3連単 1-2-3   200円
    合計 300円   払戻 1,500円`);
  expect(rows.map(({ flagged }) => flagged)).toEqual([['payoutYen'], ['payoutYen']]);
});

it.each([
  ['do not fit the bet type', '3連単 1-2'],
  ['name a frame that does not exist', '2枠単 1-9'],
  ['differ from the count shown', '2車単 1-23  3点'],
])('flags picks that %s', (_, bet) => {
  expect(ticket(`${bet}  購入 600円  払戻 0円`).flagged).toContain('combinations');
});

it('flags a bet type that could be either of two', () => {
  expect(ticket('3連覆 1-2-3  購入 100円  払戻 0円').flagged).toContain('betType');
});

it.each([
  ['venueId', '12/6 帳林 3R'],
  ['raceNo', '12/6 青森 ヨR'],
  ['date', 'レ/ら 青森 3R'],
])('does not quietly take a misread %s from the ticket above', (field, heading) => {
  const bet = '2車単 1-2  購入 100円  払戻 0円';
  expect(rowsOn(`12/5 玉野 9R\n${bet}\n\n${heading}\n${bet}`)[1].flagged).toEqual([field]);
});

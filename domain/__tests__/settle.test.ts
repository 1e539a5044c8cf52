import { judgeCombination } from '../judge';
import { judgeTicket, settleByTotal, withVerdict } from '../settle';
import { outcomeOf, profitOf } from '../ticket';
import { bet, finish, settle, ticket } from './bets';

const idsJudged = (verdict, pending, race) =>
  withVerdict(judgeTicket(pending, race), verdict).map(({ id }) => id);
const winners = (betType, order, fieldSize = 9) =>
  idsJudged(
    'hit',
    bet(betType, betType.startsWith('tri') ? '全-全-全' : '全-全', { fieldSize }),
    finish(order),
  );

describe('an ordinary race', () => {
  it.each([
    ['trifecta', ['5-1-7']],
    ['trio', ['1-5-7']],
    ['exacta', ['5-1']],
    ['quinella', ['1-5']],
    ['wide', ['1-5', '1-7', '5-7']],
    ['twoFrameExacta', ['4-1']],
    ['twoFrameQ', ['1-4']],
  ])('pays the %s', (betType, ids) => {
    expect(winners(betType, '5-1-7')).toEqual(ids);
  });

  it('pays each hit its stake times its odds', () => {
    const pays = { '1-5': 150, '1-7': 640 };
    expect(settle(bet('wide', '1-257@300'), finish('5-1-7', { pays })).payoutYen).toBe(2370);
  });

  it('waits for the odds of a hit, unless the total is given', () => {
    expect(settle(bet('exacta', '5-1'), finish('5-1-7'))).toBeNull();
    expect(settle(bet('exacta', '5-1'), finish('5-1-7'), 820)).toMatchObject({
      payoutYen: 820,
      hit: true,
    });
  });

  it('takes a total of 0 as a loss, whatever the finish', () => {
    expect(outcomeOf(settle(bet('exacta', '5-1'), finish('5-1-7'), 0))).toBe('miss');
  });

  it('calls a hit that pays less than the stake a hit at a loss', () => {
    expect(outcomeOf(settle(bet('trifecta', '1357BOX'), finish('5-1-7', { pays: 900 })))).toBe(
      'hitAtLoss',
    );
  });
});

describe('dead heats', () => {
  it('pays both orders of 奈良 2023-02-02 8R', () => {
    expect(winners('trifecta', '1=5-8')).toEqual(['1-5-8', '5-1-8']);
    expect(winners('twoFrameExacta', '1=5-8')).toEqual(['1-4', '4-1']);
    const pays = { '1-5-8': 1910, '5-1-8': 950 };
    expect(settle(bet('trifecta', '158BOX'), finish('1=5-8', { pays })).payoutYen).toBe(2860);
  });

  it('does not pay the wide pair of two bikes tied for third', () => {
    expect(winners('wide', '1-5-2=9')).toEqual(['1-2', '1-5', '1-9', '2-5', '5-9']);
  });

  it('does not pay the quinella of two bikes tied for second', () => {
    expect(winners('quinella', '3-1=5')).toEqual(['1-3', '3-5']);
  });
});

describe('refunds', () => {
  it('refunds the combinations of a scratched bike, as at 武雄 2025-03-30 2R', () => {
    const race = finish('2-7-4', { scratched: [1], pays: 1150 });
    const settled = settle(bet('trifecta', '1247BOX'), race);
    expect(idsJudged('refund', settled, race)).toHaveLength(18);
    expect([settled.payoutYen, profitOf(settled)]).toEqual([2950, 550]);
  });

  it('counts a partial refund as a miss, and a whole one as refunded', () => {
    const race = finish('2-7-4', { scratched: [1] });
    expect(settle(bet('exacta', '13-5'), race)).toMatchObject({
      status: 'settled',
      hit: false,
      payoutYen: 100,
    });
    expect(settle(bet('exacta', '1-35'), race)).toMatchObject({
      status: 'refunded',
      hit: false,
      payoutYen: 200,
    });
  });

  it('refunds a frame pair only when too few of its bikes start', () => {
    const race = finish('2-7-3', { scratched: [1, 4] });
    expect(idsJudged('refund', bet('twoFrameQ', '4-1245'), race)).toEqual(['1-4', '4-4']);
  });

  it('refunds a bet that names more bikes than finished', () => {
    expect(settle(bet('trio', '1-2-3'), finish('1-2')).status).toBe('refunded');
    expect(winners('wide', '1-2')).toEqual(['1-2']);
  });
});

describe('frame bets', () => {
  it('pays frame 6 and frame 7 for bike 7 of seven, as at 奈良 2023-02-04 3R', () => {
    const race = { ...finish('7-1-3'), fieldSize: 7 };
    const verdicts = [
      [6, 1],
      [7, 1],
      [5, 1],
    ].map((frames) => judgeCombination('twoFrameExacta', frames, race));
    expect(verdicts).toEqual(['hit', 'hit', 'miss']);
  });

  it('never assumes the size of the field', () => {
    expect(() =>
      judgeTicket(bet('twoFrameQ', '1-4', { fieldSize: null }), finish('1-5-2')),
    ).toThrow('field size');
  });
});

it.each([
  [null, 'pending'],
  [0, 'miss'],
  [1000, 'hit'],
])('takes a total payout of %s on 1,000 as %s', (payoutYen, outcome) => {
  expect(outcomeOf({ ...ticket(), ...settleByTotal(payoutYen) })).toBe(outcome);
});

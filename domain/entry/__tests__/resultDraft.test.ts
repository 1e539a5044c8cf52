import { bet, finish, settle, ticket } from '../../__tests__/bets';
import { settleAsRefund } from '../../settle';
import { EMPTY_PODIUM, placesOf, podiumOf, withTappedBike } from '../podium';
import { startResultDraft, ticketsSettledWith } from '../resultDraft';
import { ruleOnRace } from '../ruling';

const race = { venueId: '31', raceNo: 7 };
const rule = (tickets, order, entered = {}) =>
  ruleOnRace(
    tickets,
    {
      ...startResultDraft(tickets),
      ...(order && { podium: podiumOf(finish(order).places) }),
      ...entered,
    },
    0,
  );

describe('tapping bikes', () => {
  const tapped = (bikes) =>
    bikes.reduce((podium, bike) => withTappedBike(podium, bike, null), EMPTY_PODIUM);

  it('fills places in order, and refills one that was emptied', () => {
    expect(tapped([5, 1, 7, 2])).toEqual([[5], [1], [7]]);
    expect(tapped([5, 1, 7, 1, 2])).toEqual([[5], [2], [7]]);
  });

  it('moves the bikes behind a dead heat down', () => {
    expect(withTappedBike(tapped([5, 8, 3]), 1, 0)).toEqual([[1, 5], [], [8]]);
    expect(placesOf(withTappedBike(tapped([3, 1, 5]), 5, 1), false)).toEqual([[3], [1, 5]]);
  });

  it('judges by fewer than three only when told that no more finished', () => {
    expect(placesOf(tapped([5, 1]), false)).toBeNull();
    expect(placesOf(tapped([5, 1]), true)).toEqual([[5], [1]]);
    expect(placesOf(tapped([5, 1, 5]), true)).toBeNull();
  });
});

describe('the tickets that a result settles', () => {
  it('are the pending ones, real and air, with the same date, venue and race number', () => {
    const [mine, air] = [bet('exacta', '1-2', race), bet('wide', '1-2', { ...race, isAir: true })];
    const others = [{ raceNo: 8 }, { venueId: '11' }, { payoutYen: 0 }, { date: '2027-01-16' }].map(
      (other) => ticket({ ...race, ...other }),
    );
    expect(ticketsSettledWith(mine, [mine, air, ...others])).toEqual([mine, air]);
  });

  it('never include another ticket when the race number is missing', () => {
    const unnumbered = [ticket({ venueId: '31' }), ticket({ venueId: '31' })];
    expect(ticketsSettledWith(unnumbered[0], unnumbered)).toHaveLength(1);
  });

  it('include those of a race that was voided by mistake', () => {
    const voided = ['1-2', '2-1'].map((picks) =>
      bet('exacta', picks, { ...race, ...settleAsRefund(100) }),
    );
    const rulings = rule(ticketsSettledWith(voided[0], voided), '2-1-3', {
      odds: { 'exacta:2-1': '900' },
    });
    expect(rulings.map((ruling) => ruling.settled.payoutYen)).toEqual([0, 900]);
  });

  it('judge a ticket that is moved to their race by their finish', () => {
    const misfiled = settle(bet('exacta', '2-3', { ...race, raceNo: 6 }), finish('5-1-7'));
    const other = settle(bet('exacta', '2-3', race), finish('2-3-4', { pays: 640 }));
    const rulings = rule(ticketsSettledWith({ ...misfiled, ...race }, [misfiled, other]));
    expect(rulings.map((ruling) => ruling.settled.payoutYen)).toEqual([640, 640]);
  });

  it('include those that share a result which is being corrected', () => {
    const settled = ['1-2', '2-1'].map((picks) =>
      settle(bet('exacta', picks, race), finish('1-2-3', { pays: 500 })),
    );
    const rulings = rule(ticketsSettledWith(settled[0], settled), '2-1-3', {
      odds: { 'exacta:2-1': '900' },
    });
    expect(rulings.map((ruling) => ruling.settled.payoutYen)).toEqual([0, 900]);
  });
});

describe('rulings', () => {
  it('ask once for a hit that two tickets share', () => {
    const tickets = [
      bet('exacta', '5-1', race),
      bet('exacta', '15BOX@300', race),
      bet('quinella', '1-5', race),
    ];
    const rulings = rule(tickets, '5-1-7', { odds: { 'exacta:5-1': '820' } });
    expect(rulings.map(({ asks }) => asks)).toEqual([['5-1'], [], ['1-5']]);
    expect(rulings.map(({ settled }) => settled?.payoutYen)).toEqual([820, 2460, undefined]);
    expect(rulings[2].problems).toEqual({ 'quinella:1-5': 'required' });
  });

  it('ask at the ticket that cannot do without the odds', () => {
    const tickets = [bet('exacta', '5-1', race), bet('exacta', '5-12', race)];
    const methods = { [tickets[0].id]: { kind: 'total', total: '820' } };
    expect(rule(tickets, '5-1-7', { methods }).map(({ asks }) => asks)).toEqual([[], ['5-1']]);
  });

  it('start a late ticket from the result that its race already has', () => {
    const tickets = [
      bet('exacta', '5-1@200', race),
      settle(bet('exacta', '5-1', race), finish('5-1-7', { pays: 820 })),
    ];
    expect(rule(tickets)[0].settled.payoutYen).toBe(1640);
  });

  it('leave a ticket without combinations pending until it is answered', () => {
    const plain = ticket(race);
    expect(rule([plain], '5-1-7')[0]).toMatchObject({ settled: null, problems: {} });
    const methods = { [plain.id]: { kind: 'total', total: '1,760' } };
    expect(rule([plain], null, { methods })[0].settled).toMatchObject({
      payoutYen: 1760,
      hit: true,
    });
  });

  it('keep an overwritten total only while the result pays the same', () => {
    const overwritten = settle(bet('exacta', '5-1'), finish('5-1-7', { pays: 820 }), 900);
    expect(rule([overwritten], '5-1-2')[0].settled.payoutYen).toBe(900);
    expect(rule([overwritten], '1-5-2')[0].settled.payoutYen).toBe(0);
  });

  it('refund everything in a void race', () => {
    const rulings = rule([bet('trio', '1234BOX', race), ticket(race)], null, { isVoid: true });
    expect(rulings.map(({ settled }) => [settled.status, settled.payoutYen])).toEqual([
      ['refunded', 400],
      ['refunded', 1000],
    ]);
  });

  it('need a field size for a frame bet, and one that its stake fits', () => {
    const frames = [bet('twoFrameQ', '4-45', { fieldSize: null })];
    expect(rule(frames, '4-5-1')[0].problems).toEqual({ fieldSize: 'frameNeedsFieldSize' });
    expect(rule(frames, '4-5-1', { fieldSize: 7 })[0].problems).toEqual({
      fieldSize: 'doesNotFitField',
    });
    expect(
      rule(frames, '4-5-1', { fieldSize: 9, odds: { 'twoFrameQ:4-4': '700' } })[0].settled,
    ).toMatchObject({ fieldSize: 9, payoutYen: 700 });
  });
});

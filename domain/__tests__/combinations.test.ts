import * as fc from 'fast-check';
import { BET_TYPES } from '../betTypes';
import { combinationsOf, spreadStake, totalLines } from '../lines';
import { formatPicks, parsePicks } from '../notation';
import { bet } from './bets';

const idsOf = (ticket) => combinationsOf(ticket.lines, ticket).map(({ id }) => id);
const problemOf = (betType, picks, fieldSize) =>
  totalLines([{ picks, stakeYen: 100 }], { betType, fieldSize });

describe('counting', () => {
  it.each([
    ['trifecta', '5-1-7', 9, 1],
    ['trifecta', '1-23-2345', 9, 6],
    ['trifecta', '１－２，３－２，３，４，５', 9, 6],
    ['trio', '1-23-2345', 9, 5],
    ['trio', '1=23=2345', 9, 5],
    ['trifecta', '12-123-全', 9, 28],
    ['trifecta', '12-123-*', 7, 20],
    ['trifecta', '1=2-345', 9, 6],
    ['trifecta', '1=2=3', 9, 6],
    ['trifecta', '1357BOX', null, 24],
    ['trio', 'ボックス1357', null, 4],
  ])('%s %s in a field of %s is %i', (betType, picks, fieldSize, count) => {
    expect(bet(betType, picks, { fieldSize })).toMatchObject({
      combinationCount: count,
      stakeYen: count * 100,
    });
  });

  it('counts everything on sale with 9 bikes', () => {
    const counts = BET_TYPES.map(
      (type) => bet(type, type.startsWith('tri') ? '全-全-全' : '全-全').combinationCount,
    );
    expect(counts).toEqual([504, 84, 72, 36, 36, 33, 18]);
  });

  it('adds the stakes of a combination that is on two lines', () => {
    const ticket = bet('exacta', '1-23 1-2@500');
    expect(combinationsOf(ticket.lines, ticket)).toMatchObject([
      { id: '1-2', stakeYen: 600 },
      { id: '1-3', stakeYen: 100 },
    ]);
    expect(ticket.stakeYen).toBe(700);
  });

  it('shares a total among picks only when it divides into hundreds', () => {
    const exacta = { betType: 'exacta', fieldSize: null };
    expect(spreadStake(['1-23'], exacta, 600)).toEqual([{ picks: '1-23', stakeYen: 300 }]);
    expect(spreadStake(['1-23'], exacta, 500)).toBeNull();
  });
});

describe('frames', () => {
  it('pairs a frame with itself only where it has two bikes, and never in a box', () => {
    expect(idsOf(bet('twoFrameQ', '45-45'))).toEqual(['4-4', '4-5', '5-5']);
    expect(idsOf(bet('twoFrameQ', '45-45', { fieldSize: 8 }))).toEqual(['4-5', '5-5']);
    expect(idsOf(bet('twoFrameQ', '45BOX'))).toEqual(['4-5']);
  });

  it('takes 全 as frames 1 to 6 with 7 bikes', () => {
    expect(idsOf(bet('twoFrameExacta', '1-全', { fieldSize: 7 }))).toEqual([
      '1-2',
      '1-3',
      '1-4',
      '1-5',
      '1-6',
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['trifecta', '1-2-8', 7, { code: 'noSuchBike', number: 8, highest: 7 }],
    ['twoFrameQ', '1-7', 9, { code: 'noSuchFrame', number: 7 }],
    ['trifecta', '1-2-全', null, { code: 'needsFieldSize' }],
    ['trifecta', '1-2', 9, { code: 'wrongColumnCount', size: 3 }],
    ['exacta', '3-3', 9, { code: 'noCombinations' }],
    ['trio', '12BOX', 9, { code: 'noCombinations' }],
    ['exacta', '0-1', 9, { code: 'unreadablePicks' }],
  ])('%s %s in a field of %s', (betType, picks, fieldSize, problem) => {
    expect(problemOf(betType, picks, fieldSize)).toMatchObject(problem);
  });

  it('allows 720 combinations over all lines, and no more', () => {
    expect(bet('trifecta', '全BOX 1234567BOX 123BOX').combinationCount).toBe(720);
    expect(bet('trifecta', '全BOX 1234567BOX 123BOX 1-2-3').code).toBe('tooManyCombinations');
  });

  it('holds the lines to the stake limit', () => {
    expect(bet('exacta', '1-23@50000100').code).toBe('linesOverStakeLimit');
  });
});

it('reads back any picks that it wrote', () => {
  const typed = fc.stringMatching(/^(([1-9]{1,5}|全)([-=]([1-9]{1,5}|全)){1,2}|[1-9]{2,6}BOX)$/);
  fc.assert(
    fc.property(typed, (text) => {
      const selection = parsePicks(text);
      expect(parsePicks(formatPicks(selection))).toEqual(selection);
    }),
    { seed: 1 },
  );
});

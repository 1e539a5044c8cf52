import * as fc from 'fast-check';
import { csvProblems as en } from '@/locales/en/csvProblems';
import { csvProblems as ja } from '@/locales/ja/csvProblems';
import { bet, finish, settle, ticket } from '../../__tests__/bets';
import { totalLines } from '../../lines';
import { settleByResult } from '../../settle';
import { MAX_CSV_BYTES, MAX_CSV_ROWS, MAX_CSV_SITES } from '../limits';
import { readCsv } from '../read';
import { edited, exported, read, STAMPS } from './files';

const hit = settle(bet('exacta', '1-23', { fieldSize: 7 }), finish('1-2-4', { pays: 850 }));

it('names the row as Excel shows it, the column as the file spells it, and the value', () => {
  expect(
    read('収支表\n\n日付,投資（円）,回収,メモ\n2026/1/5,100,0,"a\nb"\n\n2026/2/30,350,0').errors,
  ).toEqual([
    { row: 6, column: '日付', value: '2026/2/30', problem: 'notADate' },
    { row: 6, column: '投資（円）', value: '350', problem: 'notAStake' },
  ]);
});

it('lists the first errors only, with long values cut', () => {
  const { errors } = read(
    `date,stake,payout,memo\n${`2026/1/5,100,0,${'あ'.repeat(501)}\n`.repeat(50)}`,
  );
  expect(errors).toHaveLength(20);
  expect(errors[0]).toMatchObject({ value: `${'あ'.repeat(60)}…`, problem: 'memoTooLong' });
});

it.each([
  ['noTickets', null, ''],
  ['noTickets', null, '日付,投資,回収\n合計,0,0'],
  ['noHeader', null, '2026/1/5,100,0'],
  ['noHeader', null, 'PK\x03\x04\x14\0\x06\0\b\0\0\0!\0'],
  ['noDateColumn', 2, '収支\nいつ,投資,回収'],
  ['noStakeColumn', 1, '日付,投資(千円),回収\n2026/1/5,100,0'],
  ['noPayoutColumn', 1, '日付,投資,回収(%)\n2026/1/5,100,120'],
  ['duplicateColumn', 1, '日付,投資,購入金額,回収'],
  ['brokenQuotes', 2, '日付,投資,回収,メモ\n2026/1/5,100,0,"惜しい\n2026/1/6,100,0,'],
  ['tooManyCells', 2, '日付,投資,回収\n2026/1/5,1,000,0'],
  ['tooManyCells', 2, '日付,投資,回収,メモ\n2026/1/5,100,128,350,'],
  ['tooManyCells', 2, '日付,投資,回収,メモ\n2026/1/5,100,1,760'],
  ['noDate', 3, '日付,投資,回収\n2026/1/5,100,0\n,100,0'],
  ['notADate', 2, '日付,投資,回収\n2026/1/5;100;0'],
  ['dateWithoutYear', 3, '2026年\n日付,投資,回収\n1月5日,100,0'],
  ['ambiguousDate', 2, '日付,投資,回収\n1/5/2026,100,0\n1/15/2026,100,0\n15/1/2026,100,0'],
  ['required', 2, '日付,投資,回収\n2026/1/5,,500'],
  ['notAnAmount', 2, '日付,投資,回収\n2026/1/5,100,-100'],
  ['picksTooLongForMemo', 2, `日付,投資,回収,買い目\n2026/1/5,100,0,${'?'.repeat(501)}`],
])('gives %s at row %s', (problem, row, file) => {
  expect(read(file).errors[0]).toMatchObject({ problem, row });
});

describe('in an export', () => {
  it.each([
    ['unreadablePicks', 'Picks', { Picks: '2001/2/3' }],
    ['noSuchBike', 'Picks', { Picks: '1-28@100' }],
    ['wrongColumnCount', 'Picks', { 'Bet type': 'Trio' }],
    ['picksWithoutBetType', 'Picks', { 'Bet type': '' }],
    ['stakeNotSumOfLines', 'Picks', { Stake: 400 }],
    ['unevenStake', 'Picks', { Picks: '1-23', Stake: 300 }],
    ['notAFinish', 'Finish', { Finish: '1-1-2' }],
    ['noSuchBike', 'Finish', { Finish: '1-2-9' }],
    ['resultWithoutPicks', 'Finish', { Picks: '' }],
    ['resultWithoutFinish', 'Finish', { Finish: '' }],
    ['resultWithoutFieldSize', 'Field size', { 'Bet type': 'Frame exacta', 'Field size': '' }],
    ['scratchedBikeFinished', 'Scratched', { Scratched: 4 }],
    ['notOdds', 'Payout per 100', { 'Payout per 100': 850 }],
    ['oddsWithoutHit', 'Payout per 100', { Finish: '2-1-4' }],
    ['hitWithoutPayout', 'Payout', { Payout: '', 'Payout per 100': '' }],
    ['refundNotStake', 'Payout', { Outcome: 'Refunded', Finish: '', 'Payout per 100': '' }],
    ['unknownGrade', 'Grade', { Grade: 'G4' }],
    ['notATime', 'Updated at', { 'Updated at': '2027/1/15 17:00' }],
  ])('gives %s in %s', (problem, column, cells) => {
    expect(read(edited([hit], cells)).errors).toMatchObject([{ row: 2, column, problem }]);
  });

  it('refuses a copied id and two rebates for one site', () => {
    expect(read(exported([hit, hit])).errors).toMatchObject([{ row: 3, problem: 'duplicateId' }]);
    const file = edited([ticket({ siteId: '1' }), ticket({ siteId: '1' })], { 'Rebate (%)': 2 });
    expect(read(file).errors).toMatchObject([{ row: 3, problem: 'conflictingRebate' }]);
  });

  it('refuses a file that ends inside a payout', () => {
    const file = exported([hit]);
    expect(read(file.slice(0, file.indexOf('850') + 2)).errors).toMatchObject([
      { row: 2, problem: 'cutOff' },
    ]);
  });

  it('refuses any edit that does not leave a sound ticket', () => {
    const edits = fc.record(
      {
        'Bet type': fc.constantFrom('', 'Wide', '枠単'),
        Picks: fc.constantFrom('', '1-2', '1=2', '1-全', '4-4@200', '/'),
        Stake: fc.constantFrom(100, 600),
        Payout: fc.constantFrom('', 0, 200, 'Refunded'),
        Finish: fc.constantFrom('', '[]', '1', '1=2-3', '5-6-7'),
        Scratched: fc.constantFrom(1, 3),
        'Payout per 100': fc.constantFrom('', '2-1@300'),
        'Field size': fc.constantFrom('', 5, 9),
      },
      { requiredKeys: [] },
    );
    const property = fc.property(edits, (cells) => {
      for (const one of read(edited([hit], cells)).sheet?.tickets ?? []) {
        if (one.lines.length > 0) expect(one).toMatchObject(totalLines(one.lines, one));
        if (one.result) expect(one).toMatchObject(settleByResult(one, one.result, one.payoutYen));
        expect(one.payoutYen === null).toBe(one.status === 'pending');
      }
    });
    fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe('limits', () => {
  it('refuses too many bytes in its first step', () => {
    const step = readCsv(new Uint8Array(MAX_CSV_BYTES + 1), STAMPS).next();
    expect(step.value.errors).toMatchObject([{ row: null, problem: 'fileTooLarge' }]);
  });

  it('refuses too many rows before it checks one', () => {
    const problemWith = (count) =>
      read(`date,stake,payout\n${'x,1\n'.repeat(count)}`).errors[0].problem;
    expect(problemWith(MAX_CSV_ROWS)).toBe('notADate');
    expect(problemWith(MAX_CSV_ROWS + 1)).toBe('tooManyRows');
  });

  it('refuses the first site too many', () => {
    const rows = Array.from({ length: MAX_CSV_SITES + 1 }, (_, i) => `2026/1/5,100,0,Site ${i}`);
    expect(read(`date,stake,payout,site\n${rows.join('\n')}`).errors).toMatchObject([
      { row: 202, problem: 'tooManySites' },
    ]);
  });

  it.each([ja, en])('names them in its messages', ({ fileTooLarge, tooManyRows, tooManySites }) => {
    expect(tooManySites).toContain(String(MAX_CSV_SITES));
    expect(fileTooLarge).toMatch(new RegExp(`${MAX_CSV_BYTES / 2 ** 20} ?MB`));
    expect(tooManyRows).toContain(MAX_CSV_ROWS.toLocaleString('en'));
  });
});

it('reports rising progress through a long file', () => {
  const shares = [
    ...readCsv(Buffer.from(`date,stake,payout\n${'2026/1/5,100,0\n'.repeat(5000)}`), STAMPS),
  ];
  expect(shares.length).toBeGreaterThan(50);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeLessThanOrEqual(1);
});

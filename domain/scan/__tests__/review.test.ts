import { bet } from '../../__tests__/bets';
import { EMPTY_LEDGER } from '../../ledger';
import { importRowOf } from '../importRow';
import { reviewRows, saveReviewed } from '../review';

const race = { date: '2027-01-15', venueId: '31', raceNo: 7 };
const row = ({ image = 0, picks = '1-25', ...read } = {}) =>
  importRowOf(
    {
      ...race,
      betType: 'exacta',
      fieldSize: null,
      lines: [{ picks, stakeYen: null }],
      stakeYen: 1000,
      payoutYen: 0,
      refunded: false,
      flagged: [],
      ...read,
    },
    image,
  );
const stored = (details) => bet('exacta', '1-2@500 1-5@500', { ...race, ...details });
const duplicates = (rows, tickets = []) =>
  reviewRows(rows, tickets).map(({ isDuplicate }) => isDuplicate);
const save = (rows, tickets) =>
  saveReviewed(reviewRows(rows, tickets), '2')(
    { ...EMPTY_LEDGER, tickets },
    { now: 1, newId: () => 'new' },
  );

it('shares the stake among the combinations', () => {
  expect(row().entry).toMatchObject({
    lines: [{ picks: '1-25', stakeYen: 500 }],
    stakeYen: 1000,
    status: 'settled',
  });
});

it.each([
  [{ stakeYen: 500 }, ['combinations']],
  [{ stakeYen: 1050 }, ['combinations', 'stakeYen']],
  [{ picks: '1-2-3' }, ['combinations']],
  [{ lines: [{ picks: '1-2', stakeYen: 300 }] }, ['combinations']],
  [{ date: null }, ['date']],
])('flags a row read as %j, and never saves it', (read, flagged) => {
  const doubtful = row(read);
  expect(doubtful.flagged).toEqual(flagged);
  expect(save([{ ...doubtful, ticked: true }], []).add).toEqual([]);
});

it('counts twins: two equal rows against one stored ticket flag one', () => {
  const reviewed = reviewRows([row(), row()], [stored({ payoutYen: 0 })]);
  expect(reviewed.map(({ isDuplicate, isChecked }) => [isDuplicate, isChecked])).toEqual([
    [true, false],
    [false, true],
  ]);
});

it('flags what an overlapping screenshot repeats', () => {
  expect(duplicates([row(), row({ image: 1 }), row({ image: 1 })])).toEqual([false, true, false]);
});

it('takes neither an air prediction nor other picks for a twin', () => {
  expect(duplicates([row()], [stored({ isAir: true })])).toEqual([false]);
  expect(duplicates([row({ picks: '1-26' })], [stored()])).toEqual([false]);
});

it('settles a pending twin when asked, and adds nothing', () => {
  const pending = stored();
  expect(save([row({ payoutYen: 4100 })], [pending]).add).toEqual([]);
  const { remove, add } = save([{ ...row({ payoutYen: 4100 }), ticked: true }], [pending]);
  expect(remove).toEqual([pending]);
  expect(add).toMatchObject([{ id: pending.id, payoutYen: 4100, hit: true, source: 'manual' }]);
});

it("enters rows in race order, on the batch's site", () => {
  const { add } = save([row({ raceNo: 9 }), row({ raceNo: 8 })], []);
  expect(add).toMatchObject([
    { raceNo: 8, createdAt: 1, siteId: '2', source: 'import' },
    { raceNo: 9, createdAt: 2 },
  ]);
});

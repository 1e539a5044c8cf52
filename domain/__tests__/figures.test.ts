import { budgetUse } from '../budget';
import { weeksOf } from '../dates';
import { budgetField, oddsField, payoutField, rebateField, stakeField } from '../fields';
import { rateOf } from '../money';

it.each([
  [410, 800, 513],
  [2010, 4000, 503],
  [0, 1000, 0],
  [0, 0, null],
  [9e15, 3e15, 3000],
])('%i ÷ %i is %s tenths of a percent', (part, whole, rate) => {
  expect(rateOf(part, whole)).toBe(rate);
});

it.each([
  [7999, 'within', 79],
  [8000, 'near', 80],
  [9999, 'near', 99],
  [10_000, 'spent', 100],
])('%i of a budget of 10,000 is %s', (spent, level, percent) => {
  expect(budgetUse(spent, 10_000)).toEqual({ level, percent, leftYen: 10_000 - spent });
});

it('lays a month out in weeks from Sunday', () => {
  const weeks = weeksOf('2027-01');
  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
  expect(weeksOf('2026-02')).toHaveLength(4);
});

describe('typed fields', () => {
  const FIELDS = {
    stake: stakeField,
    payout: payoutField,
    odds: oddsField,
    budget: budgetField,
    rebate: rebateField,
  };

  it.each([
    ['stake', '１，５００', 1500],
    ['stake', '1,000.00', 1000],
    ['stake', '¥100,000,000', 100_000_000],
    ['stake', '100000100', 'stakeTooLarge'],
    ['stake', '150', 'notAStake'],
    ['stake', '0', 'notAStake'],
    ['stake', '-500', 'notAnAmount'],
    ['stake', ' ', 'required'],
    ['payout', '', null],
    ['payout', '0', 0],
    ['payout', '12.3', 'notAnAmount'],
    ['payout', '10000000001', 'payoutTooLarge'],
    ['odds', '54', 'oddsTooSmall'],
    ['odds', '5.4', 'oddsTooSmall'],
    ['budget', '', null],
    ['budget', '0', 'notABudget'],
    ['rebate', '３．５％', 3.5],
    ['rebate', '20.01', 'notARebate'],
  ])('reads the %s "%s" as %s', (field, text, expected) => {
    const { data, error } = FIELDS[field].safeParse(text);
    expect(error ? error.issues[0].message : data).toBe(expected);
  });
});

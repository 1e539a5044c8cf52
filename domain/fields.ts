import { z } from 'zod';
import { MAX_PAYOUT, MAX_STAKE, STAKE_UNIT } from './money';
import { parsePercent, parseYen } from './parse/amount';
import { MAX_REBATE_PCT, MAX_SITE_NAME_LENGTH } from './sites';
import { MAX_MEMO_LENGTH } from './ticket';

/** The schemas below give these as their messages, and the locales put them into words. */
export type FieldProblem =
  | 'required'
  | 'notAnAmount'
  | 'notAStake'
  | 'stakeTooLarge'
  | 'payoutTooLarge'
  | 'oddsTooSmall'
  | 'notARebate'
  | 'memoTooLong'
  | 'siteNameTooLong';

const problem = (code: FieldProblem): { error: string; abort: true } => ({
  error: code,
  abort: true,
});

const filledText = z.string().trim().min(1, problem('required'));
const amount = z.number(problem('notAnAmount'));

export const stakeField = filledText
  .transform(parseYen)
  .pipe(
    amount
      .max(MAX_STAKE, problem('stakeTooLarge'))
      .positive(problem('notAStake'))
      .multipleOf(STAKE_UNIT, problem('notAStake')),
  );

const payout = amount.max(MAX_PAYOUT, problem('payoutTooLarge'));

/** Reads blank text as null, and anything else as `field` does. */
export const optional = <T>(field: z.ZodType<T, string>): z.ZodType<T | null, string> =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());

export const payoutField = optional(filledText.transform(parseYen).pipe(payout));

/** A hit pays at least its stake back, so anything less was typed as a multiple, like 5.4. */
export const oddsField = filledText
  .transform(parseYen)
  .pipe(z.number(problem('oddsTooSmall')).min(STAKE_UNIT, problem('oddsTooSmall')))
  .pipe(payout);

/** Blank is no budget. */
export const budgetField = optional(
  filledText.transform(parseYen).pipe(amount.positive('notABudget').max(MAX_STAKE, 'notABudget')),
);

export const rebateField = filledText
  .transform(parsePercent)
  .pipe(z.number(problem('notARebate')).max(MAX_REBATE_PCT, problem('notARebate')));

export const memoField = z.string().max(MAX_MEMO_LENGTH, problem('memoTooLong'));

export const siteNameField = filledText.max(MAX_SITE_NAME_LENGTH, problem('siteNameTooLong'));

import type { Yen } from './money';

const WARNING_PERCENT = 80;

export interface BudgetUse {
  level: 'within' | 'near' | 'spent';
  /** Rounded down, so it never reads 80% or 100% before that level is reached. */
  percent: number;
  /** Negative once over. */
  leftYen: Yen;
}

export function budgetUse(spentYen: Yen, budgetYen: Yen): BudgetUse {
  const percent = Math.floor((spentYen * 100) / budgetYen);
  const level = percent >= 100 ? 'spent' : percent >= WARNING_PERCENT ? 'near' : 'within';
  return { level, percent, leftYen: budgetYen - spentYen };
}

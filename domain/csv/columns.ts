import type { Language } from '../vocabulary';

interface ColumnRule extends Record<Language, string> {
  /**
   * What a bettor's own sheet does with a cell that cannot be read. Bettors head many things
   * "class" or "result", so those are left out. Without this rule the whole column is.
   */
  unreadable?: 'error' | 'leftOut';
}

const RULES = {
  date: { ja: '日付', en: 'Date', unreadable: 'error' },
  venueId: { ja: '競輪場', en: 'Venue', unreadable: 'error' },
  raceNo: { ja: 'レース', en: 'Race', unreadable: 'error' },
  betType: { ja: '券種', en: 'Bet type', unreadable: 'error' },
  picks: { ja: '買い目', en: 'Picks', unreadable: 'leftOut' },
  combinationCount: { ja: '点数', en: 'Combination count' },
  stakeYen: { ja: '購入金額', en: 'Stake', unreadable: 'error' },
  payoutYen: { ja: '払戻金額', en: 'Payout', unreadable: 'error' },
  outcome: { ja: '結果', en: 'Outcome', unreadable: 'leftOut' },
  places: { ja: '着順', en: 'Finish' },
  scratched: { ja: '欠車', en: 'Scratched' },
  odds: { ja: '100円あたり払戻', en: 'Payout per 100' },
  session: { ja: '時間帯', en: 'Session', unreadable: 'leftOut' },
  grade: { ja: 'グレード', en: 'Grade', unreadable: 'leftOut' },
  raceClass: { ja: 'クラス', en: 'Class', unreadable: 'leftOut' },
  fieldSize: { ja: '車立て', en: 'Field size', unreadable: 'leftOut' },
  meetDay: { ja: '日目', en: 'Meet day', unreadable: 'leftOut' },
  anchorPosition: { ja: '軸の位置', en: 'Anchor position', unreadable: 'leftOut' },
  site: { ja: '購入サイト', en: 'Site', unreadable: 'error' },
  rebatePct: { ja: '還元率(%)', en: 'Rebate (%)' },
  isAir: { ja: 'エア予想', en: 'Air', unreadable: 'error' },
  memo: { ja: 'メモ', en: 'Memo', unreadable: 'error' },
  month: { ja: '月', en: 'Month' },
  source: { ja: '入力方法', en: 'Source' },
  id: { ja: '輪帳ID', en: 'Rincho ID' },
  createdAt: { ja: '作成日時', en: 'Created at' },
  updatedAt: { ja: '更新日時', en: 'Updated at' },
  enteredAt: { ja: '結果入力日時', en: 'Result entered at' },
} satisfies Record<string, ColumnRule>;

export type Field = keyof typeof RULES;

export const COLUMNS: Record<Field, ColumnRule> = RULES;

/** In the order of an export's columns. */
export const FIELDS = Object.keys(COLUMNS) as Field[];

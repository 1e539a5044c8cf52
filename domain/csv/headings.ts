import { parserOfNames } from '../parse/text';
import { COLUMNS, FIELDS, type Field } from './columns';

export interface Headings {
  /** Rincho's own export, as opposed to a bettor's own sheet. */
  isExport: boolean;
  /** For each field that is read, where its most certain names stand. */
  positions: Partial<Record<Field, readonly number[]>>;
}

const MAX_COLUMNS = 256;
const ONLY_IN_EXPORTS: readonly (Field | null)[] = ['id', 'enteredAt'];

/** Names apart by spaces. Matching ignores case, width and spacing. */
type Names = Partial<Record<Field, string>>;

const USUAL_NAMES: Names = {
  date: `日にち 年月日 月日 開催日 開催年月日 レース日 日付け race-date race-day`,
  venueId: `場名 開催場 開催場名 開催場所 開催地 競輪場名 会場 レース場 track velodrome venue-name`,
  raceNo: `R レース番号 レースNo R番号 race-no race-number race#`,
  betType: `賭式 賭け式 掛式 式別 勝式 車券種 車券種別 車券種類 車券の種類 ticket-type wager-type`,
  picks: `買目 組番 組合せ 組み合わせ pick selection selections combination`,
  stakeYen: `購入 購入額 購入金 投資 投資額 投資金 投資金額 投票額 投票金額 賭け金 賭金 賭け金額
    掛け金 掛金 ベット額 車券代 stakes staked stake-amount bet-amount amount-bet wager wagered`,
  payoutYen: `払戻 払戻し 払い戻し 払戻金 払戻額 払戻し金 払戻し額 払戻し金額 払い戻し金 払い戻し額
    払い戻し金額 回収 回収額 回収金 回収金額 payouts payout-amount return returns returned winnings`,
  outcome: `的中 的中有無 当否 判定 勝敗 状態 result status`,
  session: `開催時間帯 開催区分 time-slot`,
  raceClass: `級班 級 race-class`,
  fieldSize: `車立 車数 出走数`,
  meetDay: `開催日目 日次 day-of-meet`,
  anchorPosition: `軸 軸位置 anchor`,
  site: `サイト サイト名 投票サイト 購入先 betting-site`,
  isAir: `エア is-air air-prediction`,
  memo: `備考 備考欄 コメント 感想 反省 摘要 note notes comment comments remarks`,
};

/** These mean something else beside a usual name: 配当 beside 払戻 is the odds. */
const VAGUE_NAMES: Names = {
  date: `日 日時 日程 購入日 購入日時 投票日 投票日時 day datetime bet-date purchase-date`,
  venueId: `場 場所 開催 バンク place location course`,
  betType: `種別 種類 車券 type`,
  picks: `車番 numbers combinations`,
  stakeYen: `金額 合計金額 購入合計 投資合計 支出 支出額 使用金額 ベット bet amount cost spent
    spend investment invested total-stake`,
  payoutYen: `配当 配当金 配当額 的中金額 的中額 獲得金額 獲得額 払戻合計 回収合計 収入 リターン
    won win payoff dividend total-payout`,
};

const NOTE = /[([【][^()[\]【】]*[)\]】]|[\s_/](?:yen|jpy|円|¥)$|[:*※]/gi;
const NOTE_THAT_CHANGES_MEANING =
  /[千万百%率累点]|00|\bk\b|thousand|cumulative|per\b|[$€£]|usd|eur/i;

const namesIn = (names: Names, field: Field): string[] => names[field]?.split(/\s+/) ?? [];

const namesInExport = (field: Field): string[] => [COLUMNS[field].ja, COLUMNS[field].en];

const byExportName = parserOfNames(FIELDS, namesInExport);
const byUsualName = parserOfNames(FIELDS, (field) =>
  COLUMNS[field].unreadable ? [field, ...namesInExport(field), ...namesIn(USUAL_NAMES, field)] : [],
);
const byVagueName = parserOfNames(FIELDS, (field) => namesIn(VAGUE_NAMES, field));

const withoutNotes = (heading: string): string =>
  heading
    .normalize('NFKC')
    .trim()
    .replace(NOTE, (note) => (NOTE_THAT_CHANGES_MEANING.test(note) ? note : ''));

export function readHeadings(cells: readonly string[]): Headings {
  const names = cells.slice(0, MAX_COLUMNS).map(withoutNotes);
  const isExport = names.some((name) => ONLY_IN_EXPORTS.includes(byExportName(name)));
  const byCertainty = [...(isExport ? [byExportName] : []), byUsualName, byVagueName];
  const positions: Headings['positions'] = {};
  for (const fieldNamed of byCertainty) {
    const taken = { ...positions };
    names.forEach((name, position) => {
      const field = fieldNamed(name);
      if (field && !taken[field]) positions[field] = [...(positions[field] ?? []), position];
    });
  }
  return { isExport, positions };
}

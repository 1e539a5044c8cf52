import { BET_TYPES } from '@/domain/betTypes';
import { betTypeNames } from '@/domain/parse/betType';
import { VENUES } from '@/domain/venues';
import { VOCABULARY } from '@/domain/vocabulary';
import type { Kind, Meaning, Role } from './token';

export interface Word extends Meaning {
  spelling: string;
}

const joined = (heads: string, tails: string): string =>
  heads
    .split(' ')
    .flatMap((head) => tails.split(' ').map((tail) => head + tail))
    .join(' ');

const BUYING = '購入 投票';
const PAYING = '払戻 払戻し 払い戻し 配当';
const MONEY = '金額 額 金 ポイント';
const SUM = '合計 総額 計';

const LABELS: Record<Role, string> = {
  date: '開催日 日付 レース日 日時 年月日',
  boughtOn: joined(`${BUYING} 受付`, '日 日時 時刻'),
  venue: '開催場 競輪場 場名 会場 開催地',
  race: 'レース レース番号',
  betType: '賭式 式別 勝式 券種 賭け式 種別 種類',
  picks: '組番 買い目 買目 組合せ 組み合わせ 車番 投票内容 購入内容',
  count: '点数 組数 購入点数 投票点数',
  unitStake: '各 各組 単価 1点あたり 1点当たり 1点金額 × @',
  stake: `${BUYING} ${joined(BUYING, MONEY)} 金額 賭け金 賭金 掛金 投資 投資額 使用ポイント 利用ポイント 支払 支払い ベット`,
  payout: `${PAYING} ${joined(`${PAYING} 的中 獲得 受取 回収`, MONEY)} 回収 受取`,
  stakeTotal: `合計 小計 総額 計 合計金額 ${joined(`${BUYING} 購入金額 投票金額`, SUM)} ${joined('合計 総', joined(BUYING, MONEY))} 合計購入 合計投票`,
  payoutTotal: `${joined(`${PAYING} 払戻金 払戻金額`, SUM)} ${joined('合計払戻 総払戻', MONEY)} 合計払戻 総払戻`,
  result: '結果 着順 レース結果 確定着順 的中組番 的中目 出目',
  ignored: `収支 損益 残高 回収率 的中率 オッズ 倍率 受付番号 番号 NO 期間 入金 還元 付与 ${joined('還元 付与 保有', 'ポイント')} 購入可能額 購入限度額 ${joined('想定 予想', '払戻 払戻金 払戻額 払戻金額 配当')}`,
};

export const STATUSES = {
  hit: '的中 当たり 払戻済 HIT WIN',
  miss: '不的中 ハズレ はずれ 外れ LOSE',
  pending:
    '結果待ち 未確定 確定前 確定待ち 受付済 受付中 受付完了 投票済 購入済 発走前 発売中 集計中',
  refunded: `返還 ${joined('返還', MONEY)} 返金 中止 不成立`,
};

const MODES = {
  box: 'ボックス BOX',
  wheel: '流し ながし 軸1車流し 軸2車流し',
  plain: 'フォーメーション 通常',
};

const PLACES = { axis: '軸', rest: '相手' };

const ASIDES = [
  ...Object.values(VOCABULARY.ja.session),
  joined(BUYING, '履歴 照会 する しま を 方法 完了'),
  '確定 発走 締切 受付 すべて 初日 最終日 予選 準決勝 決勝 詳細',
];

const wordsOf = (kind: Kind, value: string, spellings: readonly string[]): Word[] =>
  spellings.map((spelling) => ({ kind, value, spelling: spelling.toUpperCase() }));

const tableWords = (kind: Kind, table: Record<string, string>): Word[] =>
  Object.entries(table).flatMap(([value, spellings]) => wordsOf(kind, value, spellings.split(' ')));

/** 平 alone is left out, as it would be found inside other words. */
export const VENUE_WORDS = VENUES.flatMap(({ name, aliases }) =>
  wordsOf('venue', name, [name, ...aliases.filter((alias) => alias.length > 1)]),
);

export const WORDS: readonly Word[] = [
  ...VENUE_WORDS.flatMap(({ value, spelling }) =>
    wordsOf('venue', value, [spelling, `${spelling}競輪`, `${spelling}競輪場`]),
  ),
  // The first of equal matches wins, and 枠 is misread far more often than 車.
  ...[...BET_TYPES]
    .reverse()
    .flatMap((betType) => wordsOf('betType', betType, betTypeNames(betType))),
  ...tableWords('label', LABELS),
  ...tableWords('status', STATUSES),
  ...tableWords('mode', MODES),
  ...tableWords('place', PLACES),
  ...tableWords('ignored', { aside: ASIDES.join(' ') }),
];

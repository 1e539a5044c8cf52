import {
  FIELD_SIZES,
  GRADES,
  MEET_DAYS,
  type AnchorPosition,
  type RaceClass,
  type Session,
} from '../race';
import type { Outcome } from '../ticket';
import { VOCABULARY } from '../vocabulary';
import { parserOfNames } from './text';

const { ja, en } = VOCABULARY;

/** Knows each value by its code, its word in each language and its aliases. */
function parserOfWords<T extends string>(
  words: readonly Record<T, string>[],
  aliases: Record<T, readonly string[]>,
): (text: string) => T | null {
  return parserOfNames(Object.keys(aliases) as T[], (value) => [
    value,
    ...words.map((inLanguage) => inLanguage[value]),
    ...aliases[value],
  ]);
}

export const parseSession = parserOfWords<Session>([ja.session, en.session], {
  morning: ['朝'],
  day: ['デイレース', '昼', '昼間', '日中'],
  night: ['ナイト', '夜'],
  midnight: ['ミッド', '深夜'],
});

export const parseRaceClass = parserOfWords<RaceClass>([ja.raceClass, en.raceClass], {
  S: [],
  A: [],
  Achallenge: ['A級チャレンジ'],
  Girls: ['ガールズケイリン', 'L級', 'L'],
  other: [],
});

export const parseAnchorPosition = parserOfWords<AnchorPosition>(
  [ja.anchorPosition, en.anchorPosition],
  { leader: ['先行', '自力'], second: ['2番手', '二番手'], third: ['三番手'], solo: [] },
);

export const parseOutcome = parserOfWords<Outcome>([ja.outcome, en.outcome], {
  pending: ['未確定', '未定'],
  refunded: ['全返還', '返金', '中止', 'Refund', 'Void'],
  hit: ['当たり', '当り', '○', '〇', '◎', 'Win', 'Won'],
  hitAtLoss: ['トリガミ'],
  miss: ['外れ', '不的中', '×', '✕', 'x', 'Lost', 'Lose', 'Loss'],
});

/** Reads `G3`, `GIII` or `ＧⅢ`. */
export const parseGrade = parserOfNames(GRADES, (grade) => [
  grade,
  grade.replace(/\d/, (rank) => 'I'.repeat(Number(rank))),
]);

export const parseFieldSize = parserOfNames(FIELD_SIZES, (size) =>
  ['', '車', '車立', '車立て', 'bikes'].map((unit) => size + unit),
);

export const parseMeetDay = parserOfNames(MEET_DAYS, (day) => [
  `${day}`,
  `${day}日目`,
  `Day ${day}`,
  ...(day === 1 ? ['初日'] : []),
]);

import type { Kind } from './token';

/** Stands for a wide gap in a line's text. */
export const BREAK = '\t';

export interface Pattern {
  kind: Kind;
  regex: RegExp;
  read(match: string[]): string;
}

const { raw } = String;

const WEEKDAY = raw`\( ?(?:[^\d\t]{0,3}|\d)\)`;
const TIME = raw`\d\d?: ?\d\d(?::\d\d)?`;
const TIME_TOUCHING_DATE = raw`(?<=\d[/.-]\d\d?)[012]\d:\d\d(?::\d\d)?`;
const DATE = raw`(?:20|(?<!\d))([2-9]\d) ?[年/] ?(\d\d?) ?[月/] ?(\d\d?)(?: ?日)?`;
const DOTTED_DATE = raw`20(\d\d)[-.,] ?(\d\d?)[-.,] ?(\d\d?)`;
const DATE_WITHOUT_YEAR = raw`\d\d? ?月 ?\d\d? ?日|\d\d?/\d\d?|\d\d?\.\d\d?(?= ?${WEEKDAY})`;
const YEAR_OR_MONTH = raw`\d{4} ?年(?: ?\d\d? ?月)?`;

const GRADE = raw`[FG] ?(?:[1-3P]|I+)`;
const RACE = raw`(?:第 ?)?(\d\d?) ?(?:R|レ[ー一-]ス)`;
const FIELD_SIZE = raw`([5-9]) ?車(?:立て?)?`;
const PLACE = raw`([1-3\]]) ?(?:[着看]目?|[車列枠頭] ?[目日自貝百]|番目)`;
const PICKS = raw`[1-9全](?:(?:[ ,.・、]*|\s?[=>→-]+\s?)[1-9全])*`;
const COUNT = raw`(?:[全計] ?|合計 ?)?(\d+) ?(?:点(?![あ当金])|通り)`;
const OTHER_QUANTITY = raw`[\d,.]+ ?[倍%件枚]|\d ?(?:日目|車軸)`;

const SIGN = raw`(?:(?<!\d)([+-]))?`;
const NUMBER = raw`(\d+(?:[,.] ?\d{3})*)(?![,.]?\d)`;
const YEN_MARK = raw`(?:[¥\\]|(?<![¥\\])[ギ半羊])`;
const UNIT = raw`(?:円|PT?|ポイント)`;
/** Money always ends in 0, which is no bike's number. */
const BARE_AMOUNT = raw`${NUMBER}(?<=0)`;
const NEITHER_AMOUNT_NOR_PICKS = raw`\d*0\d+`;
const DASH = raw`(?<![^\s:])[-ー一][-ー一 ]*${UNIT}?(?!\S)`;

const NOTHING_REFUNDED = raw`返還(?:金額|金|額)\s*:?\s*(?:¥?0(?![\d,.]) ?${UNIT}?|-+)`;
/** 還 has too many strokes to be read in small type. */
const MISREAD_REFUND = raw`返[^\s\d¥]?`;
const ANY_OTHER_WORD = raw`[^\s,.:/()[\]【】・>|=-]+`;

const wholeMatch = ([text]: string[]): string => text;

const firstGroup = ([, group]: string[]): string => group;

const dateOf = ([, ...parts]: string[]): string => `20${parts.join('/')}`;

const amountOf = ([, sign = '', digits]: string[]): string => sign + digits.replace(/\./g, ',');

const withSingleJoints = ([picks]: string[]): string => picks.replace(/([=>→-])[=>→-]+/g, '$1');

const pattern = (kind: Kind, source: string, read = wholeMatch): Pattern => ({
  kind,
  regex: new RegExp(source, 'g'),
  read,
});

/** These hold a word, or digits that a word could claim. The first to match a stretch takes it. */
export const BEFORE_WORDS = [
  pattern('ignored', TIME_TOUCHING_DATE),
  pattern('date', DATE, dateOf),
  pattern('date', DOTTED_DATE, dateOf),
  pattern('date', DATE_WITHOUT_YEAR),
  pattern('ignored', [TIME, OTHER_QUANTITY, GRADE, YEAR_OR_MONTH, NOTHING_REFUNDED].join('|')),
  pattern('race', RACE, firstGroup),
  pattern('place', PLACE, ([, place]) => place.replace(']', '1')),
  pattern('count', COUNT, firstGroup),
];

export const AFTER_WORDS = [
  pattern('status', MISREAD_REFUND, () => 'refunded'),
  pattern('ignored', WEEKDAY),
  pattern('fieldSize', FIELD_SIZE, firstGroup),
  pattern('amount', `${SIGN}${YEN_MARK} ?${NUMBER}`, amountOf),
  pattern('amount', `${SIGN}${NUMBER} ?${UNIT}`, amountOf),
  pattern('amount', `${SIGN}${BARE_AMOUNT}`, amountOf),
  pattern('ignored', NEITHER_AMOUNT_NOR_PICKS),
  pattern('picks', PICKS, withSingleJoints),
  pattern('label', raw`\bR\b`, () => 'race'),
  pattern('blank', DASH),
  pattern('unknown', ANY_OTHER_WORD),
];

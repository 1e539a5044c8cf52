import { matchWords, type Span } from './matchWords';
import type { Kind } from './token';
import { WORDS } from './words';

/** Stands for a wide gap, which no word or number reaches across. */
export const BREAK = '\t';

interface Pattern {
  kind: Kind;
  regex: RegExp;
  read(match: string[]): string;
}

const WEEKDAY = String.raw`\( ?(?:[^\d\t]{0,3}|\d)\)`;
const NUMBER = String.raw`\d+(?:[,.] ?\d{3})*(?![,.]?\d)`;

const pattern = (
  kind: Kind,
  source: string,
  read: Pattern['read'] = ([text]) => text,
): Pattern => ({
  kind,
  regex: new RegExp(source, 'g'),
  read,
});

const firstGroup = ([, group]: string[]): string => group;

const amountOf = ([, sign = '', digits]: string[]): string => sign + digits.replace(/\./g, ',');

/** Patterns that hold a word, or digits which a word could claim. */
const BEFORE_WORDS = [
  pattern('ignored', String.raw`(?<=\d[/.-]\d\d?)[012]\d:\d\d(?::\d\d)?`),
  pattern(
    'date',
    String.raw`(?:20|(?<!\d))([2-9]\d) ?[年/] ?(\d\d?) ?[月/] ?(\d\d?)(?: ?日)?`,
    ([, year, month, day]) => `20${year}/${month}/${day}`,
  ),
  pattern('date', String.raw`(20\d\d)[-.,] ?(\d\d?)[-.,] ?(\d\d?)`, ([, ...parts]) =>
    parts.join('/'),
  ),
  pattern('date', String.raw`\d\d? ?月 ?\d\d? ?日|\d\d?/\d\d?|\d\d?\.\d\d?(?= ?${WEEKDAY})`),
  pattern(
    'ignored',
    String.raw`\d\d?: ?\d\d(?::\d\d)?|[\d,.]+ ?[倍%件枚]|\d ?(?:日目|車軸)|[FG] ?(?:[1-3P]|I+)|\d{4} ?年(?: ?\d\d? ?月)?`,
  ),
  // A line for refunds that holds nothing says that there was none.
  pattern('ignored', String.raw`返還(?:金額|金|額)\s*:?\s*(?:¥?0(?![\d,.]) ?(?:円|PT)?|-+)`),
  pattern('race', String.raw`(?:第 ?)?(\d\d?) ?(?:R|レ[ー一-]ス)`, firstGroup),
  pattern(
    'place',
    String.raw`([1-3\]]) ?(?:[着看]目?|[車列枠頭] ?[目日自貝百]|番目)`,
    ([, place]) => place.replace(']', '1'),
  ),
  pattern('count', String.raw`(?:[全計] ?|合計 ?)?(\d+) ?(?:点(?![あ当金])|通り)`, firstGroup),
];

const AFTER_WORDS = [
  // 還 has too many strokes to be read in small type.
  pattern('status', String.raw`返[^\s\d¥]?`, () => 'refunded'),
  pattern('ignored', WEEKDAY),
  pattern('fieldSize', '([5-9]) ?車(?:立て?)?', firstGroup),
  pattern(
    'amount',
    String.raw`(?:(?<!\d)([+-]))?(?:[¥\\]|(?<![¥\\])[ギ半羊]) ?(${NUMBER})`,
    amountOf,
  ),
  pattern('amount', String.raw`(?:(?<!\d)([+-]))?(${NUMBER}) ?(?:円|PT?|ポイント)`, amountOf),
  // Bikes are never numbered 0, and money always ends in it.
  pattern('amount', String.raw`(?:(?<!\d)([+-]))?(${NUMBER})(?<=0)`, amountOf),
  pattern('ignored', String.raw`\d*0\d+`),
  pattern('picks', String.raw`[1-9全](?:(?:[ ,.・、]*|\s?[=>→-]+\s?)[1-9全])*`, ([picks]) =>
    picks.replace(/([=>→-])[=>→-]+/g, '$1'),
  ),
  pattern('label', String.raw`\bR\b`, () => 'race'),
  pattern('blank', String.raw`(?<![^\s:])[-ー一][-ー一 ]*(?:円|PT)?(?!\S)`),
  pattern('unknown', String.raw`[^\s,.:/()[\]【】・>|=-]+`),
];

/** Swaps characters one for one, so that each keeps its place. */
const repaired = (text: string): string =>
  text
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/(?<!B[O0]X?)X/g, '×')
    .replace(/(?<=[1-9全] ?)[ニ二にこ](?= ?[1-9全])/g, '=')
    .replace(/(?<=[1-9全] ?)[ー一つっ](?= ?[1-9全])/g, '-');

/** Splits a line's text into the words and numbers that a ticket is made of. */
export function scanText(text: string): Span[] {
  const spans: Span[] = [];
  let rest = repaired(text);

  function claim(span: Span): void {
    spans.push(span);
    rest = rest.slice(0, span.start) + BREAK.repeat(span.end - span.start) + rest.slice(span.end);
  }

  function claimMatches({ kind, regex, read }: Pattern): void {
    for (const match of rest.matchAll(regex)) {
      const [start, end] = [match.index, match.index + match[0].trimEnd().length];
      claim({ kind, value: read(match).replace(/\s/g, ''), start, end, isDoubtful: false });
    }
  }

  BEFORE_WORDS.forEach(claimMatches);
  matchWords(rest, WORDS).forEach(claim);
  AFTER_WORDS.forEach(claimMatches);
  return spans.sort((a, b) => a.start - b.start);
}

import { groupBy, leastBy } from '@/domain/lists';
import { boxAround, type Box } from '../geometry';
import type { Glyph } from '../image/cells';
import type { PlacedText } from '../placedText';
import { FRAMINGS, type Framing, type Lens } from './lens';
import { figuresOf, spell, withoutSigns } from './spelling';

/** By how many readings the winner must lead to be beyond doubt. */
const CLEAR_LEAD = 2;

function tally(readings: readonly string[]): { winner: string | undefined; isClear: boolean } {
  const votes = [...groupBy(readings, withoutSigns).values()].sort((a, b) => b.length - a.length);
  const [first = [], second = []] = votes;
  return { winner: first[0], isClear: first.length - second.length >= CLEAR_LEAD };
}

/** Reads a number in one way after another, until the readings agree or the ways run out. */
export function readNumber(glyphs: Glyph[], japaneseReading: string, lens: Lens): PlacedText {
  const box = boxAround(glyphs);
  const figures = figuresOf(glyphs, lens.inkMap);
  if (figures.every(({ sign }) => sign !== null)) {
    return { ...box, text: figures.map(({ sign }) => sign).join(''), isDoubtful: false };
  }

  const [usual, ...otherFramings] = FRAMINGS;
  const inLatin = (part: Box, framing: Framing): string => lens.readLatin(part, framing).text;
  const latinReading = inLatin(box, usual);
  const witnesses = [
    () => latinReading,
    () => japaneseReading,

    () =>
      figures
        .map((figure) => figure.sign ?? inLatin(figure, otherFramings[0]).slice(0, 1))
        .join(''),
    ...otherFramings.flatMap((framing) => [
      () => inLatin(box, framing),
      () => lens.readJapanese(box, framing).text,
    ]),
  ];
  const readings: string[] = [];
  for (const read of witnesses) {
    const text = spell(read(), figures);
    if (text !== null) readings.push(text);
    if (tally(readings).isClear) break;
  }
  const guess = leastBy([latinReading, japaneseReading], ({ length }) =>
    Math.abs(length - figures.length),
  );
  const { winner = guess ?? '', isClear } = tally(readings);
  return { ...box, text: winner, isDoubtful: !isClear };
}

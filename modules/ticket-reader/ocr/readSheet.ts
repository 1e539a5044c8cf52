import { boxAround, heightOf } from '../geometry';
import { isBar, type Cell, type Sheet } from '../image/cells';
import type { Surface } from '../image/surfaces';
import type { PlacedText } from '../placedText';
import { bikesOfColour } from './bikeColours';
import type { Engine } from './engine';
import { FRAMINGS, lensOn, type Lens } from './lens';
import { readNumber } from './numbers';
import { readCell } from './readCell';
import { signOf } from './signs';

const SMALLEST_TEXT = 12;

interface SquareReading extends PlacedText {
  matchesColour: boolean;
}

function readSquare(cell: Cell, square: Surface, lens: Lens): SquareReading[] {
  const bikes = bikesOfColour(square.colour);
  const box = boxAround([square]);
  for (const framing of FRAMINGS) {
    const { text } = lens.readLatin(cell, framing);
    if (bikes.includes(text)) return [{ ...box, text, isDoubtful: false, matchesColour: true }];
  }
  return readCell(cell, lens).map((read) => ({ ...read, ...box, matchesColour: false }));
}

/** Where squares wear the bikes' colours, a digit on the wrong colour is in doubt. */
function checkedByColour(squares: readonly SquareReading[]): PlacedText[] {
  const areColoured = squares.filter((square) => square.matchesColour).length > squares.length / 2;
  return squares.map(({ matchesColour, ...read }) => ({
    ...read,
    isDoubtful: read.isDoubtful || (areColoured && !matchesColour && /\d/.test(read.text)),
  }));
}

function readPlainCell(cell: Cell, lens: Lens): PlacedText[] {
  const { glyphs } = cell;
  const isLoneSign = glyphs.length === 1 && signOf(glyphs[0], cell, lens.inkMap) !== null;
  if (isLoneSign || glyphs.every(isBar)) return [readNumber(glyphs, '', lens)];
  return heightOf(cell) < SMALLEST_TEXT ? [] : readCell(cell, lens);
}

/** A table that scrolls sideways may have more digits beyond the edge of the image. */
function doubtedAtSide(read: PlacedText, imageWidth: number): PlacedText {
  const isCut = (read.left === 0 || read.right === imageWidth) && /\d/.test(read.text);
  return isCut ? { ...read, isDoubtful: true } : read;
}

export async function readSheet(
  { inkMap, cells }: Sheet,
  engine: Engine,
  heartbeat: () => Promise<void>,
): Promise<PlacedText[]> {
  const lens = lensOn(inkMap, engine);
  const plain: PlacedText[] = [];
  const squares: SquareReading[] = [];
  for (const cell of cells) {
    await heartbeat();
    if (cell.square) squares.push(...readSquare(cell, cell.square, lens));
    else plain.push(...readPlainCell(cell, lens).map((read) => doubtedAtSide(read, inkMap.width)));
  }
  return [...plain, ...checkedByColour(squares)];
}

import { median } from '@/domain/lists';
import { centreY, heightOf } from '../geometry';
import { findCells, type Sheet } from '../image/cells';
import type { Engine } from '../ocr/engine';
import { readSheet } from '../ocr/readSheet';
import type { PlacedText } from '../placedText';
import { drawRows } from './picture';

/** A phone's screen at three pixels a point, which the sizes in `image/` are set for. */
const USUAL_WIDTH = 1170;
const WIDEST = 3000;
const LARGEST_SCALE = 4;
const TEXT_HEIGHT = { least: 24, usual: 34, most: 64 };

/** A long screenshot is read in bands. They overlap by more than a line, so none is cut in both. */
const BAND_HEIGHT = 3000;
const BAND_OVERLAP = 200;

interface Band extends Sheet {
  top: number;
}

function findBand(picture: HTMLImageElement, scale: number, start: number): Band {
  const top = Math.max(0, start - BAND_OVERLAP);
  const end = start + BAND_HEIGHT;
  const { inkMap, cells } = findCells(drawRows(picture, scale, top, end + BAND_OVERLAP));
  const own = cells.filter((cell) => top + centreY(cell) >= start && top + centreY(cell) < end);
  return { top, inkMap, cells: own };
}

/** Takes the picture for an upright phone's, and corrects that for a tablet or a crop. */
function findScale(picture: HTMLImageElement): { scale: number; firstBand: Band } {
  const limited = (scale: number): number => Math.min(scale, LARGEST_SCALE, WIDEST / picture.width);
  const guess = limited(USUAL_WIDTH / picture.width);
  const firstBand = findBand(picture, guess, 0);
  const textHeight = median(
    firstBand.cells.filter(({ glyphs }) => glyphs.length > 1).map(heightOf),
  );
  const isUsual = textHeight >= TEXT_HEIGHT.least && textHeight <= TEXT_HEIGHT.most;
  const scale = isUsual
    ? guess
    : limited((guess * TEXT_HEIGHT.usual) / (textHeight || TEXT_HEIGHT.usual));
  return { scale, firstBand: scale === guess ? firstBand : findBand(picture, scale, 0) };
}

export async function readPicture(
  picture: HTMLImageElement,
  engine: Engine,
  heartbeat: () => Promise<void>,
): Promise<PlacedText[]> {
  const { scale, firstBand } = findScale(picture);
  const texts: PlacedText[] = [];
  for (let start = 0; start < picture.height * scale; start += BAND_HEIGHT) {
    await heartbeat();
    const band = start === 0 ? firstBand : findBand(picture, scale, start);
    for (const text of await readSheet(band, engine, heartbeat)) {
      texts.push({ ...text, top: text.top + band.top, bottom: text.bottom + band.top });
    }
  }
  return texts;
}

import { heightOf, widthOf, type Box } from '../geometry';
import { FULL_INK, type InkMap } from '../image/bitmap';
import type { Engine, Recognition, Strip } from './engine';

/** A way to show text to the engine. It errs differently in each, so their agreement is a check. */
export interface Framing {
  /** White space above and below the text, in heights of the text. */
  margin: number;
  stretch: number;
  /** Above 1 it thins the strokes, which opens up bold kanji. Below 1 it saves hairlines. */
  gamma: number;
}

export const FRAMINGS: readonly Framing[] = [
  { margin: 0.08, stretch: 1, gamma: 1 },
  { margin: 0.05, stretch: 1.1, gamma: 2.5 },
  { margin: 0.13, stretch: 0.9, gamma: 0.7 },
];

const SIDE_MARGIN = 0.2;

/** Latin lines leave room for ascenders and descenders, which digits lack. */
const LATIN_EXTRA_MARGIN = 0.07;

/** The engine, pointed at parts of one image. */
export interface Lens {
  inkMap: InkMap;
  readJapanese(box: Box, framing: Framing): Recognition;
  readLatin(box: Box, framing: Framing): Recognition;
}

function cutStrip({ width, ink }: InkMap, box: Box, { margin, stretch, gamma }: Framing): Strip {
  const padding = Math.round(heightOf(box) * margin);
  const side = Math.round(heightOf(box) * SIDE_MARGIN);
  const textWidth = Math.round(widthOf(box) * stretch);
  const size = { width: textWidth + 2 * side, height: heightOf(box) + 2 * padding };
  const greys = new Uint8Array(size.width * size.height).fill(FULL_INK);
  for (let y = 0; y < heightOf(box); y++) {
    for (let x = 0; x < textWidth; x++) {
      const source = (box.top + y) * width + box.left + Math.floor(x / stretch);
      const blend = (x / stretch) % 1;
      const cover = (ink[source] * (1 - blend) + ink[source + 1] * blend) / FULL_INK;
      greys[(y + padding) * size.width + x + side] = FULL_INK * (1 - cover ** gamma);
    }
  }
  return { ...size, greys };
}

/** A screen repeats its labels pixel for pixel, so each is recognised only once. */
function remembering(read: (strip: Strip) => Recognition): (strip: Strip) => Recognition {
  const known = new Map<string, Recognition>();
  const decoder = new TextDecoder('latin1');
  return (strip) => {
    const key = `${strip.width} ${decoder.decode(strip.greys)}`;
    const recognition = known.get(key) ?? read(strip);
    known.set(key, recognition);
    return recognition;
  };
}

export function lensOn(inkMap: InkMap, engine: Engine): Lens {
  const readJapanese = remembering(engine.readJapanese);
  const readLatin = remembering(engine.readLatin);
  return {
    inkMap,
    readJapanese: (box, framing) => readJapanese(cutStrip(inkMap, box, framing)),
    readLatin: (box, framing) =>
      readLatin(cutStrip(inkMap, box, { ...framing, margin: framing.margin + LATIN_EXTRA_MARGIN })),
  };
}

const WIDTH = 400;
const HEIGHT = 200;
const DOT = 4;

const FONT: Record<string, string> = {
  '0': '.###. ##.## #...# #...# #...# ##.## .###.',
  '7': '##### ...## ...#. ..##. ..#.. .##.. .#...',
  '9': '##### #...# #...# ##### ....# ....# #####',
  ',': '. . . . . . # #',
  '=': '.... .... #### .... ####',
  '/': '..## ..## ..## .##. .##. ##.. ##.. ##..',
};

type Screen = { width: number; height: number; data: Uint8ClampedArray };

export function fill(screen: Screen, [left, top, width, height]: number[], colour: string) {
  const rgb = Buffer.from(colour.slice(1), 'hex');
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) screen.data.set(rgb, (y * WIDTH + x) * 4);
  }
}

export function newScreen(colour: string): Screen {
  const screen = { width: WIDTH, height: HEIGHT, data: new Uint8ClampedArray(WIDTH * HEIGHT * 4) };
  fill(screen, [0, 0, WIDTH, HEIGHT], colour);
  return screen;
}

export function drawText(screen: Screen, text: string, left: number, top: number, colour: string) {
  let pen = left;
  for (const char of text) {
    const rows = FONT[char].split(' ');
    for (const [y, row] of rows.entries()) {
      for (const { index } of row.matchAll(/#/g)) {
        fill(screen, [pen + index * DOT, top + y * DOT, DOT, DOT], colour);
      }
    }
    pen += (rows[0].length + 1) * DOT;
  }
}

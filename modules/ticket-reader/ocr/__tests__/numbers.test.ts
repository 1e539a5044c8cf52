import { bitmapOf } from '../../image/bitmap';
import { findCells } from '../../image/cells';
import { drawText, newScreen } from '../../image/__tests__/drawing';
import { lensOn } from '../lens';
import { readNumber } from '../numbers';

/** Draws the text, and reads it with an engine that always gives the same two answers. */
function read(text: string, { japanese, latin }: { japanese: string; latin: string }) {
  const screen = newScreen('#ffffff');
  drawText(screen, text, 40, 40, '#000000');
  const { inkMap, cells } = findCells(bitmapOf(screen));
  const lens = lensOn(inkMap, {
    readJapanese: () => ({ text: japanese, confidence: 90 }),
    readLatin: () => ({ text: latin, confidence: 90 }),
  });
  return readNumber(cells[0].glyphs, japanese, lens);
}

it.each([
  ['7,900', '71900', '7.900'],
  ['7/9', '779', '7/9'],
  ['7=9', '7ニ9', '7-9'],
  ['70', '7O', 'T0'],
])('reads %s, though the engine saw %s and %s', (text, japanese, latin) => {
  expect(read(text, { japanese, latin })).toMatchObject({ text, isDoubtful: false });
});

it('doubts a number whose readings disagree', () => {
  expect(read('700', { japanese: '100', latin: '700' }).isDoubtful).toBe(true);
});

it.each([
  ['a digit too few', '90'],
  ['a digit too many', '9000'],
  ['a 9 where the loop is that of a 0', '990'],
])('doubts readings that agree on %s', (_, misread) => {
  expect(read('900', { japanese: misread, latin: misread }).isDoubtful).toBe(true);
});

import { bikesOfColour } from '../../ocr/bikeColours';
import { bitmapOf, FULL_INK } from '../bitmap';
import { findCells } from '../cells';
import { drawText, fill, newScreen } from './drawing';

it.each([
  ['black on white', '#000000', '#ffffff'],
  ['grey on white', '#aaaaaa', '#ffffff'],
  ['red on near black', '#e02020', '#121212'],
])('repaints %s at full strength', (_, text, ground) => {
  const screen = newScreen(ground);
  drawText(screen, '700', 40, 40, text);
  const { cells, inkMap } = findCells(bitmapOf(screen));
  expect(cells.map(({ glyphs }) => glyphs.length)).toEqual([3]);
  expect(new Set(inkMap.ink)).toEqual(new Set([0, FULL_INK]));
});

it('drops the rules of a table, and keeps the text on either side apart', () => {
  const screen = newScreen('#ffffff');
  fill(screen, [200, 0, 3, 200], '#888888');
  fill(screen, [0, 100, 400, 3], '#888888');
  drawText(screen, '700', 126, 40, '#000000');
  drawText(screen, '90', 209, 40, '#000000');
  expect(findCells(bitmapOf(screen)).cells.map(({ glyphs }) => glyphs.length)).toEqual([3, 2]);
});

it('frees text from its underline', () => {
  const screen = newScreen('#ffffff');
  drawText(screen, '79000', 40, 40, '#0055cc');
  fill(screen, [40, 68, 120, 3], '#0055cc');
  expect(findCells(bitmapOf(screen)).cells.map(({ glyphs }) => glyphs.length)).toEqual([5]);
});

it.each([
  ['1', '#ffffff'],
  ['3', '#e02020'],
  ['4', '#1565d8'],
  ['5', '#ffd800'],
  ['6', '#1a9a30'],
  ['7', '#ff8c00'],
  ['8', '#ff7eb6'],
  ['9', '#8030d0'],
])('lifts a digit off the square of bike %s, and notes its colour', (bike, colour) => {
  const screen = newScreen('#ffffff');
  fill(screen, [37, 37, 60, 60], '#999999');
  fill(screen, [40, 40, 54, 54], colour);
  drawText(screen, '7', 57, 53, '#000000');
  const { cells } = findCells(bitmapOf(screen));
  expect(cells).toMatchObject([{ left: 57, top: 53, right: 77, bottom: 81 }]);
  expect(bikesOfColour(cells[0].square!.colour)).toContain(bike);
});

it('leaves out text that the edge of the image may have cut', () => {
  const screen = newScreen('#ffffff');
  drawText(screen, '700', 40, 0, '#000000');
  expect(findCells(bitmapOf(screen)).cells).toEqual([]);
});

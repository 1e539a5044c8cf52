import { isStrayTap } from '../doubleTap';

jest.useFakeTimers();

it.each([
  ['another control in the same spot, at once', 'delete', 5, 150, true],
  ['the same control', 'row', 5, 150, false],
  ['the key beside it', 'key', 50, 150, false],
  ['the same spot after a look', 'delete', 5, 400, false],
])('judges a second touch on %s', (_, control, distance, ms, isStray) => {
  jest.advanceTimersByTime(1000);
  expect(isStrayTap('row', { pageX: 100, pageY: 100 })).toBe(false);
  jest.advanceTimersByTime(ms);
  expect(isStrayTap(control, { pageX: 100 + distance, pageY: 100 })).toBe(isStray);
});

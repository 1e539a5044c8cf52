import { bet } from '../../__tests__/bets';
import { withKey, withMode, withTyped } from '../lineDraft';
import {
  checkWager,
  startWagerDraft,
  withActiveLine,
  withNewLine,
  withoutLine,
} from '../wagerDraft';

const blank = (betType, fieldSize = 9) => startWagerDraft({ betType, fieldSize, lines: [] });
const press = (draft, place, key) =>
  withActiveLine(draft, (line) => withKey(line, place, key, draft));
const type = (draft, text) => withActiveLine(draft, (line) => withTyped(line, text));
const switchTo = (draft, mode) =>
  withActiveLine(draft, (line) => withMode(line, mode, draft.betType));
const picksOf = (draft) => checkWager(draft).lines.map(({ picks }) => picks);

it('lets keys carry on from typed notation', () => {
  expect(picksOf(press(type(blank('trifecta'), '1=2-4,3'), 2, 5))).toEqual(['1=2-345']);
});

it('holds one number a column in a single', () => {
  const single = switchTo(blank('exacta'), 'single');
  expect(picksOf(press(press(press(single, 0, 1), 0, 2), 1, 3))).toEqual(['2-3']);
});

it('turns 全 into the other bikes when one is tapped off', () => {
  expect(picksOf(press(type(blank('exacta', 5), '1-全'), 1, 4))).toEqual(['1-1235']);
});

it('gathers a formation into a box', () => {
  expect(picksOf(switchTo(type(blank('trifecta'), '1-35-357'), 'box'))).toEqual(['1357BOX']);
});

it("does not read a quinella's = as a swap once it becomes an exacta", () => {
  const reopened = startWagerDraft(bet('quinella', '1=2'));
  expect(checkWager({ ...reopened, betType: 'exacta' }).combinationCount).toBe(1);
});

it('blocks a bike left over from a larger field, and an unfinished line', () => {
  expect(checkWager({ ...press(blank('exacta'), 0, 8), fieldSize: 7 }).problem.code).toBe(
    'noSuchBike',
  );
  expect(checkWager(press(blank('exacta'), 0, 1)).problem.code).toBe('unfinishedLine');
});

it('ignores a blank line, and keeps the active one when another is removed', () => {
  const three = withNewLine(type(withNewLine(type(blank('exacta'), '1-2')), '3-45'));
  expect(checkWager(three)).toMatchObject({ problem: null, combinationCount: 3, stakeYen: 300 });
  expect(picksOf(type(withoutLine(three, 0), '6-7'))).toEqual(['3-45', '6-7']);
});

it('spreads a box into the formation of the same combinations', () => {
  expect(picksOf(switchTo(type(blank('exacta'), '135BOX'), 'formation'))).toEqual(['135-135']);
});

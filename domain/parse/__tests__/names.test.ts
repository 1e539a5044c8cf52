import { VENUES } from '../../venues';
import { parseBetType } from '../betType';
import { parseFieldSize, parseGrade, parseMeetDay, parseOutcome, parseSession } from '../details';
import { parseRaceNo } from '../raceNo';
import { parseVenueId, searchVenues } from '../venue';

it('knows every venue by each of its names', () => {
  for (const { id, name, kana, romaji } of VENUES) {
    const names = [name, `${name}競輪場`, kana, romaji.toUpperCase()];
    expect(names.map(parseVenueId)).toEqual(names.map(() => id));
  }
});

it('finds venues by a part of a name', () => {
  expect(searchVenues('ﾋﾗ').map(({ name }) => name)).toEqual(['平塚']);
});

it.each([
  ['Kōchi', parseVenueId, '74'],
  ['住之江', parseVenueId, null],
  ['三連単', parseBetType, 'trifecta'],
  ['３連複ＢＯＸ', parseBetType, 'trio'],
  ['2車単（流し）', parseBetType, 'exacta'],
  ['ﾜｲﾄﾞ', parseBetType, 'wide'],
  ['枠連', parseBetType, 'twoFrameQ'],
  ['単勝', parseBetType, null],
  ['第１１レース', parseRaceNo, 11],
  ['7.0', parseRaceNo, 7],
  ['13R', parseRaceNo, null],
  ['ＧⅢ', parseGrade, 'G3'],
  ['ミッド', parseSession, 'midnight'],
  ['7車立て', parseFieldSize, 7],
  ['初日', parseMeetDay, 1],
  ['はずれ', parseOutcome, 'miss'],
])('reads %s', (text, parse, value) => {
  expect(parse(text)).toBe(value);
});

import { en } from '../en';
import { ja } from '../ja';
import { preferredLanguage, WORDINGS } from '../wording';

const textsOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : textsOf(value, `${path + key}.`),
  );
const blanksOf = (tree) =>
  textsOf(tree).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]);

it('fills the same blanks in both languages', () => {
  expect(Object.fromEntries(blanksOf(en))).toEqual(Object.fromEntries(blanksOf(ja)));
});

it('counts in English without Intl.PluralRules', () => {
  const plurals = jest.spyOn(Intl, 'PluralRules');
  expect([1, 1200].map((n) => WORDINGS.en.t('unit.tickets', { n }))).toEqual([
    '1 ticket',
    '1,200 tickets',
  ]);
  expect(plurals).not.toHaveBeenCalled();
});

it("leaves a bettor's text as it is", () => {
  const value = '$t(common.save) {{row}} $& <b>';
  expect(WORDINGS.en.t('restore.value', { value })).toBe(`“${value}”`);
});

it("follows the first of the device's languages that it speaks", () => {
  expect(
    [
      ['fr', 'ja', 'en'],
      ['en', 'ja'],
      ['ko', null],
    ].map(preferredLanguage),
  ).toEqual(['ja', 'en', 'en']);
});

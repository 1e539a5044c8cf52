import { parserOfNames } from '../parse/text';
import { SOURCES, type Source } from '../ticket';
import { LANGUAGES, type Language } from '../vocabulary';

/** Words that only files hold. */
export const FILE_WORDS: Record<Language, Record<Source | 'air', string>> = {
  ja: { manual: '手入力', import: '取込', air: 'エア' },
  en: { manual: 'Manual', import: 'Import', air: 'Air' },
};

const spellings = (word: Source | 'air'): string[] =>
  LANGUAGES.map((language) => FILE_WORDS[language][word]);

const AIR = [...spellings('air'), 'エア予想', 'はい', '○', '〇', 'true', 'yes', '1'];
const REAL = ['実戦', '実購入', 'リアル', 'real', 'いいえ', '×', 'false', 'no', '0'];

export const parseSource = parserOfNames(SOURCES, spellings);

export const parseIsAir = parserOfNames([true, false], (isAir) => (isAir ? AIR : REAL));

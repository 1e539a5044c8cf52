import { BET_TYPES, type BetType } from '../betTypes';
import { VOCABULARY } from '../vocabulary';
import { parserOfNames } from './text';

const ALIASES: Record<BetType, readonly string[]> = {
  trifecta: ['三連単', '3連勝単式', '三連勝単式', '3単'],
  trio: ['三連複', '3連勝複式', '三連勝複式', '3複'],
  exacta: ['二車単', '車単', '2連単', '二連単'],
  quinella: ['二車複', '車複', '車連', '2連複', '二連複'],
  wide: ['拡連複', 'Quinella place'],
  twoFrameExacta: ['二枠単', '枠単', '枠連単', 'Bracket exacta'],
  twoFrameQ: ['二枠複', '枠複', '枠連', '枠連複', 'Bracket quinella'],
};

const SUFFIX = /\(?(?:box|ボックス|フォーメーション|formation|流し|ながし)\)?$/i;

export const betTypeNames = (betType: BetType): string[] => [
  VOCABULARY.ja.betType[betType],
  VOCABULARY.en.betType[betType],
  betType,
  ...ALIASES[betType],
];

const betTypeNamed = parserOfNames(BET_TYPES, betTypeNames);

/** Also reads a name with its way of buying: `3連単BOX`, `2車単(流し)`. */
export const parseBetType = (text: string): BetType | null =>
  betTypeNamed(text.normalize('NFKC').trim().replace(SUFFIX, ''));

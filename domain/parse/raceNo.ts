import { RACE_NUMBERS } from '../race';

/** Reads `7`, `７Ｒ`, `R7` or `第7レース`. */
export function parseRaceNo(text: string): number | null {
  const plain = text.normalize('NFKC').replace(/\s/g, '');
  const raceNo = Number(/^(?:第|race|r)?(\d{1,2})(?:r|レース|\.0+)?$/i.exec(plain)?.[1]);
  return RACE_NUMBERS.includes(raceNo) ? raceNo : null;
}

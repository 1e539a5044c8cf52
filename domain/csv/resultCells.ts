import { oddsField } from '../fields';
import { areDistinct } from '../lists';
import type { Yen } from '../money';
import type { Finish } from '../race';
import { splitPriced } from './picksCell';

/** A combination and what it paid per 100 yen. */
export interface Dividend {
  numbers: readonly number[];
  yen: Yen;
}

const BIKES_IN_ORDER = /^(?:[1-9](?:[-=][1-9]){0,8})?$/;
const BIKES = /^[1-9]+$/;

const compact = (text: string): string => text.normalize('NFKC').replace(/[\s[\],、]/g, '');

const numbersIn = (text: string): number[] => (text.match(/\d/g) ?? []).map(Number);

/** `[1=5-8]` is a dead heat for first. The brackets keep Excel from taking `5-1-7` for a date. */
export const formatPlaces = (places: Finish['places']): string =>
  `[${places.map((tied) => tied.join('=')).join('-')}]`;

export function parsePlaces(text: string): Finish['places'] | null {
  const order = compact(text);
  if (!BIKES_IN_ORDER.test(order) || !areDistinct(numbersIn(order))) return null;
  return order === '' ? [] : order.split('-').map(numbersIn);
}

export function parseScratched(text: string): Finish['scratched'] | null {
  const digits = compact(text);
  return BIKES.test(digits) && areDistinct(numbersIn(digits)) ? numbersIn(digits) : null;
}

export function parseDividends(text: string): Dividend[] | null {
  const dividends: Dividend[] = [];
  for (const [combination, ...prices] of splitPriced(text)) {
    const yen = oddsField.safeParse(prices.join('@')).data;
    if (!yen || !BIKES_IN_ORDER.test(compact(combination))) return null;
    dividends.push({ numbers: numbersIn(combination), yen });
  }
  return dividends;
}

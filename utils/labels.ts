import type { Line } from '@/domain/lines';
import { STAKE_UNIT } from '@/domain/money';
import { BANDS, type DimensionId, type Key } from '@/domain/reports/dimensions';
import { hasFewTickets, ticketCount, type Totals } from '@/domain/reports/totals';
import { siteName, type Site } from '@/domain/sites';
import type { Purchase } from '@/domain/ticket';
import { venueName } from '@/domain/venues';
import type { Wording } from '@/locales/wording';
import { grouped } from './format';

type KeyLabeller = (key: string | number, wording: Wording, sites: readonly Site[]) => string;

const fromVocabulary =
  (topic: 'betType' | 'session' | 'raceClass' | 'anchorPosition'): KeyLabeller =>
  (key, { words }) =>
    (words[topic] as Record<string, string>)[key];

const asBand =
  (dimension: keyof typeof BANDS, step: number = 1): KeyLabeller =>
  (key, { t }) => {
    const from = Number(key);
    const next = BANDS[dimension].find((floor) => floor > from);
    const to = (next ?? 0) - step;
    const shape = next === undefined ? 'open' : to === from ? 'single' : 'range';
    return t(`band.${dimension}.${shape}`, { from: grouped(from), to: grouped(to) });
  };

const KEY_LABELLERS: Record<DimensionId, KeyLabeller> = {
  venue: (key, { language }) => venueName(String(key), language),
  betType: fromVocabulary('betType'),
  trackLength: (key) => `${key}m`,
  session: fromVocabulary('session'),
  grade: (key) => String(key),
  raceClass: fromVocabulary('raceClass'),
  fieldSize: (n, { t }) => t('unit.fieldSize', { n }),
  meetDay: (n, { t }) => (n === 1 ? t('unit.firstMeetDay') : t('unit.meetDay', { n })),
  site: (key, { language, t }, sites) => {
    const site = sites.find(({ id }) => id === key);
    return site ? siteName(site, language) : t('common.notEntered');
  },
  streak: asBand('streak'),
  combinationCount: asBand('combinationCount'),
  stakeSize: asBand('stakeSize', STAKE_UNIT),
  anchorPosition: fromVocabulary('anchorPosition'),
};

export const keyLabel = (
  dimension: DimensionId,
  key: Key,
  wording: Wording,
  sites: readonly Site[] = [],
): string =>
  key === null ? wording.t('common.notEntered') : KEY_LABELLERS[dimension](key, wording, sites);

export const joinPresent = (
  parts: readonly (string | number | false | null | undefined)[],
  separator: string = ' ',
): string => parts.filter(Boolean).join(separator);

/** Such as 松戸 7R. */
export const raceLabel = (
  { venueId, raceNo }: Pick<Purchase, 'venueId' | 'raceNo'>,
  { language, t }: Wording,
): string =>
  joinPresent([venueId && venueName(venueId, language), raceNo && `${raceNo}R`]) ||
  t('ticket.unnamed');

export const boxMark = ({ picks }: Line): string => (picks.endsWith('BOX') ? 'BOX' : '');

/** Such as 3連単 BOX 24点. */
export const betLabel = (
  { betType, lines, combinationCount }: Pick<Purchase, 'betType' | 'lines' | 'combinationCount'>,
  { words, t }: Wording,
): string =>
  joinPresent([
    betType && words.betType[betType],
    lines.length === 1 && boxMark(lines[0]),
    combinationCount && t('unit.combinations', { n: combinationCount }),
  ]);

export const optionsOf = <K extends Key>(
  dimension: DimensionId,
  keys: readonly K[],
  wording: Wording,
  sites?: readonly Site[],
): { value: K; label: string }[] =>
  keys.map((value) => ({ value, label: keyLabel(dimension, value, wording, sites) }));

/** A removed site is offered only where it is already chosen. */
export function siteOptions(
  sites: readonly Site[],
  chosenId: string | null,
  wording: Wording,
): { value: string; label: string }[] {
  const ids = sites.filter(({ id, removed }) => !removed || id === chosenId).map(({ id }) => id);
  return optionsOf('site', ids, wording, sites);
}

const PLACES = ['first', 'second', 'third'] as const;

export const placeLabel = (place: number, { t }: Wording): string => t(`place.${PLACES[place]}`);

/** A row's ticket count, marked when it is too few to mean much. */
export const countLabel = (
  totals: Totals,
  { t }: Wording,
  unit: 'unit.tickets' | 'unit.ticketsInShort' = 'unit.tickets',
): string =>
  t(unit, { n: ticketCount(totals) }) + (hasFewTickets(totals) ? t('analysis.fewMark') : '');

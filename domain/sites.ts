import { foldName } from './parse/text';
import { VOCABULARY, type Language } from './vocabulary';

export const MAX_SITE_NAME_LENGTH = 40;
export const MAX_REBATE_PCT = 20;

export interface Site {
  id: string;
  name: string;
  /** A percentage with at most two decimals. */
  rebatePct: number;
  /** A removed site is no longer offered, and its tickets keep its name and rebate. */
  removed: boolean;
}

const AT_THE_TRACK = VOCABULARY.ja.atTheTrack;

/** Sites are never deleted, so a site's place in the list is a short id that is never reused. */
export const newSite = (sites: readonly Site[], name: string, rebatePct: number): Site => ({
  id: String(sites.length + 1),
  name,
  rebatePct,
  removed: false,
});

export const DEFAULT_SITES: readonly Site[] = [
  'WINTICKET',
  'TIPSTAR',
  '楽天Kドリームス',
  'オッズパーク',
  'チャリロト',
  'KEIRIN.JP',
  AT_THE_TRACK,
].reduce<Site[]>((sites, name) => [...sites, newSite(sites, name, 0)], []);

export const siteName = ({ name }: Site, language: Language): string =>
  name === AT_THE_TRACK ? VOCABULARY[language].atTheTrack : name;

/** Equal for two spellings of one site's name. */
export function siteKey(name: string): string {
  const folded = foldName(name) || name;
  return folded === foldName(VOCABULARY.en.atTheTrack) ? AT_THE_TRACK : folded;
}

export const findSite = (sites: readonly Site[], name: string): Site | undefined =>
  sites.find((site) => siteKey(site.name) === siteKey(name));

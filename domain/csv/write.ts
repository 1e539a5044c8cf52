import Papa from 'papaparse';
import type { Timestamp } from '../dates';
import type { Job } from '../job';
import type { Tickets } from '../ledger';
import { siteName, type Site } from '../sites';
import { outcomeOf, type Ticket } from '../ticket';
import { venueName } from '../venues';
import { VOCABULARY, type Language } from '../vocabulary';
import { COLUMNS, FIELDS, type Field } from './columns';
import { formatPriced } from './picksCell';
import { formatPlaces } from './resultCells';
import { inSteps } from './steps';
import { protectText } from './textCell';
import { FILE_WORDS } from './words';

type Cell = string | number | null | undefined;

const TICKETS_PER_STEP = 100;

// Excel leaves this spelling as text, and would round a plain number or a local time.
const formatTime = (time: Timestamp): string => new Date(time).toISOString();

const formatRows = (rows: Cell[][]): string => `${Papa.unparse(rows)}\r\n`;

function cellWriters(
  sites: readonly Site[],
  language: Language,
): Record<Field, (ticket: Ticket) => Cell> {
  const words = VOCABULARY[language];
  const names = new Map(sites.map((site) => [site.id, protectText(siteName(site, language))]));
  const rebates = new Map(sites.map((site) => [site.id, site.rebatePct]));
  return {
    date: ({ date }) => date,
    venueId: ({ venueId }) => venueId && venueName(venueId, language),
    raceNo: ({ raceNo }) => raceNo,
    betType: ({ betType }) => betType && words.betType[betType],
    picks: ({ lines }) => formatPriced(lines.map(({ picks, stakeYen }) => [picks, stakeYen])),
    combinationCount: ({ combinationCount }) => combinationCount || null,
    stakeYen: ({ stakeYen }) => stakeYen,
    payoutYen: ({ payoutYen }) => payoutYen,
    outcome: (ticket) => words.outcome[outcomeOf(ticket)],
    places: ({ result }) => result && formatPlaces(result.places),
    scratched: ({ result }) => result?.scratched.join(''),
    odds: ({ result }) => result && formatPriced(Object.entries(result.odds)),
    session: ({ session }) => session && words.session[session],
    grade: ({ grade }) => grade,
    raceClass: ({ raceClass }) => raceClass && words.raceClass[raceClass],
    fieldSize: ({ fieldSize }) => fieldSize,
    meetDay: ({ meetDay }) => meetDay,
    anchorPosition: ({ anchorPosition }) => anchorPosition && words.anchorPosition[anchorPosition],
    site: ({ siteId }) => siteId && names.get(siteId),
    rebatePct: ({ siteId }) => siteId && rebates.get(siteId),
    isAir: ({ isAir }) => (isAir ? FILE_WORDS[language].air : null),
    memo: ({ memo }) => protectText(memo),
    month: ({ date }) => Number(date.slice(5, 7)),
    source: ({ source }) => FILE_WORDS[language][source],
    id: ({ id }) => protectText(id),
    createdAt: ({ createdAt }) => formatTime(createdAt),
    updatedAt: ({ updatedAt }) => formatTime(updatedAt),
    enteredAt: ({ result }) => result && formatTime(result.enteredAt),
  };
}

/** One row a ticket. The byte order mark tells Excel that the file is UTF-8. */
export function* writeCsv(
  tickets: Tickets,
  sites: readonly Site[],
  language: Language,
): Job<string> {
  const byField = cellWriters(sites, language);
  const writers = FIELDS.map((field) => byField[field]);
  const parts = [
    Papa.BYTE_ORDER_MARK,
    formatRows([FIELDS.map((field) => COLUMNS[field][language])]),
  ];
  yield* inSteps(tickets, TICKETS_PER_STEP, (some) => {
    parts.push(formatRows(some.map((ticket) => writers.map((write) => write(ticket)))));
  });
  return parts.join('');
}

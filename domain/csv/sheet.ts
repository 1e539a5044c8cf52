import type { Stamps } from '../edits';
import { memoField } from '../fields';
import { remembering } from '../remembering';
import { siteKey } from '../sites';
import type { Ticket } from '../ticket';
import type { Cells } from './cellSchemas';
import type { CsvProblem } from './errors';
import { joinTexts } from './layout';
import { MAX_CSV_SITES } from './limits';
import { lossCheck } from './lossCheck';
import { readPicks, type Picks } from './picksCell';
import { settlementOf, type Fault } from './settlement';

export interface SheetSite {
  name: string;
  /** Null where the file gives none. */
  rebatePct: number | null;
}

/** A checked file. */
export interface Sheet {
  /** In the file's order. An empty payout is pending, and a `siteId` is a key of `sites`. */
  tickets: Ticket[];
  /** By `siteKey`. */
  sites: Map<string, SheetSite>;
  /** The ids given to rows that had none. */
  newIds: Set<string>;
  /** The tickets of a bettor's own sheet that may be lost or pending. */
  blankPayoutIds: Set<string>;
  blankPayoutCount: number;
  picksInMemoCount: number;
}

export interface SheetBuilder {
  sheet: Sheet;
  /** Adds a row's ticket, or says why its cells make none. */
  add: (cells: Cells, isExport: boolean) => Fault | null;
}

const NO_PICKS: Picks = { lines: [], combinationCount: 0 };

function picksOf({ picks, betType, fieldSize, stakeYen }: Cells): Picks | CsvProblem {
  if (picks === null) return NO_PICKS;
  return betType ? readPicks(picks, { betType, fieldSize }, stakeYen) : 'picksWithoutBetType';
}

export function sheetBuilder({ now, newId }: Stamps, rowCount: number): SheetBuilder {
  const sheet: Sheet = {
    tickets: [],
    sites: new Map(),
    newIds: new Set(),
    blankPayoutIds: new Set(),
    blankPayoutCount: 0,
    picksInMemoCount: 0,
  };
  const fileIds = new Set<string>();
  const keyOfSite = remembering(siteKey);
  const isLoss = lossCheck();

  function addSite({ site: name, rebatePct }: Cells): Fault | null {
    if (name === null) return null;
    const site = sheet.sites.get(keyOfSite(name)) ?? { name, rebatePct };
    sheet.sites.set(keyOfSite(name), site);
    if (sheet.sites.size > MAX_CSV_SITES) return { field: 'site', problem: 'tooManySites' };
    site.rebatePct ??= rebatePct;
    const agrees = rebatePct === null || rebatePct === site.rebatePct;
    return agrees ? null : { field: 'rebatePct', problem: 'conflictingRebate' };
  }

  function addTicket(cells: Cells, isExport: boolean): Fault | null {
    if (cells.id !== null && fileIds.has(cells.id)) return { field: 'id', problem: 'duplicateId' };
    const picks = picksOf(cells);
    const isInMemo = typeof picks === 'string';
    if (isInMemo && isExport) return { field: 'picks', problem: picks };
    const { lines, combinationCount } = isInMemo ? NO_PICKS : picks;
    const memo = isInMemo ? joinTexts([cells.memo, cells.picks]) : (cells.memo ?? '');
    if (isInMemo && !memoField.safeParse(memo).success) {
      return { field: 'picks', problem: 'picksTooLongForMemo' };
    }
    const settlement = settlementOf(cells, lines, { isExport, now, isLoss });
    if ('problem' in settlement) return settlement;

    const id = cells.id ?? newId();
    // A millisecond apart, so that the ledger keeps a day's rows in the file's order.
    const createdAt = cells.createdAt ?? now - rowCount + sheet.tickets.length;
    // Spelled out, because spreading makes a ticket several times as slow to build.
    sheet.tickets.push({
      id,
      source: cells.source ?? 'manual',
      createdAt,
      updatedAt: cells.updatedAt ?? createdAt,
      date: cells.date,
      venueId: cells.venueId,
      raceNo: cells.raceNo,
      session: cells.session,
      grade: cells.grade,
      raceClass: cells.raceClass,
      fieldSize: cells.fieldSize,
      meetDay: cells.meetDay,
      betType: cells.betType,
      anchorPosition: cells.anchorPosition,
      siteId: cells.site && keyOfSite(cells.site),
      isAir: cells.isAir ?? false,
      memo,
      lines,
      combinationCount,
      stakeYen: cells.stakeYen,
      status: settlement.status,
      payoutYen: settlement.payoutYen,
      hit: settlement.hit,
      result: settlement.result,
    });
    (cells.id === null ? sheet.newIds : fileIds).add(id);
    if (isInMemo) sheet.picksInMemoCount++;
    if (!isExport && cells.payoutYen === null && cells.outcome === null) {
      sheet.blankPayoutCount = sheet.blankPayoutIds.add(id).size;
    }
    return null;
  }

  return { sheet, add: (cells, isExport) => addSite(cells) ?? addTicket(cells, isExport) };
}

import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { finishNow } from '../../job';
import { applyChange } from '../../ledger';
import { DEFAULT_SITES } from '../../sites';
import { readCsv } from '../read';
import { planRestore } from '../restore';
import { writeCsv } from '../write';

let serial = 0;

export const STAMPS = { now: 1_900_000_000_000, newId: () => `new-${++serial}` };
export const FRESH_INSTALL = { tickets: [], sites: DEFAULT_SITES };

export const shiftJis = (text) =>
  Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));

export const read = (file) => finishNow(readCsv(Buffer.from(file), STAMPS));

export function sheetOf(file) {
  const { sheet, errors } = read(file);
  expect(errors).toBeUndefined();
  return sheet;
}

export const exported = (tickets, sites = DEFAULT_SITES, language = 'en') =>
  finishNow(writeCsv(tickets, sites, language));

/** An English export with cells typed over: one object for each row, and more to add rows. */
export function edited(tickets, ...edits) {
  const { data, meta } = Papa.parse(exported(tickets), { header: true, skipEmptyLines: true });
  edits.forEach((cells, i) => (data[i] = { ...data[i], ...cells }));
  return Papa.unparse(data, { columns: meta.fields });
}

export function restore(ledger, sheet, mode) {
  const plan = planRestore(ledger, sheet, mode);
  const counts = [plan.addedCount, plan.updatedCount, plan.unchangedCount];
  return { tickets: applyChange(ledger.tickets, plan), sites: plan.sites, counts };
}

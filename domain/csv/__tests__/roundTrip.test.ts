import Encoding from 'encoding-japanese';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { bet, finish, settle } from '../../__tests__/bets';
import { LANGUAGES } from '../../vocabulary';
import { arbitraryLedger } from './arbitraryLedger';
import { exported, FRESH_INSTALL, restore, sheetOf, shiftJis } from './files';

const withSites = ({ tickets, sites }) =>
  tickets.map(({ siteId, ...ticket }) => {
    const site = sites.find(({ id }) => id === siteId);
    return { ...ticket, site: site && [site.name, site.rebatePct] };
  });

function expectRoundTrip(handle, numRuns) {
  const settings = [fc.constantFrom(...LANGUAGES), fc.constantFrom('merge', 'replace')];
  const property = fc.property(arbitraryLedger, ...settings, (ledger, language, mode) => {
    const sheet = sheetOf(handle(exported(ledger.tickets, ledger.sites, language)));
    expect(withSites(restore(FRESH_INSTALL, sheet, mode))).toEqual(withSites(ledger));
    expect(restore(ledger, sheet, 'merge').counts).toEqual([0, 0, ledger.tickets.length]);
    expect(sheet).toMatchObject({ blankPayoutCount: 0, picksInMemoCount: 0 });
  });
  fc.assert(property, { seed: 1, numRuns });
}

/** What a spreadsheet makes of a cell that it opens and saves. */
function respell(cell, dateFormat) {
  const text = cell.normalize('NFKC').trim();
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return text.replace(/(\d+)-0?(\d+)-0?(\d+)/, dateFormat);
  if (/^[=+\-@]/.test(text)) return '#NAME?';
  if (/^(\d+([-/:月]\d+)+日?|[a-z]{3} \d+)$/i.test(text)) return '2001/2/3';
  if (/^\(?\d[\d.,]*(e\d+)?[%)]?$/i.test(text))
    return String(Number(parseFloat(text).toPrecision(11)));
  if (/^(true|false)$/i.test(text)) return text.toUpperCase();
  return cell.replace(/^'/, '').replace(/\r\n?/g, '\n');
}

const resaved = (file, dateFormat, delimiter) =>
  Papa.unparse(
    Papa.parse(file, { delimiter: ',' }).data.map((row) =>
      row.map((cell) => respell(cell, dateFormat)),
    ),
    { delimiter },
  );

it('restores any ledger exactly', () => expectRoundTrip((file) => file, 200));

describe('opened and saved again', () => {
  it.each([
    ['Japanese', '$1/$2/$3', ','],
    ['American', '$2/$3/$1', ','],
    ['German', '$3.$2.$1', ';'],
  ])('restores the same from %s Excel', (_, dateFormat, delimiter) => {
    expectRoundTrip((file) => resaved(file, dateFormat, delimiter), 60);
  });

  it('restores the same from Unicode text', () => {
    expectRoundTrip(
      (file) => Buffer.from(`\ufeff${resaved(file, '$1/$2/$3', '\t')}`, 'utf16le'),
      40,
    );
  });

  it('restores the same from Shift_JIS, where that has the characters', () => {
    expectRoundTrip((file) => {
      const text = resaved(file, '$1/$2/$3', ',');
      const bytes = shiftJis(text);
      fc.pre(Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' }) === text);
      return bytes;
    }, 20);
  });
});

it('writes a plain table in the bettor’s language', () => {
  const details = {
    id: 'a',
    date: '2025-03-30',
    venueId: '84',
    raceNo: 2,
    siteId: '1',
    memo: '=1+1',
  };
  const box = bet('trifecta', '1247BOX', { ...details, createdAt: 0, updatedAt: 1 });
  const ticket = settle(box, finish('2-7-4', { scratched: [1], pays: 1150 }));
  const [header, row] = exported([ticket], undefined, 'ja').split('\r\n');
  expect(header).toMatch(/^\ufeff日付,競輪場,レース,券種,買い目,点数,購入金額,払戻金額,/);
  expect(row).toBe(
    '2025-03-30,武雄,2,3連単,1247BOX@100,24,2400,2950,的中,[2-7-4],1,2-7-4@1150,,,,9,,,WINTICKET,0,,' +
      '[=1+1],3,手入力,a,1970-01-01T00:00:00.000Z,1970-01-01T00:00:00.001Z,1970-01-01T00:00:00.000Z',
  );
});

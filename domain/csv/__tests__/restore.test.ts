import { bet, ticket } from '../../__tests__/bets';
import { settleByTotal } from '../../settle';
import { DEFAULT_SITES, newSite } from '../../sites';
import { withBlankPayoutsLost } from '../restore';
import { edited, exported, FRESH_INSTALL, restore, sheetOf } from './files';

const ledgerOf = (...tickets) => ({ tickets, sites: DEFAULT_SITES });
const merge = (ledger, sheet) => restore(ledger, sheet, 'merge');
const payouts = ({ tickets }) => tickets.map(({ payoutYen }) => payoutYen);

/** Equal bets of one day that paid these amounts. */
const paying = (...amounts) =>
  sheetOf(`日付,投資,回収\n${amounts.map((amount) => `2026/1/5,100,${amount}\n`).join('')}`);

describe('replacing', () => {
  it('leaves only the file’s tickets, a day’s in the file’s order', () => {
    const after = restore(ledgerOf(ticket()), paying(300, 0, 200, ''), 'replace');
    expect(payouts(after)).toEqual([300, 0, 200, null]);
    expect(after.counts).toEqual([4, 0, 0]);
  });

  it('removes nothing for a file without tickets', () => {
    const empty = { ...paying(0), tickets: [] };
    expect(restore(ledgerOf(ticket()), empty, 'replace').tickets).toHaveLength(1);
  });
});

describe('merging by id', () => {
  const later = (one, memo) => ({ ...one, memo, updatedAt: one.updatedAt + 1 });

  it('keeps the later edit', () => {
    const [a, b, c] = [ticket(), ticket(), ticket({ memo: 'new' })];
    const after = merge(
      ledgerOf(later(a, 'phone'), b),
      sheetOf(exported([a, later(b, 'file'), c])),
    );
    expect(after.tickets.map(({ memo }) => memo)).toEqual(['phone', 'file', 'new']);
    expect(after.counts).toEqual([1, 1, 1]);
  });

  it('takes what was typed into the export', () => {
    const ledger = ledgerOf(ticket(), bet('quinella', '1-23@200'));
    const file = edited(
      ledger.tickets,
      { Payout: '1,500' },
      { Finish: '3-1-5', 'Payout per 100': '3=1@420' },
    );
    expect(payouts(merge(ledger, sheetOf(file)))).toEqual([1500, 840]);
  });

  it('adds a row typed below the export once, even where it equals another', () => {
    const ledger = ledgerOf(ticket());
    const file = edited(ledger.tickets, {}, { Date: '2027/1/15', Stake: 1000, Air: 'FALSE' });
    const once = merge(ledger, sheetOf(file));
    expect(once.counts).toEqual([1, 0, 1]);
    expect(merge(once, sheetOf(file)).counts).toEqual([0, 0, 2]);
  });
});

describe('merging rows without ids', () => {
  it('counts equal bets', () => {
    const once = merge(FRESH_INSTALL, paying(0, 0));
    expect(once.counts).toEqual([2, 0, 0]);
    expect(merge(once, paying(0, 0)).counts).toEqual([0, 0, 2]);
    expect(merge(once, paying(0, 0, 0, 500)).counts).toEqual([2, 0, 2]);
  });

  it('keeps a payout that was entered in the app in between', () => {
    const [open, lost] = merge(FRESH_INSTALL, paying('', 0)).tickets;
    const ledger = ledgerOf({ ...open, ...settleByTotal(700) }, lost);
    expect(merge(ledger, paying('', 0)).counts).toEqual([0, 0, 2]);
    expect(merge(ledger, withBlankPayoutsLost(paying('', 0))).counts).toEqual([0, 0, 2]);
  });

  it('adds nothing when empty payouts get the other answer', () => {
    const lost = () => withBlankPayoutsLost(paying('', 300));
    expect(payouts(merge(merge(FRESH_INSTALL, lost()), paying('', 300)))).toEqual([0, 300]);
    expect(payouts(merge(merge(FRESH_INSTALL, paying('', 300)), lost()))).toEqual([0, 300]);
  });

  it('settles a pending ticket whose payout the sheet now has', () => {
    const before = merge(FRESH_INSTALL, paying(''));
    const after = merge(before, paying(900));
    expect(after.tickets).toMatchObject([{ id: before.tickets[0].id, payoutYen: 900, hit: true }]);
    expect(after.counts).toEqual([0, 1, 0]);
  });
});

describe('sites', () => {
  const withSites = (...own) =>
    own.reduce(
      (sites, [name, rebatePct]) => [...sites, newSite(sites, name, rebatePct)],
      DEFAULT_SITES,
    );
  const tickets = [ticket({ siteId: '8' }), ticket({ siteId: '9' })];
  const file = exported(tickets, withSites(['ｇａｍｂｏｏ', 2], ['DMM', 4]));
  const ledger = { tickets: [], sites: withSites(['みんなの競輪', 5], ['Gamboo', 1]) };

  it.each([
    ['merge', 1],
    ['replace', 2],
  ])('match by name and stay in a %s', (mode, rebatePct) => {
    const after = restore(ledger, sheetOf(file), mode);
    expect(after.sites).toEqual(withSites(['みんなの競輪', 5], ['Gamboo', rebatePct], ['DMM', 4]));
    expect(after.tickets.map(({ siteId }) => siteId)).toEqual(['9', '10']);
  });
});

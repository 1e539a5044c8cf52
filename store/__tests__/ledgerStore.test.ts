import * as fc from 'fast-check';
import { sampleTickets } from '@/dev/sample/tickets';
import { memoryStorage } from '@/dev/standIns/memoryStorage';
import { ticket } from '@/domain/__tests__/bets';
import {
  addSite,
  bringBack,
  changeSite,
  deleteTicket,
  recordTicket,
  reviseTickets,
} from '@/domain/edits';
import { openOn, reopened, sampleDisk } from './disks';

const pageKeys = (values) => [...values.keys()].filter((key) => key.includes(':page:'));

describe('pages', () => {
  it('give back every ticket as it was written', async () => {
    const { ledger } = await reopened(await sampleDisk(1500, 40));
    expect(ledger.tickets).toEqual(
      sampleTickets({ count: 1500, perDay: 40, lastDay: '2027-01-15' }),
    );
  });

  it('stay within 64 KiB with the longest memos, under a root past 1,024 characters', async () => {
    const values = new Map();
    const add = Array.from({ length: 200 }, () => ticket({ memo: '輪'.repeat(500) }));
    await (await reopened(values)).commit(() => ({ add }));
    expect(
      Math.max(...[...values.values()].map((text) => Buffer.byteLength(text))),
    ).toBeLessThanOrEqual(65_536);
    expect(values.get('rincho:root').length).toBeGreaterThan(1024);
  });

  it('are rewritten one at a time, however full the month', async () => {
    const values = await sampleDisk(2000, 400);
    const before = pageKeys(values);
    await (await reopened(values)).commit(recordTicket(ticket()));
    expect(before.length).toBeGreaterThan(3);
    expect(pageKeys(values).filter((key) => !before.includes(key))).toHaveLength(1);
  });
});

describe('commits', () => {
  it('keep the disk equal to the screen through any overlapping edits', async () => {
    const date = fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-15', '2027-02-01');
    const step = fc.tuple(fc.constantFrom('record', 'move', 'delete'), date, fc.nat());
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
        const values = new Map();
        const store = await openOn(memoryStorage(values));
        let count = 0;
        const editOf =
          ([kind, date, nth]) =>
          (ledger, stamps) => {
            const chosen = ledger.tickets[nth % ledger.tickets.length];
            if (kind === 'move' && chosen)
              return reviseTickets([{ of: chosen, entry: { date } }])(ledger, stamps);
            const deletes = kind === 'delete' && chosen;
            count += deletes ? -1 : 1;
            return (deletes ? deleteTicket(chosen) : recordTicket(ticket({ date })))(
              ledger,
              stamps,
            );
          };
        await Promise.all(steps.map((each) => store.getState().commit(editOf(each))));
        expect(store.getState().ledger.tickets).toHaveLength(count);
        expect((await reopened(values)).ledger).toEqual(store.getState().ledger);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('undo a deletion once, even when asked twice', async () => {
    const values = await sampleDisk(20);
    const { ledger, commit } = await reopened(values);
    const deleted = ledger.tickets[7];
    await Promise.all(
      [deleteTicket(deleted), bringBack([deleted]), bringBack([deleted])].map((edit) =>
        commit(edit),
      ),
    );
    expect((await reopened(values)).ledger.tickets).toEqual(ledger.tickets);
  });

  it('bring a removed site back under its old id', async () => {
    const values = new Map();
    const { commit } = await reopened(values);
    await commit(changeSite('2', { removed: true }));
    await commit(addSite('Tipstar', 2.5));
    const { sites } = (await reopened(values)).ledger;
    expect([sites.length, sites[1]]).toEqual([
      7,
      { id: '2', name: 'Tipstar', rebatePct: 2.5, removed: false },
    ]);
  });
});

describe('a ledger that cannot be read', () => {
  const refuse = () => Promise.reject(new Error('The disk failed'));

  it.each([
    ['a missing root', 'damaged', (values) => values.delete('rincho:root')],
    ['a cut root', 'damaged', (values) => values.set('rincho:root', '{"version":1')],
    ['a missing page', 'damaged', (values) => values.delete(pageKeys(values)[0])],
    ['a page of other things', 'damaged', (values) => values.set(pageKeys(values)[0], '[[1]]')],
    ['a failed read', 'damaged', (_, storage) => (storage.getItem = refuse)],
    ['a failed listing', 'damaged', (_, storage) => (storage.getAllKeys = refuse)],
    ['a later format', 'unknownFormat', (values) => values.set('rincho:root', '{"version":2}')],
  ])('is never written to after %s', async (_, status, harm) => {
    const values = await sampleDisk(90);
    const storage = memoryStorage(values);
    harm(values, storage);
    const harmed = new Map(values);
    const state = (await openOn(storage)).getState();
    expect(state.status).toBe(status);
    await expect(state.commit(recordTicket(ticket()))).rejects.toThrow('not open for writing');
    expect(values).toEqual(harmed);
  });

  it('opens whole once a passing fault is over', async () => {
    const storage = memoryStorage(await sampleDisk(90));
    jest.spyOn(storage, 'getItem').mockImplementationOnce(refuse);
    const store = await openOn(storage);
    await store.getState().open();
    expect([store.getState().status, store.getState().ledger.tickets.length]).toEqual([
      'ready',
      90,
    ]);
  });

  it('keeps each ticket once when the bettor carries on without the root', async () => {
    const values = await sampleDisk(90);
    const { tickets } = (await reopened(values)).ledger;
    values.delete('rincho:root');
    values.set(`${pageKeys(values)[0]}-left-over`, values.get(pageKeys(values)[0]));
    await (await reopened(values)).acceptDamage();
    expect(await reopened(values)).toMatchObject({ status: 'ready', ledger: { tickets } });
  });
});

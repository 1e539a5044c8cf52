import { randomUUID } from 'node:crypto';
import { SAMPLE_SITES, sampleTickets } from '@/dev/sample/tickets';
import { memoryStorage } from '@/dev/standIns/memoryStorage';
import { ticket } from '@/domain/__tests__/bets';
import { readCsv } from '@/domain/csv/read';
import { writeCsv } from '@/domain/csv/write';
import {
  changeSettings,
  deleteAllTickets,
  deleteTicket,
  recordTicket,
  restoreSheet,
  reviseTickets,
} from '@/domain/edits';
import { finishNow } from '@/domain/job';
import { faultyStorage, openOn, reopened, sampleDisk } from './disks';

const otherTickets = sampleTickets({ count: 40, perDay: 1, lastDay: '2027-02-10', seed: 2 });
const csv = new TextEncoder().encode(finishNow(writeCsv(otherTickets, SAMPLE_SITES, 'ja')));
const { sheet } = finishNow(readCsv(csv, { now: 0, newId: randomUUID }));
const entry = ticket({ venueId: '31' });

const EDITS = {
  'a save': (ledger, stamps) => recordTicket(entry)(ledger, { ...stamps, newId: () => 'new' }),
  'an edit across months': (ledger, stamps) =>
    reviseTickets([{ of: ledger.tickets[0], entry: { date: '2027-01-02' } }])(ledger, stamps),
  'a delete': (ledger, stamps) => deleteTicket(ledger.tickets[5])(ledger, stamps),
  'a delete of everything': deleteAllTickets,
  'a merge': restoreSheet(sheet, 'merge'),
  'a replace': restoreSheet(sheet, 'replace'),
};

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00Z') }));

describe.each(['dies', 'fails', 'lands'])('a disk that %s at any write', (fault) => {
  it.each(Object.keys(EDITS))('of %s holds the old ledger or the new', async (name) => {
    const disk = await sampleDisk(90);
    const sound = await openOn(memoryStorage(new Map(disk)));
    const before = sound.getState().ledger;
    await sound.getState().commit(EDITS[name]);
    const after = sound.getState().ledger;
    expect(after.tickets).not.toEqual(before.tickets);

    let nth = 1;
    for (; ; nth++) {
      const values = new Map(disk);
      const storage = faultyStorage(values, fault, nth);
      const store = await openOn(storage);
      const saidSaved = await store
        .getState()
        .commit(EDITS[name])
        .then(
          () => true,
          () => false,
        );
      if (!storage.wasStruck()) break;

      const shown = saidSaved ? after : before;
      const { status, ledger } = await reopened(values);
      expect(status).toBe('ready');
      expect(fault === 'lands' ? [shown, after] : [shown]).toContainEqual(ledger);
      expect(store.getState().ledger).toEqual(shown);

      // The next commit, in this run or after a restart, agrees with the screen and tidies up.
      const survivor = fault === 'dies' ? await reopened(values) : store.getState();
      await survivor.commit(changeSettings({}));
      expect((await reopened(values)).ledger).toEqual(shown);
      expect(values.size).toBe(JSON.parse(values.get('rincho:root')).pageKeys.length + 1);
    }
    expect(nth).toBeGreaterThan(3);
  });

  it.each([1, 2, 3])('never makes a new install look damaged, at write %i', async (nth) => {
    const values = new Map();
    const store = await openOn(faultyStorage(values, fault, nth));
    await expect(store.getState().commit(EDITS['a save'])).rejects.toThrow();
    expect((await reopened(values)).status).toBe('ready');
  });
});

it('leaves the disk as it was when a restore is cancelled', async () => {
  const disk = await sampleDisk(90);
  const values = new Map(disk);
  const cancel = new AbortController();
  const restore = (await reopened(values)).commit(EDITS['a replace'], {
    signal: cancel.signal,
    onProgress: () => cancel.abort(),
  });
  await expect(restore).rejects.toThrow('Cancelled');
  expect(values).toEqual(disk);
});

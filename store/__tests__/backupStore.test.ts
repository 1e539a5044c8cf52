import { randomUUID } from 'node:crypto';
import { memoryStorage } from '@/dev/standIns/memoryStorage';
import { ticket } from '@/domain/__tests__/bets';
import { readCsv } from '@/domain/csv/read';
import { deleteAllTickets, recordTicket, restoreSheet } from '@/domain/edits';
import { finishNow } from '@/domain/job';
import { copyToOffer } from '@/domain/safetyCopies';
import { createBackupStore } from '../backupStore';
import { openOn, sampleDisk } from './disks';

const HOUR = 3_600_000;

let files, folder;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) });
  files = new Map();
  folder = {
    list: async () => [...files.keys()],
    read: async (name) => new TextEncoder().encode(files.get(name)),
    write: async (name, text) => files.set(name, text),
    remove: async (name) => files.delete(name),
  };
});

async function phoneWith(values) {
  const store = await openOn(memoryStorage(values));
  const backup = createBackupStore(folder, store);
  async function visitAfter(ms, records = true) {
    jest.advanceTimersByTime(ms);
    if (records) await store.getState().commit(recordTicket(ticket()));
    await backup.getState().saveDailyCopy('gentle');
    return backup.getState().copies.map(({ ticketCount }) => ticketCount);
  }
  return { store, backup, visitAfter };
}

it('makes one copy a day at most, and only of a changed ledger', async () => {
  const { visitAfter } = await phoneWith(new Map());
  expect(await visitAfter(0, false)).toEqual([]);
  expect(await visitAfter(HOUR)).toEqual([1]);
  expect(await visitAfter(HOUR)).toEqual([1]);
  expect(await visitAfter(24 * HOUR, false)).toEqual([2, 1]);
  expect(await visitAfter(24 * HOUR, false)).toEqual([2, 1]);
});

it('finishes a copy without timers once the app is left', async () => {
  const { backup } = await phoneWith(await sampleDisk(300));
  let elapsed = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (elapsed += 10));
  const stalled = expect(backup.getState().saveDailyCopy('gentle')).rejects.toThrow('Cancelled');
  await jest.advanceTimersByTimeAsync(0);
  await backup.getState().saveDailyCopy('unbroken');
  expect(files.size).toBe(1);
  await Promise.all([jest.runAllTimersAsync(), stalled]);
  expect(files.size).toBe(1);
  clock.mockRestore();
});

it('offers the newest copy after a wipe, and never pushes the fullest out', async () => {
  await (await phoneWith(await sampleDisk(90))).visitAfter(0, false);
  const { store, backup, visitAfter } = await phoneWith(new Map());
  files.set('unfinished', 'half a copy');
  await visitAfter(24 * HOUR, false);
  expect(copyToOffer(store.getState().ledger, backup.getState().copies).ticketCount).toBe(90);
  for (let day = 0; day < 5; day++) await visitAfter(24 * HOUR);
  expect(await visitAfter(24 * HOUR)).toEqual([6, 5, 4, 90]);
});

it('keeps a whole copy before deleting everything, and does not take that for a wipe', async () => {
  const { store, backup } = await phoneWith(await sampleDisk(90));
  const { tickets } = store.getState().ledger;
  await backup.getState().commitWithCopy('deleteAll', deleteAllTickets);
  const { copies, read } = backup.getState();
  expect([store.getState().ledger.tickets, copyToOffer(store.getState().ledger, copies)]).toEqual([
    [],
    null,
  ]);

  const { sheet } = finishNow(readCsv(await read(copies[0]), { now: 0, newId: randomUUID }));
  await store.getState().commit(restoreSheet(sheet, 'merge'));
  expect(store.getState().ledger.tickets).toEqual(tickets);
});

it('deletes nothing when the copy cannot be written', async () => {
  const { store, backup } = await phoneWith(await sampleDisk(90));
  folder.write = () => Promise.reject(new Error('The disk is full'));
  await expect(backup.getState().commitWithCopy('deleteAll', deleteAllTickets)).rejects.toThrow(
    'full',
  );
  expect(store.getState().ledger.tickets).toHaveLength(90);
});

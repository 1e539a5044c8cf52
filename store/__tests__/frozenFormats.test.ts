import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCsv } from '@/domain/csv/read';
import { restoreSheet } from '@/domain/edits';
import { finishNow } from '@/domain/job';
import { reopened } from './disks';

// Users hold files like these. Add fixtures for a new format, and never change these.
const fixture = (name) => readFileSync(join(__dirname, 'fixtures', name));
const ledger = JSON.parse(fixture('format-1-contents.json'));

it('opens a ledger stored in format 1', async () => {
  const values = new Map(Object.entries(JSON.parse(fixture('format-1-storage.json'))));
  expect(await reopened(values)).toMatchObject({ status: 'ready', ledger });
});

it.each(['ja', 'en'])('restores a format 1 export in %s onto a new install', async (language) => {
  const values = new Map();
  const { sheet } = finishNow(
    readCsv(fixture(`format-1-export-${language}.csv`), { now: 0, newId: () => 'unused' }),
  );
  await (await reopened(values)).commit(restoreSheet(sheet, 'merge'));
  const { tickets, sites } = (await reopened(values)).ledger;
  expect(tickets).toMatchObject(ledger.tickets);
  expect(sites).toMatchObject(ledger.sites);
});

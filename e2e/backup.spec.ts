import { readFileSync } from 'node:fs';
import { SAMPLE_SITES, sampleTickets } from '@/dev/sample/tickets';
import { expect, test } from './support/test';

const tickets = sampleTickets({ count: 50, perDay: 1, lastDay: '2027-01-15' });
const yenOf = (field) =>
  `¥${tickets.reduce((sum, each) => sum + (each.isAir ? 0 : each[field]), 0).toLocaleString('en')}`;

async function expectEveryTicket(app) {
  await app.tab('Analysis');
  await app.shows({ Stake: yenOf('stakeYen'), Payout: yenOf('payoutYen') });
}

async function waitForDailyCopy(app) {
  await app.settings('Backup');
  await app.page.clock.fastForward(15_000);
  await app.text('50 tickets · daily').waitFor();
}

test.beforeEach(({ app }) => app.open({ tickets, sites: SAMPLE_SITES }));

test('acceptance 10: 50 tickets are exported, deleted and restored', async ({ app }) => {
  await app.settings('Backup');
  const exported = await app.exportCsv();
  await app.press('Delete all tickets');
  await app.press('Delete');
  await expect(app.text(/^0 tickets on this phone/)).toBeVisible();
  await expect(app.text('50 tickets · before deleting all')).toBeVisible();

  await app.press(/^Restore from CSV/);
  await app.upload('Choose a file', exported);
  await app.choose('Replace');
  await app.press('Replace my tickets');
  await expectEveryTicket(app);
  await app.tab('Home');
  await app.settings('Backup');
  await expect(app.text('50 tickets on this phone')).toBeVisible();
  expect(readFileSync(await app.exportCsv(), 'utf8')).toBe(readFileSync(exported, 'utf8'));
});

test("a bettor's own sheet asks about blank payouts, and merges only once", async ({ app }) => {
  const sheet =
    '収支表\n\n日付\t投資\t回収\n2025/3/1\t1,000円\t\n2025/3/1\t1,000円\t\n令和7年3月2日\t５００\t1760\n合計\t2500\t1760';
  for (const effect of [
    '3 added, 0 updated, 0 already here',
    '0 added, 0 updated, 3 already here',
  ]) {
    await app.settings('Backup');
    await app.press(/^Restore from CSV/);
    await app.uploadCsv(sheet);
    await expect(app.find('button', 'Choose lost or pending first')).toBeDisabled();
    await app.choose('Lost');
    await app.shows({ Stake: '¥2,500', 'Return rate': '70.4%' });
    await expect(app.text(effect)).toBeVisible();
    await app.press('Merge into my tickets');
  }
});

test('a faulty file is refused by row, column and value, and changes nothing', async ({ app }) => {
  const stored = await app.storedValues();
  await app.settings('Backup');
  await app.press(/^Restore from CSV/);
  await app.uploadCsv('date,stake,payout\n2026-01-05,1000,0\n2026-01-06,350,0');
  await expect(app.text('Row 3 · stake · “350”')).toBeVisible();
  await expect(app.text('in multiples of ¥100')).toBeVisible();
  expect(await app.storedValues()).toEqual(stored);
});

test('a replace can be undone from its safety copy', async ({ app }) => {
  async function replace() {
    await app.choose('Replace');
    await app.press('Replace my tickets');
    await app.press('Replace', app.dialog);
  }
  await app.settings('Backup');
  await app.press(/^Restore from CSV/);
  await app.uploadCsv('date,stake,payout\n2027-01-05,1000,0');
  await replace();
  await app.settings('Backup');
  await expect(app.text('1 ticket on this phone')).toBeVisible();
  await app.press(/before a replace/);
  await replace();
  await expectEveryTicket(app);
});

test('wiped storage is offered the newest safety copy', async ({ app, page }) => {
  await waitForDailyCopy(app);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await app.press('I am 20 or over');
  await app.press('Restore the safety copy');
  await app.press('Merge into my tickets');
  await expectEveryTicket(app);
});

test('a damaged ledger is left alone until the bettor restores it', async ({ app, page }) => {
  await waitForDailyCopy(app);
  const pageKey = Object.keys(await app.storedValues()).find((key) => key.includes('2027-01'));
  await page.evaluate((key) => localStorage.setItem(key, '[['), pageKey);
  const damaged = await app.storedValues();
  await page.reload();
  await app.press('Try again');
  await expect(app.text('They still cannot be read.')).toBeVisible();
  await app.press(/^Restore the safety copy/);
  await app.press('Go on');
  await app.find('button', 'Merge into my tickets').waitFor();
  expect(await app.storedValues()).toEqual(damaged);
  await app.press('Merge into my tickets');
  await expectEveryTicket(app);
});

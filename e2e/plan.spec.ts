import { ticket } from '@/domain/__tests__/bets';
import { expect, test } from './support/test';

const tickets = [
  ticket({ date: '2026-05-01', venueId: '31', session: 'night', stakeYen: 500, payoutYen: 0 }),
  ticket({ venueId: '31', session: 'night', stakeYen: 300, payoutYen: 410 }),
  ticket({ venueId: '24', session: 'day', stakeYen: 4000, payoutYen: 2010 }),
  ticket({ venueId: '24', session: 'night', stakeYen: 10_000, payoutYen: 7500, siteId: '1' }),
];

async function openReport(app, page) {
  await app.tab('Analysis');
  await app.tab(page);
}

test.beforeEach(({ app }) => app.open({ tickets }));

test('acceptance 11: the track-length breakdown is locked, with a trial offer', async ({ app }) => {
  await openReport(app, 'Conditions');
  const tile = app.find('group', 'By track length (locked)');
  await expect(tile).not.toContainText('%');
  await app.press('Try it free', tile);
  await app.choose('Yearly');
  await app.press('Start the free trial');
  await expect(app.text('Yearly · free trial · until Jan 22, 2027')).toBeVisible();
  await app.back();
  await expect(app.find('button', '333m 2 tickets* 51.3% −¥390')).toBeVisible();
});

test('acceptance 12: on the trial, the matrix shows its figures', async ({ app }) => {
  await app.dev('entitlement', 'trial');
  await openReport(app, 'Matrix');
  await app.select('First condition', 'Track length');
  // 410 ÷ 800, 2,010 ÷ 4,000 and 7,500 ÷ 10,000.
  await expect(app.find('button', / × /)).toHaveText(['51.3%2*', '50.3%1*', '75.0%1*']);
  await app.select('Period', 'This year');
  await app.press(/^333m × Night 136.7%/);
  await app.shows({ Stake: '¥300', Payout: '¥410' });
});

test('a subscriber sees streaks, past years and the rate with rebates', async ({ app }) => {
  await app.dev('entitlement', 'standard');
  await openReport(app, 'Habits');
  await expect(app.find('button', /^1–2 losses/)).toContainText('2 tickets*Avg. stake ¥5,15076.8%');
  await app.tab('Venues');
  await app.select('Period', 'All time');
  await expect(app.find('button', /^Matsudo 2 tickets/)).toBeVisible();
  await app.tab('Rebates');
  await app.press('Sites and rebates');
  await app.press(/^WINTICKET/);
  await app.field('Rebate (0–20%)').fill('3');
  await app.press('Save');
  await app.back();
  await expect(app.find('button', /^WINTICKET/)).toContainText('78.0%75.0% without');
});

test('a refused purchase says so, a cancelled one is quiet, and neither unlocks', async ({
  app,
  page,
}) => {
  await app.settings('Plan');
  await app.dev('purchase', 'refused');
  await app.press('Start the free trial');
  await expect(page.getByRole('alert')).toContainText('refused');
  await app.dev('purchase', 'cancelled');
  await app.press('Start the free trial');
  await expect(app.find('button', 'Start the free trial')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(app.find('group', 'Your plan')).toHaveText('Your planFree');
});

test('a week without verification locks the paid reports and nothing else', async ({
  app,
  page,
}) => {
  await app.dev('entitlement', 'standard');
  await openReport(app, 'Conditions');
  await expect(app.find('group', 'By track length')).toBeVisible();
  const stored = await app.storedValues();
  await app.dev('getEntitlement', 'hangs');
  await page.reload();
  await openReport(app, 'Conditions');
  await app.leaveAndReturnAt(new Date('2027-01-22T19:00:00+09:00'));
  await expect(app.find('group', 'By track length')).toBeVisible();
  await app.leaveAndReturnAt(new Date('2027-01-22T21:00:00+09:00'));
  await expect(app.find('group', 'By track length (locked)')).toBeVisible();
  await app.tab('Overview');
  await app.shows({ Stake: '¥14,800' });
  await app.tab('Venues');
  await expect(app.find('button', /^Utsunomiya 2 tickets/)).toBeVisible();
  expect(await app.storedValues()).toEqual(stored);
});

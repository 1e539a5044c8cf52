import { bet, finish, settle, ticket } from '@/domain/__tests__/bets';
import { expect, test } from './support/test';

const tickets = [
  ticket({ date: '2026-12-30', venueId: '35', raceNo: 11, betType: 'trifecta', payoutYen: 0 }),
  ticket({
    date: '2027-01-13',
    venueId: '81',
    raceNo: 8,
    betType: 'trio',
    stakeYen: 2000,
    payoutYen: 0,
  }),
  ticket({ date: '2027-01-13', venueId: '81', raceNo: 9, betType: 'wide', payoutYen: 600 }),
  settle(
    bet('trifecta', '1357BOX', { venueId: '31', raceNo: 7, memo: '本線' }),
    finish('5-1-7', { pays: 15_360 }),
  ),
  ticket({ venueId: '11', raceNo: 1, isAir: true }),
];

const races = (app) => app.find('button', /^\w+ \d+R/);

test.beforeEach(({ app }) => app.open({ tickets }));

test('History filters by month, venue, bet type and real or air', async ({ app }) => {
  await app.tab('History');
  await expect(races(app)).toContainText(['Matsudo 7R', 'Kokura 9R', 'Kokura 8R']);
  await expect(app.find('heading', 'Wed, Jan 13 −¥2,400')).toBeVisible();
  await app.select('Venue', 'Kokura');
  await app.shows({ Stake: '¥3,000', 'Return rate': '20.0%' });
  await app.select('Bet type', 'Trifecta');
  await expect(app.text('No tickets here')).toBeVisible();
  await app.press('Kokura');
  await app.press('All venues');
  await app.press(/^Period/);
  await app.press('Previous');
  await app.choose('Dec');
  await expect(races(app)).toHaveText([/^Hiratsuka 11R/]);
  await app.select('Period', 'All time');
  await app.select('Bet type', 'All bet types');
  await app.choose('Air');
  await expect(races(app)).toHaveText([/^Hakodate 1R/]);
});

test('swiping deletes, and one undo brings back several whole tickets', async ({ app, page }) => {
  await app.tab('History');
  await app.swipeLeft(races(app).first());
  await expect(races(app)).toHaveCount(2);
  await app.swipeLeft(races(app).first());
  await expect(app.text('2 tickets deleted')).toBeVisible();
  await app.press('Undo');
  await expect(races(app)).toHaveCount(3);
  await page.reload();
  await app.tab('History');
  await app.press(/^Matsudo 7R/);
  await expect(app.field('Memo')).toHaveValue('本線');
  await expect(app.text('pays ¥15,360 per ¥100')).toBeVisible();
});

test('the edit form changes, copies and deletes a ticket', async ({ app }) => {
  await app.tab('History');
  await app.press(/^Kokura 8R/);
  await app.toggle('Refunded');
  await app.press('Save');
  await expect(app.find('button', /^Kokura 8R.*¥0 Refunded$/)).toBeVisible();
  await app.press(/^Matsudo 7R/);
  await app.press('Copy');
  await app.choose('10R');
  await app.press('Save');
  await expect(app.find('button', /^Matsudo 10R.*24 combos.*¥2,400 Pending$/)).toBeVisible();
  await app.press(/^Kokura 9R/);
  await app.press('Delete');
  await expect(races(app)).toHaveText([/^Matsudo 10R/, /^Matsudo 7R/, /^Kokura 8R/]);
});

test("the calendar shows each day's profit, lists a day and adds to it", async ({ app }) => {
  await app.tab('Calendar');
  await expect(app.find('radio', 'Fri, Jan 15 +¥12,960')).toHaveText('15+13k');
  await app.choose('Wed, Jan 13 −¥2,400');
  await expect(races(app)).toHaveText([/^Kokura 9R/, /^Kokura 8R/]);
  await app.press('Add a ticket for Wed, Jan 13');
  await app.choose('500');
  await app.press('Save as lost');
  await expect(app.find('radio', 'Wed, Jan 13 −¥2,900')).toBeChecked();
  await app.press('Previous');
  await expect(app.find('radio', 'Wed, Dec 30 −¥1,000')).toBeVisible();
});

test('free Analysis sums all time, answers a touch, sorts and opens a row', async ({ app }) => {
  await app.tab('Analysis');
  await app.shows({
    Stake: '¥6,400',
    'Return rate': '249.4%',
    'Hit rate': '50.0%',
    'Biggest payout': '¥15,360',
    'Hits at a loss': '1',
    'Return rate without the biggest hit': '15.0%',
  });
  for (const [chart, first] of [
    ['Cumulative profit', 'Dec 30, 2026−¥1,000'],
    ['Monthly profit', 'Dec 2026−¥1,000'],
  ]) {
    await app.find('img', chart).click({ position: { x: 70, y: 50 } });
    await expect(app.find('group', chart).getByRole('status')).toHaveText(first);
  }

  await app.tab('Venues');
  const rows = app.find('button', / \d+ tickets?/);
  await expect(rows).toHaveCount(43 + 1);
  await expect(rows.first()).toHaveText('Kokura2 tickets*20.0%−¥2,400');
  await expect(app.find('button', /^Hiratsuka 0 tickets/)).toBeVisible();
  await app.press('Sort by Return');
  await rows.first().click();
  await expect(races(app)).toHaveText([/^Matsudo 7R/]);
});

import { bet } from '@/domain/__tests__/bets';
import { expect, test } from './support/test';

const SCREENSHOT = 'dev/reader/sample-screenshot.png';
const used = (count, month = '2027-01') => ({ importUsage: { month, count } });

async function chooseImages(app, files = SCREENSHOT) {
  await app.press('Import');
  await app.upload('Choose images', files);
}

test('acceptance 8: the 11th image gets the upgrade prompt and is never parsed', async ({
  app,
  page,
}) => {
  await app.open(used(10));
  const readers = [];
  page.on('frameattached', (frame) => readers.push(frame));
  await chooseImages(app);
  await expect(app.text('1 image went unread')).toBeVisible();
  await expect(app.find('group', 'Unlimited imports (locked)')).toContainText('Try it free');
  expect(readers).toEqual([]);
});

test('acceptance 9: the real reader imports a screenshot with no network', async ({
  app,
  context,
  baseURL,
}) => {
  const attempts = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      attempts.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  await app.open();
  await chooseImages(app);
  await expect(app.find('button', /Komatsushima 10R Exacta BOX 6 combos.*\+¥5,940/)).toBeVisible({
    timeout: 60_000,
  });
  await expect(app.text('9 left this month')).toBeVisible();
  await app.press('Save 5');
  await app.tab('Analysis');
  await app.shows({ Stake: '¥8,000', Payout: '¥9,270' });
  expect(attempts).toEqual([]);
});

test('a file that is no image says so and does not count', async ({ app }) => {
  await app.open(used(10, '2026-12'));
  await chooseImages(app, {
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await expect(app.text('File 1 is not an image')).toBeVisible({ timeout: 60_000 });
  await expect(app.text('10 left this month')).toBeVisible();
});

test('the review holds back doubts and duplicates, and settles a pending twin', async ({ app }) => {
  const pending = bet('exacta', '1-5@1000', { venueId: '31', raceNo: 7 });
  const recorded = bet('exacta', '3-14@500', { venueId: '56', raceNo: 10, payoutYen: 0 });
  await app.open({ tickets: [pending, recorded] });
  await app.dev('reader', 'fixed rows');
  await chooseImages(app);
  await expect(app.find('button', /Kishiwada 10R.*Duplicate\?$/)).toBeVisible();
  await expect(app.find('button', 'Save 1')).toBeVisible();

  await app.toggle('Save Kishiwada');
  await app.choose('9R');
  await app.press('This is right');
  await app.toggle('Settle Matsudo 7R');
  await app.select('Site for all of these', 'TIPSTAR');
  await app.press('Save 3');
  await app.shows({ Stake: '¥3,100', 'January profit': '+¥740' });
  await app.tab('History');
  await app.press(/^Kishiwada 9R/);
  await expect(app.find('button', 'Details TIPSTAR')).toBeVisible();
});

test('with 2 left and 5 picked, 2 are read; a subscriber has no limit', async ({ app }) => {
  await app.open(used(8));
  await app.dev('reader', 'fixed rows');
  await chooseImages(app, Array(5).fill(SCREENSHOT));
  await expect(app.text('3 images went unread')).toBeVisible();
  await expect(app.page.getByRole('checkbox')).toHaveCount(2 * 4);

  await app.dev('entitlement', 'standard');
  await app.press('Import');
  await app.text('No limit').waitFor();
  await app.upload('Choose images', Array(5).fill(SCREENSHOT));
  await expect(app.page.getByRole('checkbox')).toHaveCount(5 * 4);
});

test('a denied permission is explained, and entry by hand still works', async ({ app }) => {
  await app.open();
  await app.dev('photos', 'denied');
  await app.press('Import');
  await app.press('Choose images');
  await expect(app.find('button', 'Open Settings')).toBeVisible();
  await app.press('Enter by hand');
  await app.choose('100');
  await app.press('Save');
  await app.shows({ Stake: '¥100' });
});

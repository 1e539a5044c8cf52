import { ticket } from '@/domain/__tests__/bets';
import { expect, test } from './support/test';

const lastEntry = { venueId: '31', session: 'night', siteId: '1', betType: 'trifecta' };

async function recordFirstEntry(app) {
  await app.install();
  await app.press('Add');
  await app.select('Venue', 'Matsudo');
  await app.choose('Night');
  await app.choose('7R');
  await app.field('Stake').fill('1000');
  await app.field('Payout').fill('0');
  await app.press('Save');
}

test('acceptance 1: the first entry shows on Home, and survives a reload', async ({
  app,
  page,
}) => {
  await recordFirstEntry(app);
  const figures = { Stake: '¥1,000', 'January profit': '−¥1,000', 'Return rate': '0.0%' };
  await app.shows(figures);
  await page.reload();
  await app.shows(figures);
});

test('acceptance 2: the venue and session carry over, and the race number does not', async ({
  app,
}) => {
  await recordFirstEntry(app);
  await app.press('Add');
  await expect(app.find('button', 'Venue: Matsudo 333m')).toBeVisible();
  await expect(app.find('radio', 'Night')).toBeChecked();
  await expect(app.find('radio', '7R')).not.toBeChecked();
});

test('acceptance 7: air tickets stay out of the real totals and the budget', async ({ app }) => {
  await app.open({ tickets: [ticket({ payoutYen: 0 })], settings: { monthlyBudgetYen: 6000 } });
  await app.press('Add');
  await app.choose('Air');
  await app.choose('5,000');
  await app.press('Save as lost');
  await app.shows({ Stake: '¥1,000', 'January profit': '−¥1,000' });
  await expect(app.text('¥1,000 / ¥6,000')).toBeVisible();
  await app.choose('Air');
  await app.shows({ Stake: '¥5,000', 'January air profit': '−¥5,000' });
  await app.press('Add');
  await expect(app.find('radio', 'Air')).toBeChecked();
});

test('a lost bet takes 3 taps, a box of four 10, and a finish with no hit 5', async ({ app }) => {
  await app.open({ settings: { lastEntry } });
  await app.press('Quick add');
  await app.choose('1,000');
  await app.press('Save as lost');
  await app.shows({ 'January profit': '−¥1,000' });
  expect(app.taps).toBe(3);

  await app.press('Add');
  await app.choose('7R');
  await app.press('Add combinations');
  await app.choose('Box');
  await app.keys('Bikes in the box', '1357');
  await app.press('Done');
  await app.press('Save');
  await app.shows({ Stake: '¥3,400' });
  expect(app.taps).toBe(3 + 10);

  await app.press(/^Matsudo 7R/);
  await app.finish('2-1-7');
  await app.press('Confirm');
  await app.shows({ 'January profit': '−¥3,400' });
  expect(app.taps).toBe(3 + 10 + 5);
});

test('a double tap saves once', async ({ app }) => {
  await app.open();
  await app.press('Add');
  await app.choose('500');
  await app.find('button', 'Save').evaluate((save) => [save.click(), save.click()]);
  await app.shows({ Stake: '¥500' });
  await app.page.reload();
  await app.shows({ Stake: '¥500' });
});

test('the second half of a double tap presses nothing on the next screen', async ({ app }) => {
  await app.open();
  await app.press('Add');
  await app.press('Add combinations');
  await app.field('Type the picks').fill('1-2-3');
  await app.find('button', 'Done').dblclick();
  await expect(app.find('button', 'Edit combinations 1 combo')).toBeVisible();
  await app.find('button', 'Save').dblclick();
  await expect(app.find('tab', 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a tap on a carried-over chip keeps it, and a known race brings its field size', async ({
  app,
}) => {
  await app.open({
    settings: { lastEntry },
    tickets: [ticket({ venueId: '31', raceNo: 7, fieldSize: 7 })],
  });
  await app.press('Add');
  await app.choose('Night');
  await expect(app.find('radio', 'Night')).toBeChecked();
  await app.choose('Night');
  await expect(app.find('radio', 'Night')).not.toBeChecked();
  await app.choose('7R');
  await app.press('Add combinations');
  await expect(app.find('button', 'Field size: 7 bikes')).toBeVisible();
});

test("an amount's first digit can be corrected in place", async ({ app }) => {
  await app.open();
  await app.press('Add');
  await app.field('Payout').pressSequentially('1760');
  for (const key of ['Home', 'Delete', '2', 'Tab']) await app.page.keyboard.press(key);
  await expect(app.field('Payout')).toHaveValue('¥2,760');
});

test('amounts are read as typed, and never repaired into another number', async ({ app }) => {
  await app.open();
  await app.press('Add');
  await app.field('Stake').pressSequentially('-500');
  await app.field('Payout').pressSequentially('12.3');
  await app.press('Save');
  await expect(app.text('Enter whole yen')).toHaveCount(2);
  await app.field('Stake').fill('１，５００');
  await app.field('Payout').clear();
  await app.field('Payout').pressSequentially('1,000.00');
  await app.press('Save');
  await app.shows({ Stake: '¥1,500', Payout: '¥1,000' });
});

test("today's venues bring back their meet, and the picker searches three scripts", async ({
  app,
}) => {
  await app.open({
    tickets: [ticket({ venueId: '81', session: 'midnight', grade: 'F2', meetDay: 3 })],
  });
  await app.press('Add');
  await app.choose('Kokura');
  await expect(app.find('radio', 'Midnight')).toBeChecked();
  await expect(app.text('F2 · Day 3')).toBeVisible();
  await app.press(/^Venue/);
  await expect(app.dialog.getByRole('radio')).toHaveCount(43);
  for (const query of ['岸和', 'キシワ', 'KISHI']) {
    await app.dialog.getByRole('textbox').fill(query);
    await expect(app.dialog.getByRole('radio')).toHaveText(['Kishiwada']);
  }
});

test('a date picked by hand stays until the app is left', async ({ app }) => {
  await app.open({ now: new Date('2027-01-16T00:30:00+09:00') });
  await app.press('Add');
  await app.toggle('Yesterday');
  await app.choose('100');
  await app.press('Save as lost');
  await app.press('Add');
  await expect(app.find('button', 'Date: Jan 15')).toBeVisible();
  await app.back();
  await app.leaveAndReturnAt(new Date('2027-01-16T10:00:00+09:00'));
  await app.press('Add');
  await expect(app.find('button', 'Date: Jan 16')).toBeVisible();
});

test('a failed save says so and keeps the form, which asks before it is left', async ({ app }) => {
  await app.open();
  await app.dev('writes', 'fail');
  await app.press('Add');
  await app.choose('2,000');
  await app.press('Save');
  await expect(app.text('That could not be saved')).toBeVisible();
  await app.back();
  await app.press('Keep editing');
  await app.dev('writes', 'work');
  await app.press('Save');
  await app.shows({ Stake: '¥2,000' });
});

test('a second tab says that the app is open', async ({ app, context }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
});

import { ticket } from '@/domain/__tests__/bets';
import { expect, test } from './support/test';

async function spend(app, stake) {
  await app.press('Add');
  await app.field('Stake').fill(stake);
  await app.press('Save');
}

test('acceptance 6: the banner appears at 80% of the budget, and turns red at 100%', async ({
  app,
  page,
}) => {
  await app.open({ tickets: [ticket({ stakeYen: 7900, payoutYen: 0 })] });
  await app.press('Set a monthly budget');
  await app.field('Monthly budget').fill('10000');
  await app.press('Save');
  await expect(app.text('¥7,900 / ¥10,000')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await spend(app, '200');
  await expect(app.text('81% of your budget is spent. ¥1,900 left')).toHaveCSS(
    'color',
    'rgb(255, 183, 77)',
  );
  await spend(app, '1900');
  await expect(app.text('100% of your budget')).toHaveCSS('color', 'rgb(255, 156, 136)');
  await app.press('Where to get help with gambling');
  await expect(app.find('link', '0120-321-153')).toBeVisible();
});

test('bad input gets a message at its field, and the old value stays', async ({ app }) => {
  await app.open({ settings: { monthlyBudgetYen: 30_000 } });
  const stored = await app.storedValues();
  await app.press('Settings');
  for (const [rows, field, text, message] of [
    [[/^Monthly budget/], 'Monthly budget', '-1', 'Enter whole yen'],
    [[/^Stake presets/], 'Preset 2', '250', 'multiples of ¥100'],
    [[/^Sites/, /^TIPSTAR/], 'Rebate (0–20%)', '21', 'from 0 to 20%'],
    [[/^TIPSTAR/], 'Name', 'winticket', 'already a site'],
  ]) {
    for (const row of rows) await app.press(row);
    await app.field(field).fill(text);
    await app.press('Save');
    await expect(app.dialog.getByRole('alert')).toContainText(message);
    await app.press('Cancel');
  }
  expect(await app.storedValues()).toEqual(stored);
});

test('presets and sites reach the form, and a removed site stays on its tickets', async ({
  app,
}) => {
  await app.open({ tickets: [ticket({ siteId: '2', payoutYen: 0 })] });
  await app.settings('Stake presets');
  await app.field('Preset 6').fill('300');
  await app.press('Save');
  await app.press('Sites and rebates');
  await app.press('Add a site');
  await app.field('Name').fill('場外');
  await app.press('Save');
  await app.press(/^TIPSTAR/);
  await app.press('Remove this site');
  await app.back();
  await app.back();

  await app.press('Add');
  await app.press(/^Details/);
  await expect(app.find('radio', '300')).toBeVisible();
  await expect(app.find('radio', '場外')).toBeVisible();
  await expect(app.find('radio', 'TIPSTAR')).toHaveCount(0);
  await app.back();
  await app.tab('History');
  await app.press(/No combinations/);
  await expect(app.find('button', 'Details TIPSTAR')).toBeVisible();
});

test('the chosen language outlasts a reload', async ({ app, page }) => {
  await app.open();
  await app.press('Settings');
  await app.choose('日本語');
  await expect(app.find('heading', '設定')).toBeVisible();
  await page.reload();
  await app.shows({ '1月の収支': '¥0' });
});

for (const [timezoneId, offset] of [
  ['Asia/Tokyo', '+09:00'],
  ['America/Los_Angeles', '-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the month and the year turn at local midnight', async ({ app }) => {
      async function lose(stake) {
        await app.press('Add');
        await app.choose(stake);
        await app.press('Save as lost');
      }
      await app.open({ now: new Date(`2026-12-31T23:50:00${offset}`) });
      await lose('1,000');
      await app.shows({ 'December profit': '−¥1,000' });
      await app.leaveAndReturnAt(new Date(`2027-01-01T00:10:00${offset}`));
      await app.shows({ 'January profit': '¥0' });
      await lose('500');
      await app.tab('Calendar');
      await expect(app.find('radio', 'Fri, Jan 1 −¥500')).toBeChecked();
      await app.tab('Analysis');
      await expect(app.find('group', 'Venues in 2027')).toContainText('1 ticket*0.0%−¥500');
    });
  });
}

import { bet, finish, settle, ticket } from '@/domain/__tests__/bets';
import { expect, test } from './support/test';

const race = { venueId: '31', raceNo: 7 };

async function openEditor(app, betType) {
  await app.open();
  await app.press('Add');
  await app.choose(betType);
  await app.press('Add combinations');
}

async function saveAndOpenResult(app) {
  await app.press('Done');
  await app.press('Save');
  await app.press('Results');
}

test('acceptance 3: a trifecta box of four has 24 combinations and one hit', async ({ app }) => {
  await openEditor(app, 'Trifecta');
  await app.choose('Box');
  await app.keys('Bikes in the box', '1357');
  await expect(app.page.getByRole('status')).toHaveText('24 combos × ¥100¥2,400');
  await saveAndOpenResult(app);
  await app.finish('5-1-7');
  await expect(app.page.getByRole('textbox')).toHaveCount(1);
  await app.odds('5-1-7').fill('5360');
  await app.press('Confirm');
  await app.shows({ Stake: '¥2,400', Payout: '¥5,360' });

  await app.tab('History');
  await app.press(/Trifecta BOX/);
  await expect(app.find('group', 'Saved result')).toContainText(/Hit1 combo5-1-7.*Miss23 combos/);
});

test('acceptance 4: wide 2–4 hits on 4-6-2', async ({ app }) => {
  await openEditor(app, 'Wide');
  await app.keys('Pick 1', '2');
  await app.keys('Pick 2', '4');
  await saveAndOpenResult(app);
  await app.finish('4-6-2');
  await app.press('Confirm');
  await expect(app.text('This is required.')).toBeVisible();
  await app.odds('2-4').fill('310');
  await app.press('Confirm');
  await app.tab('History');
  await expect(app.find('button', /Wide.*\+¥210 Hit$/)).toBeVisible();
});

test('acceptance 5: bike 8 in a 7-bike race is an error that blocks saving', async ({ app }) => {
  const error = app.text('There is no bike 8 in a race of 7 bikes.');
  await openEditor(app, 'Exacta');
  await app.select('Field size', '7 bikes');
  await app.field('Type the picks').fill('1-8');
  await expect(error).toBeVisible();
  await app.press('Done');
  await app.select('Field size', '9 bikes');
  await app.press('Done');

  const stored = await app.storedValues();
  await app.press(/^Details/);
  await app.choose('7 bikes');
  await app.press('Save');
  await expect(error).toBeVisible();
  await expect(app.text('Please check: Combinations')).toBeVisible();
  expect(await app.storedValues()).toEqual(stored);
});

test('全 asks for the field size, and each line has its own stake', async ({ app }) => {
  await openEditor(app, 'Trifecta');
  await app.field('Type the picks').fill('12-123-全');
  await app.choose('7 bikes', app.dialog);
  await app.press('Add line');
  await app.field('Type the picks').fill('1=2-3');
  await app.toggle('Other');
  await app.field('Stake per combination').fill('300');
  await expect(app.page.getByRole('status')).toHaveText('22 combos¥2,600');
  await expect(app.find('group', 'Every combination')).toContainText('¥400 each');
});

test('the dead heat of 奈良 2023-02-02 8R settles every ticket on the race', async ({ app }) => {
  const air = bet('trifecta', '5-1-8@200', { ...race, isAir: true });
  await app.open({
    tickets: [bet('trifecta', '158BOX', race), air, bet('twoFrameQ', '1=4', race)],
  });
  await app.press('Results');
  await app.toggle('Dead heat');
  await app.finish('1-5');
  await app.choose('3rd');
  await app.finish('8');
  await expect(app.page.getByRole('textbox')).toHaveCount(3);
  await app.odds('1-5-8').fill('1910');
  await app.odds('5-1-8').fill('950');
  await app.odds('1-4').fill('220');
  await app.press('Confirm');
  await app.shows({ Stake: '¥700', Payout: '¥3,080' });
  await app.choose('Air');
  await app.shows({ Payout: '¥1,900' });
});

test('the scratch of 武雄 2025-03-30 2R pays 2,950', async ({ app }) => {
  await app.open({ tickets: [bet('trifecta', '1247BOX', { fieldSize: 7 })] });
  await app.press('Results');
  await app.finish('2-7-4');
  await app.toggle('Scratch');
  await app.keys('Scratched', '1');
  await expect(app.text('18 combos refunded: ¥1,800')).toBeVisible();
  await app.odds('2-7-4').fill('1150');
  await app.press('Confirm');
  await app.shows({ Payout: '¥2,950', 'January profit': '+¥550' });
});

test('too few finishers and a void race are refunded', async ({ app }) => {
  await app.open({
    tickets: [bet('trio', '1234BOX', race), bet('exacta', '1-2', { ...race, raceNo: 8 })],
  });
  await app.press('Results');
  await app.finish('1-2');
  await app.toggle('No other bike finished');
  await app.press('Confirm');
  await app.shows({ Payout: '¥400' });
  await app.press('Results');
  await app.toggle('Void race');
  await app.press('Confirm');
  await app.shows({ Payout: '¥500', 'Return rate': '100.0%' });
});

test('a frame bet asks for the field size before it is judged', async ({ app }) => {
  await app.open({ tickets: [bet('twoFrameExacta', '6-1', { fieldSize: null })] });
  await app.press('Results');
  await app.finish('7-1-3');
  await expect(app.text('Choose the field size')).toBeVisible();
  await app.choose('9 bikes');
  await expect(app.text('Miss')).toBeVisible();
  await app.choose('7 bikes');
  await expect(app.odds('6-1')).toBeVisible();
});

test('a ticket without combinations asks only how it ended', async ({ app }) => {
  await app.open({ tickets: [ticket()] });
  await app.press('Results');
  await app.choose('Paid out');
  await expect(app.find('group', 'Finishers')).toHaveCount(0);
  await app.field('Total payout').fill('1760');
  await app.press('Confirm');
  await app.shows({ 'January profit': '+¥760' });
});

test.describe('a ticket with a result', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ tickets: [settle(bet('exacta', '1-5', race), finish('5-1-7'))] });
    await app.tab('History');
    await app.press(/^Matsudo 7R/);
  });

  test('is judged again after an edit, and saved only with its payout', async ({ app }) => {
    const stored = await app.storedValues();
    await app.choose('Quinella');
    await app.toggle('Yesterday');
    await app.press('Save');
    await app.odds('1-5').fill('430');
    expect(await app.storedValues()).toEqual(stored);
    await app.press('Confirm');
    await expect(app.find('button', /Quinella.*\+¥330 Hit$/)).toBeVisible();
    await expect(app.find('heading', 'Thu, Jan 14 +¥330')).toBeVisible();
  });

  test('can have the result corrected', async ({ app }) => {
    await app.press('Fix result');
    await app.finish('5-1-1-5');
    await app.odds('1-5').fill('900');
    await app.press('Confirm');
    await app.shows({ Payout: '¥900' });
  });
});

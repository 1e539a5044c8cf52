import { SAMPLE_SITES, sampleTickets } from '@/dev/sample/tickets';
import { bet, finish, settle, ticket } from '@/domain/__tests__/bets';

const starting = (text) => new RegExp(`^${text.replace(/[()+.?]/g, '\\$&')}`);
const race = { venueId: '31', raceNo: 7, session: 'night', fieldSize: 7, grade: 'F1', meetDay: 2 };
const tonight = [bet('trifecta', '1357BOX', race), bet('exacta', '1-5@1000', race)];
const lastEntry = { venueId: '31', session: 'night', siteId: '1', betType: 'trifecta' };
const longNames = { venueId: '73', raceNo: 12, session: 'midnight', siteId: '1' };

export const LEDGERS = {
  empty: { stored: {} },
  full: {
    tickets: [
      ...sampleTickets({ count: 2200, perDay: 3, lastDay: '2027-01-14' }).slice(0, -3),
      ...tonight,
    ],
    sites: SAMPLE_SITES,
    settings: { monthlyBudgetYen: 58_000, lastEntry },
  },
  extreme: {
    tickets: [
      ...tonight,
      settle(
        bet('twoFrameQ', '123456=123456@5000000', longNames),
        finish('9-8-7', { pays: 19_990 }),
      ),
      ticket({
        ...longNames,
        date: '2027-01-14',
        stakeYen: 100_000_000,
        payoutYen: 0,
        memo: '長'.repeat(500),
      }),
      bet('trifecta', '123456789-123456789-123456789@190000', { ...longNames, raceNo: 11 }),
    ],
    sites: [{ ...SAMPLE_SITES[0], name: 'W'.repeat(40) }],
    settings: {
      monthlyBudgetYen: 100_000_000,
      presets: [100, 100_000_000],
      lastEntry: { ...lastEntry, venueId: '73' },
    },
  },
};

async function recording(app, look, isEmpty) {
  const { t } = app;
  await look('home');
  await app.press(t('home.add'));
  await look('quick-add');
  await app.press(starting(t('dimension.venue')));
  await look('venue-picker');
  await app.press(t('common.close'));
  await app.press(starting(t('field.date')));
  await look('date-picker');
  await app.press(t('common.close'));
  await app.press(t('common.save'));
  await look('quick-add-refused');
  await app.press(t('form.addLines'));
  await app.field(t('editor.notation')).fill('1-234-23457');
  await app.select(t('dimension.fieldSize'), t('unit.fieldSize', { n: isEmpty ? 9 : 7 }));
  await look('formation');
  await app.press(t('editor.addLine'));
  await app.choose(t('editor.mode.box'));
  await app.keys(t('editor.boxBikes'), '1357');
  await look('box');
  await app.press(t('editor.done'));
  await app.press(starting(t('form.details')));
  await app.field(t('field.memo')).scrollIntoViewIfNeeded();
  await look('details');
  await app.press(t('common.save'));
  await app.press(t('home.results'));
  await look('result-blank');
  await app.finish('5-1-7');
  await app.odds('5-1-7').fill('5360');
  await look('result');
  await app.toggle(t('result.deadHeat'));
  await app.toggle(t('result.scratch'));
  await look('result-unusual');
  await app.back();
  await look('leaving');
}

async function reviewing(app, look, isEmpty) {
  const { t } = app;
  await app.tab(t('tab.history'));
  await look('history');
  await app.press(starting(t('common.period')));
  await look('period-picker');
  await app.press(t('common.close'));
  if (!isEmpty) {
    await app.page
      .getByRole('button')
      .filter({ has: app.page.getByRole('img'), hasNotText: app.words.outcome.pending })
      .first()
      .click();
    await look('edit');
    await app.text(t('result.verdicts')).evaluate((heading) => heading.scrollIntoView());
    await look('edit-verdicts');
    await app.back();
  }
  await app.tab(t('tab.calendar'));
  await look('calendar');
  await app.tab(t('tab.analysis'));
  for (const page of ['overview', 'venues', 'betTypes', 'conditions']) {
    await app.tab(t(`analysis.page.${page}`));
    await look(`analysis-${page}`);
  }
}

async function paidReports(app, look) {
  const { t } = app;
  await app.dev('entitlement', 'trial');
  await app.tab(t('tab.analysis'));
  for (const page of ['rebates', 'matrix', 'habits', 'conditions']) {
    await app.tab(t(`analysis.page.${page}`));
    if (page === 'matrix') await app.select(t('analysis.secondCondition'), t('dimension.venue'));
    await look(`paid-${page}`);
  }
  await app.press(/^400m/);
  await look('tickets-of-row');
}

async function importing(app, look) {
  const { t } = app;
  await app.dev('reader', 'fixed rows');
  await app.dev('photos', 'denied');
  await app.press(t('home.import'));
  await look('import');
  await app.press(t('import.choose'));
  await look('import-denied', t('import.deniedTitle'));
  await app.dev('photos', 'sample screenshot');
  await app.press(t('import.choose'));
  await look('import-review', t('import.reviewHint'));
  await app.text(t('import.doubt', { field: t('field.raceNo') })).click();
  await look('import-row');
}

async function settings(app, look) {
  const { t } = app;
  await app.press(t('settings.title'));
  await look('settings');
  for (const row of ['budget', 'presets']) {
    await app.press(starting(t(`settings.${row}`)));
    await look(row);
    await app.press(t('common.cancel'));
  }
  for (const screen of ['sites', 'plan', 'help']) {
    await app.press(starting(t(`${screen}.title`)));
    await look(screen);
    if (screen === 'sites') {
      await app.press(/^W/);
      await look('site');
      await app.press(t('common.cancel'));
    }
    await app.back();
  }
  await app.press(t('backup.title'));
  await look('backup');
  await app.press(starting(t('restore.title')));
  await look('restore');
  await app.uploadCsv('日付,競輪場,購入,払戻\n01/05/26,松戸,1000,0\n2026/1/6,住之江,150,0\n');
  await look('restore-refused', t('restore.refused'));
  await app.uploadCsv('日付,買い目,購入,払戻\n2026/1/5,1月2日,1000,\n2026/3/6,,500,1760\n');
  await look('restore-preview', t('restore.answerFirst'));
  await app.page.evaluate(() => localStorage.setItem('rincho:root', '{'));
  await app.page.reload();
  await look('recovery', t('recovery.title'));
}

/** Between them, these visit every screen and dialog. Each calls `look` with the screen's name. */
export const TOURS = { recording, reviewing, paidReports, importing, settings };

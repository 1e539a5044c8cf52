import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { createTabTicketReader } from '@/scripts/reader/tabTicketReader';

test.use({ deviceScaleFactor: 2 });

// The app's own font, so that the machine needs no Japanese one.
const FONT = require.resolve('@expo-google-fonts/m-plus-1p/400Regular/MPLUS1p_400Regular.ttf');

const card = (raceNo: number) => `
  <div style="margin: 70px 12px; padding: 12px; border-radius: 10px; background: #23262d">
    <b>2026/12/05 松戸 ${raceNo}R</b><br>3連単 5-1-7<br>購入 ${raceNo}00円 払戻 0円
  </div>`;

test('a long scrolling screenshot gives each ticket once', async ({ page, context }, info) => {
  const races = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  const path = info.outputPath('long.jpg');
  await page.setContent(`
    <style>@font-face { font-family: site; src: url(data:;base64,${readFileSync(FONT, 'base64')}) }</style>
    <body lang="ja" style="background: #000; color: #eee; font: 15px/1.7 site">
      ${races.map(card).join('')}
    </body>`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path, fullPage: true });

  const { rows } = await createTabTicketReader(context).read(path);
  expect(rows).toMatchObject(
    races.map((raceNo) => ({ raceNo, lines: [{ picks: '5-1-7' }], stakeYen: raceNo * 100 })),
  );
});

test('an image past 40 megapixels is refused', async ({ page, context }, info) => {
  const path = info.outputPath('huge.png');
  await page.setViewportSize({ width: 3200, height: 3200 });
  await page.screenshot({ path });
  expect(await createTabTicketReader(context).read(path)).toEqual({
    rows: [],
    failure: 'tooLarge',
  });
});

test("the reader's page cannot reach even the app's own server", async ({ context, baseURL }) => {
  const opened = context.waitForEvent('page');
  await createTabTicketReader(context).read('package.json');
  const barredBy = (await opened).evaluate(
    (url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url!, { mode: 'no-cors' }).then(() => resolve('nothing'));
      }),
    baseURL,
  );
  expect(await barredBy).toBe('connect-src');
});

import { flawedTexts, seriousFindings, strayTexts } from './support/inspection';
import { expect, test } from './support/test';
import { LEDGERS, TOURS } from './support/tours';

// With SCREENSHOTS set to a folder, every screen is also saved there, at SCREEN_WIDTH if given.
const SCREENSHOTS = process.env.SCREENSHOTS;
const SCREEN_WIDTH = Number(process.env.SCREEN_WIDTH ?? 320);
const DEV_STRIP_HEIGHT = 24;
const size = { width: SCREEN_WIDTH, height: Math.round(SCREEN_WIDTH * 2.05) };

for (const locale of ['ja-JP', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { ...size, height: size.height + DEV_STRIP_HEIGHT } });

    for (const [ledgerName, ledger] of Object.entries(LEDGERS)) {
      for (const [tourName, tour] of Object.entries(TOURS)) {
        test(`${tourName} fits and is accessible with the ${ledgerName} ledger`, async ({
          app,
          page,
        }) => {
          async function look(screen, awaitedText) {
            if (awaitedText) await app.text(awaitedText).waitFor();
            expect.soft(await page.evaluate(strayTexts), screen).toEqual([]);
            expect.soft(await seriousFindings(page), screen).toEqual([]);
            await expect
              .configure({ soft: true, timeout: 2000 })
              .poll(() => page.evaluate(flawedTexts), screen)
              .toEqual([]);
            if (!SCREENSHOTS) return;
            await page.clock.fastForward(3000);
            await page.screenshot({
              path: `${SCREENSHOTS}/${app.language}-${ledgerName}-${screen}.png`,
              clip: { x: 0, y: DEV_STRIP_HEIGHT, ...size },
            });
          }

          const isEmpty = ledgerName === 'empty';
          await app.open(ledger);
          if (isEmpty) {
            await look('welcome');
            await app.press(app.t('welcome.confirmAge'));
          }
          await tour(app, look, isEmpty);
        });
      }
    }
  });
}

import axe from 'axe-core';
import { expect, test } from './support/test';
import { LEDGERS, TOURS } from './support/tours';

// With SCREENSHOTS set to a folder, every screen is also saved there, at SCREEN_WIDTH if given.
const { SCREENSHOTS, SCREEN_WIDTH = 320 } = process.env;
const DEV_STRIP_HEIGHT = 24;
const size = { width: Number(SCREEN_WIDTH), height: Math.round(SCREEN_WIDTH * 2.05) };

/** Runs in the page. Gives the texts that leave their box or the window, or that are raw. */
function flawedTexts() {
  const RAW = /\{\{|undefined|NaN|\bnull\b|^[a-z]+(\.[a-zA-Z]+)+$/;
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (text) =>
        text.checkVisibility({ visibilityProperty: true }) && !text.closest('[aria-hidden=true]'),
    )
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const parent = text.parentElement.getBoundingClientRect();
      const isCut =
        text.scrollWidth > text.clientWidth + 1 &&
        getComputedStyle(text).textOverflow !== 'ellipsis';
      const spills = box.left < parent.left - 1 || box.right > parent.right + 1;
      const leavesWindow = (box.left < 0 || box.right > innerWidth) && !scrollsSideways(text);
      return (
        isCut ||
        spills ||
        leavesWindow ||
        (RAW.test(text.textContent) && !text.closest('[role=link]'))
      );
    })
    .map((text) => text.value || text.textContent || text.ariaLabel);
}

async function seriousFindings(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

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

import axe from 'axe-core';

/** Runs in the page. Gives the texts that leave their box or the window, or that are raw. */
export function flawedTexts() {
  const RAW = /\{\{|undefined|NaN|\bnull\b|^[a-z]+(\.[a-zA-Z]+)+$/;
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [
    ...document.querySelectorAll('div[dir=auto], [role=heading][dir], input[inputmode=numeric]'),
  ]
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

/** Runs in the page. A browser draws text outside a `Text`, and a phone does not. */
export const strayTexts = () =>
  [...document.querySelectorAll('div:not([dir]), button')]
    .filter((view) => [...view.childNodes].some((child) => child instanceof Text))
    .map((view) => view.textContent);

export async function seriousFindings(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

import { expect, test as base } from '@playwright/test';
import { Rincho } from './Rincho';

export { expect };

/** Every test gets the app's driver, and fails if the browser's console shows an error. */
export const test = base.extend({
  app: async ({ page, locale }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(new Rincho(page, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});

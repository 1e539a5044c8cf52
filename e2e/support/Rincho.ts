import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { memoryStorage } from '@/dev/standIns/memoryStorage';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { WORDINGS } from '@/locales/wording';
import { createLedgerStore } from '@/store/ledgerStore';

const NOW = new Date('2027-01-15T20:00:00+09:00');

/** The keys and values of a ledger that is past its first launch. */
export async function storedLedger({ tickets = [], settings = {}, ...profile }) {
  const values = new Map();
  const { open, commit } = createLedgerStore(memoryStorage(values), randomUUID).getState();
  await open();
  await commit(() => ({
    add: tickets,
    settings: { ...DEFAULT_SETTINGS, ageConfirmed: true, ...settings },
    ...profile,
  }));
  return Object.fromEntries(values);
}

/** Uses the app as a bettor does: by the roles and names of what is on the screen. */
export class Rincho {
  taps = 0;

  constructor(page, language) {
    this.page = page;
    Object.assign(this, WORDINGS[language]);
  }

  async open({ now = NOW, stored = undefined, ...ledger } = {}) {
    if (now) await this.page.clock.install({ time: now });
    await this.page.addInitScript(
      (values) => {
        if (window !== window.top || sessionStorage.seeded) return;
        sessionStorage.seeded = true;
        Object.assign(localStorage, values);
      },
      stored ?? (await storedLedger(ledger)),
    );
    await this.page.goto('/');
    await this.text('RINCHO 輪帳').waitFor();
  }

  async install() {
    await this.open({ stored: {} });
    await this.press(this.t('welcome.confirmAge'));
  }

  find(role, name, within = this.page) {
    return within.getByRole(role, { name, exact: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  field(name) {
    return this.find('textbox', name);
  }

  async tap(target) {
    this.taps++;
    await target.click();
  }

  press(name, within) {
    return this.tap(this.find('button', name, within));
  }

  choose(name, within) {
    return this.tap(this.find('radio', name, within));
  }

  toggle(name, within) {
    return this.tap(this.find('checkbox', name, within));
  }

  tab(name) {
    return this.tap(this.find('tab', name));
  }

  back() {
    return this.press(this.t('common.back'));
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** Opens a picker by its label, whatever it shows now, and chooses from it. */
  async select(label, option) {
    await this.press(new RegExp(`^${label}(:|$)`));
    await this.choose(option, this.dialog);
  }

  async keys(keypad, numbers) {
    for (const number of numbers) await this.toggle(number, this.find('group', keypad));
  }

  finish(order) {
    return this.keys(this.t('result.finishers'), order.split('-'));
  }

  odds(combination) {
    return this.field(this.t('result.odds', { combination }));
  }

  async settings(row) {
    await this.press(this.t('settings.title'));
    await this.press(new RegExp(`^${row}`));
  }

  /** Checks figures by their labels, such as `{ Stake: '¥1,000' }`. */
  async shows(figures) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.find('group', `${label} ${value}`)).toBeVisible();
    }
  }

  async upload(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(button);
    await (await chooser).setFiles(files);
  }

  uploadCsv(content) {
    return this.upload(this.t('restore.choose'), {
      name: 'My bets.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
  }

  /** Gives the path of the downloaded file. */
  async exportCsv() {
    const download = this.page.waitForEvent('download');
    await this.press(this.t('backup.export'));
    return (await download).path();
  }

  async dev(row, button) {
    await this.find('button', 'Dev panel').click();
    await this.find('button', button, this.find('group', row)).click();
    await this.text('Working…').waitFor({ state: 'hidden', timeout: 120_000 });
    await this.find('button', 'Dev panel').click();
  }

  async leaveAndReturnAt(time) {
    const become = (state) =>
      this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    await become('hidden');
    await this.page.clock.setSystemTime(time);
    await become('visible');
  }

  async swipeLeft(row) {
    await row.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 200, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  storedValues() {
    return this.page.evaluate(() =>
      Object.fromEntries(
        Object.entries(localStorage).filter(([key]) => /^rincho:(root|page)/.test(key)),
      ),
    );
  }
}

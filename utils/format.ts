import type { Permille, Yen } from '@/domain/money';
import type { Language } from '@/domain/vocabulary';

export const NO_FIGURE = '—';

export const grouped = (amount: number): string => String(amount).replace(/\B(?=(\d{3})+$)/g, ',');

const signOf = (amount: number): string => (amount > 0 ? '+' : amount < 0 ? '−' : '');

export const yen = (amount: Yen | null): string =>
  amount === null ? NO_FIGURE : `¥${grouped(amount)}`;

export const signedYen = (amount: Yen): string => signOf(amount) + yen(Math.abs(amount));

export const percent = (rate: Permille | null): string =>
  rate === null ? NO_FIGURE : `${grouped(Math.floor(rate / 10))}.${rate % 10}%`;

const UNITS: Record<Language, [size: number, name: string][]> = {
  ja: [
    [1e8, '億'],
    [1e4, '万'],
  ],
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
};

/** A signed amount short enough for a calendar day or an axis: +1.2万, −12k. */
export function shortAmount(amount: Yen, language: Language): string {
  const size = Math.abs(amount);
  const unit = UNITS[language].find(([unitSize]) => Number(size.toPrecision(3)) >= unitSize);
  if (!unit || size < 10_000) return signOf(amount) + grouped(size);
  const units = size / unit[0];
  return signOf(amount) + (units < 10 ? Math.round(units * 10) / 10 : Math.round(units)) + unit[1];
}

import { enUS } from 'date-fns/locale/en-US';
import { ja as jaDates } from 'date-fns/locale/ja';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createInstance, type TFunction } from 'i18next';
import { ALL_TIME, yearOf, type Period, type Timestamp } from '@/domain/dates';
import { remembering } from '@/domain/remembering';
import { VOCABULARY, type Language } from '@/domain/vocabulary';
import { grouped } from '@/utils/format';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export type DateStyle = keyof typeof ja.datePattern;

/** Everything that depends on the language. */
export interface Wording {
  language: Language;
  t: TFunction;
  words: (typeof VOCABULARY)[Language];
  date(when: Period | Timestamp, style: DateStyle): string;
  period(period: Period): string;
  /** Puts a rule's complaint into words, given its code alone or with its figures. */
  problem(problem: string | { code: string }): string;
}

const i18n = createInstance();
i18n.init({
  resources: { ja: { translation: ja }, en: { translation: en } },
  lng: 'ja',
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('grouped', grouped);
// Hermes has no Intl.PluralRules, and English needs no more than this.
i18n.services.formatter?.add('s', (n: number) => (n === 1 ? '' : 's'));

const DATE_LOCALES = { ja: jaDates, en: enUS };

function createWording(language: Language): Wording {
  const t = i18n.getFixedT(language);
  const formatterOf = remembering((style: DateStyle) => {
    const pattern = t(`datePattern.${style}`);
    const options = { locale: DATE_LOCALES[language] };
    return remembering((when: Period | Timestamp) =>
      format(typeof when === 'string' ? parseISO(when) : when, pattern, options),
    );
  });
  const date: Wording['date'] = (when, style) => formatterOf(style)(when);
  return {
    language,
    t,
    words: VOCABULARY[language],
    date,
    period: (period) =>
      period === ALL_TIME
        ? t('common.allTime')
        : date(period, period === yearOf(period) ? 'year' : 'month'),
    problem(problem) {
      const { code, ...figures } = typeof problem === 'string' ? { code: problem } : problem;
      return t(`problem.${code as keyof typeof ja.problem}`, figures);
    },
  };
}

export const WORDINGS: Record<Language, Wording> = {
  ja: createWording('ja'),
  en: createWording('en'),
};

/** The first of the device's languages that the app speaks. */
export const preferredLanguage = (codes: readonly (string | null)[]): Language =>
  codes.find((code): code is Language => code !== null && code in WORDINGS) ?? 'en';

import type { BetType } from './betTypes';
import type { AnchorPosition, RaceClass, Session } from './race';
import type { Outcome } from './ticket';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

interface Vocabulary {
  betType: Record<BetType, string>;
  session: Record<Session, string>;
  raceClass: Record<RaceClass, string>;
  anchorPosition: Record<AnchorPosition, string>;
  outcome: Record<Outcome, string>;
  atTheTrack: string;
}

/** Keirin's own words, which screens show and files hold. */
export const VOCABULARY: Record<Language, Vocabulary> = {
  ja: {
    betType: {
      trifecta: '3連単',
      trio: '3連複',
      exacta: '2車単',
      quinella: '2車複',
      wide: 'ワイド',
      twoFrameExacta: '2枠単',
      twoFrameQ: '2枠複',
    },
    session: { morning: 'モーニング', day: 'デイ', night: 'ナイター', midnight: 'ミッドナイト' },
    raceClass: { S: 'S級', A: 'A級', Achallenge: 'チャレンジ', Girls: 'ガールズ', other: 'その他' },
    anchorPosition: { leader: '先頭', second: '番手', third: '3番手', solo: '単騎' },
    outcome: {
      pending: '結果待ち',
      refunded: '返還',
      hit: '的中',
      hitAtLoss: 'ガミ',
      miss: 'ハズレ',
    },
    atTheTrack: '現地',
  },
  en: {
    betType: {
      trifecta: 'Trifecta',
      trio: 'Trio',
      exacta: 'Exacta',
      quinella: 'Quinella',
      wide: 'Wide',
      twoFrameExacta: 'Frame exacta',
      twoFrameQ: 'Frame quinella',
    },
    session: { morning: 'Morning', day: 'Day', night: 'Night', midnight: 'Midnight' },
    raceClass: {
      S: 'S class',
      A: 'A class',
      Achallenge: 'Challenge',
      Girls: 'Girls',
      other: 'Other',
    },
    anchorPosition: { leader: 'Leader', second: 'Second', third: 'Third', solo: 'Solo' },
    outcome: {
      pending: 'Pending',
      refunded: 'Refunded',
      hit: 'Hit',
      hitAtLoss: 'Hit at a loss',
      miss: 'Miss',
    },
    atTheTrack: 'At the track',
  },
};

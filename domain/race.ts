import { oneTo } from './lists';

export const SESSIONS = ['morning', 'day', 'night', 'midnight'] as const;
export type Session = (typeof SESSIONS)[number];

export const GRADES = ['GP', 'G1', 'G2', 'G3', 'F1', 'F2'] as const;
export type Grade = (typeof GRADES)[number];

export const RACE_CLASSES = ['S', 'A', 'Achallenge', 'Girls', 'other'] as const;
export type RaceClass = (typeof RACE_CLASSES)[number];

export const ANCHOR_POSITIONS = ['leader', 'second', 'third', 'solo'] as const;
export type AnchorPosition = (typeof ANCHOR_POSITIONS)[number];

/** The usual sizes come first. */
export const FIELD_SIZES = [7, 9, 5, 6, 8] as const;
export type FieldSize = (typeof FIELD_SIZES)[number];
export const LARGEST_FIELD: FieldSize = 9;

export const RACE_NUMBERS = oneTo(12);
export const MEET_DAYS = oneTo(6);

/** How many finishers decide every bet. */
export const PODIUM = 3;

export interface Finish {
  /** Groups in finishing order: `[[1, 5], [8]]` is a dead heat for first. */
  places: readonly (readonly number[])[];
  scratched: readonly number[];
}

/** Whether the field has every bike that the finish names. An unknown field may be the largest. */
export const fitsField = ({ places, scratched }: Finish, fieldSize: FieldSize | null): boolean =>
  [...places.flat(), ...scratched].every((bike) => bike <= (fieldSize ?? LARGEST_FIELD));

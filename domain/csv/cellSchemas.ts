import { z } from 'zod';
import type { IsoDate, Timestamp } from '../dates';
import { memoField, payoutField, rebateField, siteNameField, stakeField } from '../fields';
import { parseBetType } from '../parse/betType';
import { parseDateInOrder, type DateOrder } from '../parse/date';
import {
  parseAnchorPosition,
  parseFieldSize,
  parseGrade,
  parseMeetDay,
  parseOutcome,
  parseRaceClass,
  parseSession,
} from '../parse/details';
import { parseRaceNo } from '../parse/raceNo';
import { parseVenueId } from '../parse/venue';
import type { Field } from './columns';
import type { CsvProblem } from './errors';
import { parseDividends, parsePlaces, parseScratched } from './resultCells';
import { parseIsAir, parseSource } from './words';

const MAX_ID_LENGTH = 64;
const TIME_WITH_ZONE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;

function parsedBy<T>(parse: (text: string) => T | null, problem: CsvProblem): z.ZodType<T, string> {
  return z.transform((text: string, context) => parse(text) ?? fail(context, problem));
}

function fail(context: z.core.ParsePayload, problem: CsvProblem): never {
  context.issues.push({ code: 'custom', message: problem, input: context.value });
  return z.NEVER;
}

const dateCell = (order: DateOrder | null): z.ZodType<IsoDate, string> =>
  z.transform((text: string, context) => {
    const parsed = parseDateInOrder(text, order);
    return 'date' in parsed ? parsed.date : fail(context, parsed.problem);
  });

function parseTime(text: string): Timestamp | null {
  const time = TIME_WITH_ZONE.test(text) ? Date.parse(text.replace(' ', 'T')) : NaN;
  return Number.isNaN(time) ? null : time;
}

const timeCell = parsedBy(parseTime, 'notATime');

const SCHEMAS = {
  venueId: parsedBy(parseVenueId, 'unknownVenue'),
  raceNo: parsedBy(parseRaceNo, 'notARaceNo'),
  betType: parsedBy(parseBetType, 'unknownBetType'),
  picks: z.string(),
  stakeYen: stakeField,
  payoutYen: payoutField,
  outcome: parsedBy(parseOutcome, 'unknownOutcome'),
  places: parsedBy(parsePlaces, 'notAFinish'),
  scratched: parsedBy(parseScratched, 'notScratchedBikes'),
  odds: parsedBy(parseDividends, 'notOdds'),
  session: parsedBy(parseSession, 'unknownSession'),
  grade: parsedBy(parseGrade, 'unknownGrade'),
  raceClass: parsedBy(parseRaceClass, 'unknownRaceClass'),
  fieldSize: parsedBy(parseFieldSize, 'notAFieldSize'),
  meetDay: parsedBy(parseMeetDay, 'notAMeetDay'),
  anchorPosition: parsedBy(parseAnchorPosition, 'unknownAnchorPosition'),
  site: siteNameField,
  rebatePct: rebateField,
  isAir: parsedBy(parseIsAir, 'notAirOrReal'),
  memo: memoField,
  source: parsedBy(parseSource, 'unknownSource'),
  id: parsedBy((id) => (id !== '' && id.length <= MAX_ID_LENGTH ? id : null), 'notAnId'),
  createdAt: timeCell,
  updatedAt: timeCell,
  enteredAt: timeCell,
};

type Schemas = typeof SCHEMAS;

/** A row's cells, each sound by itself. An empty or absent one is null. */
export type Cells = { [F in keyof Schemas]: z.output<Schemas[F]> | null } & {
  date: IsoDate;
  stakeYen: z.output<Schemas['stakeYen']>;
};

/** The count and the month have none: they follow from other cells. */
export const cellSchemas = (order: DateOrder | null): Partial<Record<Field, z.ZodType>> => ({
  date: dateCell(order),
  ...SCHEMAS,
});

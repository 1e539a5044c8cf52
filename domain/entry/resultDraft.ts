import { ticketsOfRace, type Tickets } from '../ledger';
import type { FieldSize, Finish } from '../race';
import { settleByTotal } from '../settle';
import { knownFieldSize, type Ticket, type Wager } from '../ticket';
import { EMPTY_PODIUM, mayEndShort, placesOf, podiumOf, type Podium } from './podium';

export const SHORTCUTS = ['lost', 'refunded', 'total'] as const;

/** How one ticket is settled: by the finishing order, or by a shortcut around it. */
export interface Method {
  kind: 'judged' | (typeof SHORTCUTS)[number];
  /** The total payout as typed. */
  total: string;
}

/** A race's result as Result Entry holds it. */
export interface ResultDraft {
  podium: Podium;
  endsShort: boolean;
  scratched: readonly number[];
  isVoid: boolean;
  fieldSize: FieldSize | null;
  /** As typed, by `oddsKey`, so that tickets with the same hit share one answer. */
  odds: Readonly<Record<string, string>>;
  /** By ticket id, where the bettor chose one. */
  methods: Readonly<Record<string, Method>>;
}

export const oddsKey = ({ betType }: Wager, combinationId: string): string =>
  `${betType}:${combinationId}`;

const finishKey = ({ places, scratched }: Finish): string => JSON.stringify([places, scratched]);

const knownResult = (tickets: Tickets): Ticket['result'] =>
  tickets.find(({ result }) => result)?.result ?? null;

const wasVoided = ({ status, result }: Ticket): boolean => status === 'refunded' && !result;

/** The ticket, then the others that its result settles or, when it is corrected, judges again. */
export function ticketsSettledWith(edited: Ticket, ledger: Tickets): Ticket[] {
  const ofRace = ticketsOfRace(ledger, edited);
  const others = ofRace.filter(({ id }) => id !== edited.id);
  // A ticket that is being moved here gives up its old finish for the one that this race has.
  const joinsResult = others.length === ofRace.length && knownResult(others) !== null;
  const ticket = joinsResult && edited.result ? { ...edited, ...settleByTotal(null) } : edited;
  const known = knownResult([ticket, ...others]);
  const sharesFate = (other: Ticket): boolean =>
    known && other.result
      ? finishKey(other.result) === finishKey(known)
      : wasVoided(ticket) && wasVoided(other);
  return [ticket, ...others.filter((other) => other.status === 'pending' || sharesFate(other))];
}

export function withFieldSize(draft: ResultDraft, fieldSize: FieldSize | null): ResultDraft {
  const inField = (bikes: readonly number[]): number[] =>
    bikes.filter((bike) => !fieldSize || bike <= fieldSize);
  return {
    ...draft,
    fieldSize,
    podium: draft.podium.map(inField),
    scratched: inField(draft.scratched),
  };
}

/** Starts from whatever the race's tickets already know. */
export function startResultDraft(tickets: Tickets): ResultDraft {
  const known = knownResult(tickets);
  const fieldSize = knownFieldSize(tickets);
  const podium = known ? podiumOf(known.places) : EMPTY_PODIUM;
  const odds = tickets.flatMap((ticket) =>
    Object.entries(ticket.result?.odds ?? {}).map(
      ([id, yen]) => [oddsKey(ticket, id), String(yen)] as const,
    ),
  );
  const scratched = known?.scratched ?? [];
  const draft = { podium, endsShort: mayEndShort(podium), scratched, isVoid: false, fieldSize };
  return withFieldSize({ ...draft, odds: Object.fromEntries(odds), methods: {} }, fieldSize);
}

export function finishOf({ podium, endsShort, scratched }: ResultDraft): Finish | null {
  const places = placesOf(podium, endsShort);
  return places && { places, scratched };
}

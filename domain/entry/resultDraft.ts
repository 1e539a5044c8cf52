import { ticketsIn, type Tickets } from '../ledger';
import type { FieldSize, Finish } from '../race';
import { isSameRace, type Ticket, type Wager } from '../ticket';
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

/** The ticket, then the others that its result settles or, when it is corrected, judges again. */
export function ticketsSettledWith(ticket: Ticket, ledger: Tickets): Ticket[] {
  const others = ticketsIn(ledger, ticket.date).filter(
    (other) => other.id !== ticket.id && isSameRace(ticket, other),
  );
  const known = knownResult([ticket, ...others]);
  const sharesResult = ({ result }: Ticket): boolean =>
    !!known && !!result && finishKey(result) === finishKey(known);
  return [ticket, ...others.filter((other) => other.status === 'pending' || sharesResult(other))];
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
  const fieldSize = tickets.find((ticket) => ticket.fieldSize)?.fieldSize ?? null;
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

import type { Timestamp } from '../dates';
import { oddsField, payoutField } from '../fields';
import { isProblem } from '../lines';
import { fitsField, type Finish } from '../race';
import {
  judgeTicket,
  needsFieldSizeToJudge,
  returnsKey,
  settleAsRefund,
  settleByResult,
  settleByTotal,
  withVerdict,
  type JudgedCombination,
} from '../settle';
import type { Odds, Settlement, Ticket } from '../ticket';
import { finishOf, oddsKey, type Method, type ResultDraft } from './resultDraft';
import { totalWager } from './ticketDraft';

/** What a result, as far as it has been entered, makes of one ticket. */
export interface Ruling {
  ticket: Ticket;
  method: Method;
  judged: readonly JudgedCombination[];
  /** The hits whose odds are asked for here. Each is asked for once in a race. */
  asks: readonly string[];
  /** Null while the ticket is undecided, or something below stands in the way. */
  settled: Ticket | null;
  /** By `oddsKey` for the odds of a hit, and under `total` or `fieldSize` otherwise. */
  problems: Readonly<Record<string, string>>;
}

/** A total that the bettor once overwrote stands for as long as the result pays the same. */
function standingMethod(ticket: Ticket, finish: Finish | null): Method {
  const { status, result, payoutYen } = ticket;
  const asTotal: Method = { kind: 'total', total: String(payoutYen) };
  const as = (kind: Method['kind']): Method => ({ kind, total: '' });
  if (status === 'pending') return as('judged');
  if (result) {
    const wasOverwritten = settleByResult(ticket, result)?.payoutYen !== payoutYen;
    return wasOverwritten && finish && returnsKey(ticket, finish) === returnsKey(ticket, result)
      ? asTotal
      : as('judged');
  }
  if (finish && ticket.lines.length > 0) return as('judged');
  if (status === 'refunded') return as('refunded');
  return payoutYen === 0 ? as('lost') : asTotal;
}

function fieldSizeProblem(sized: Ticket, finish: Finish): string | null {
  if (needsFieldSizeToJudge(sized)) return 'frameNeedsFieldSize';
  const totals = totalWager(sized);
  const fits =
    totals &&
    !isProblem(totals) &&
    totals.stakeYen === sized.stakeYen &&
    fitsField(finish, sized.fieldSize);
  return fits ? null : 'doesNotFitField';
}

function readOdds(
  ticket: Ticket,
  judged: readonly JudgedCombination[],
  draft: ResultDraft,
  required: boolean,
): { odds: Odds; problems: Ruling['problems'] } {
  const odds: Record<string, number> = {};
  const problems: Record<string, string> = {};
  for (const { id } of withVerdict(judged, 'hit')) {
    const key = oddsKey(ticket, id);
    const text = draft.odds[key] ?? '';
    const read = oddsField.safeParse(text);
    if (read.success) odds[id] = read.data;
    else if (required || text !== '') problems[key] = read.error.issues[0].message;
  }
  return { odds, problems };
}

function ruleOn(ticket: Ticket, draft: ResultDraft, now: Timestamp): Ruling {
  const finish = finishOf(draft);
  const method = draft.methods[ticket.id] ?? standingMethod(ticket, finish);
  const undecided: Ruling = { ticket, method, judged: [], asks: [], settled: null, problems: {} };
  const decided = (settlement: Settlement): Ruling => ({
    ...undecided,
    settled: { ...ticket, ...settlement },
  });

  if (draft.isVoid || method.kind === 'refunded') return decided(settleAsRefund(ticket.stakeYen));
  if (method.kind === 'lost') return decided(settleByTotal(0));

  const total = method.kind === 'total' ? payoutField.safeParse(method.total) : null;
  const totalYen = total?.data ?? null;
  const totalProblems: Ruling['problems'] =
    total && totalYen === null ? { total: total.error?.issues[0].message ?? 'required' } : {};
  if (!finish || ticket.lines.length === 0) {
    return totalYen === null
      ? { ...undecided, problems: totalProblems }
      : decided(settleByTotal(totalYen));
  }

  const sized = needsFieldSizeToJudge(ticket) ? { ...ticket, fieldSize: draft.fieldSize } : ticket;
  const fieldSize = fieldSizeProblem(sized, finish);
  if (fieldSize) return { ...undecided, problems: { fieldSize } };

  const judged = judgeTicket(sized, finish);
  const { odds, problems: oddsProblems } = readOdds(sized, judged, draft, total === null);
  const problems = { ...oddsProblems, ...totalProblems };
  const settlement = hasProblems({ problems })
    ? null
    : settleByResult(sized, { ...finish, odds, enteredAt: now }, totalYen);
  return { ...undecided, judged, problems, settled: settlement && { ...sized, ...settlement } };
}

export const hasProblems = ({ problems }: Pick<Ruling, 'problems'>): boolean =>
  Object.keys(problems).length > 0;

export function ruleOnRace(
  tickets: readonly Ticket[],
  draft: ResultDraft,
  now: Timestamp,
): Ruling[] {
  const rulings = tickets.map((ticket) => ruleOn(ticket, draft, now));
  const hitsOf = ({ judged }: Ruling): string[] => withVerdict(judged, 'hit').map(({ id }) => id);
  // A ticket with a total can do without its odds, so one that needs them does the asking.
  const askers = [...rulings].sort(
    (a, b) => Number(a.method.kind === 'total') - Number(b.method.kind === 'total'),
  );
  const askerOf = ({ betType }: Ticket, id: string): Ruling | undefined =>
    askers.find((ruling) => ruling.ticket.betType === betType && hitsOf(ruling).includes(id));
  return rulings.map((ruling) => ({
    ...ruling,
    asks: hitsOf(ruling).filter((id) => askerOf(ruling.ticket, id) === ruling),
  }));
}

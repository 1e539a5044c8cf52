import { fitsField } from '../race';
import { needsFieldSizeToJudge, returnsKey, settleByResult, settleByTotal } from '../settle';
import type { TicketEntry } from '../ticket';

const RACE_FIELDS = ['date', 'venueId', 'raceNo'] as const;

/**
 * Carries a ticket's result over to its edited form. When the edit changes what the result
 * pays, the entry comes back pending with the old finish attached, for the bettor to confirm.
 * A move to another race needs confirming too.
 */
export function rejudge(
  original: TicketEntry,
  edited: TicketEntry,
): { entry: TicketEntry; needsConfirming: boolean } {
  const { result } = original;
  if (!result || edited.lines.length === 0 || edited.status !== original.status) {
    return { entry: edited, needsConfirming: false };
  }

  const paysTheSame =
    !needsFieldSizeToJudge(edited) &&
    fitsField(result, edited.fieldSize) &&
    returnsKey(edited, result) === returnsKey(original, result);
  if (paysTheSame) {
    return {
      entry: { ...edited, ...settleByResult(edited, result, edited.payoutYen) },
      needsConfirming: RACE_FIELDS.some((field) => edited[field] !== original[field]),
    };
  }

  const odds = edited.betType === original.betType ? result.odds : {};
  return {
    entry: { ...edited, ...settleByTotal(null), result: { ...result, odds } },
    needsConfirming: true,
  };
}

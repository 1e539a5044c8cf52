import { totalLines } from '../lines';
import { judgeTicket, settleByResult, settleByTotal } from '../settle';
import { BLANK_PURCHASE } from '../ticket';

let serial = 0;

/** A ticket without lines. Each is entered after the one before. */
export function ticket({ payoutYen = null, ...details } = {}) {
  serial++;
  return {
    ...BLANK_PURCHASE,
    id: `ticket-${serial}`,
    date: '2027-01-15',
    stakeYen: 1000,
    source: 'manual',
    createdAt: 1_800_000_000_000 + serial,
    updatedAt: 1_800_000_000_000 + serial,
    ...settleByTotal(payoutYen),
    ...details,
  };
}

/** A pending ticket. `notation` is lines apart by spaces, at 100 unless they say: `1-2 13BOX@200`. */
export function bet(betType, notation, { fieldSize = 9, ...details } = {}) {
  const lines = notation.split(' ').map((line) => {
    const [picks, stake = 100] = line.split('@');
    return { picks, stakeYen: Number(stake) };
  });
  return ticket({
    betType,
    fieldSize,
    lines,
    ...totalLines(lines, { betType, fieldSize }),
    ...details,
  });
}

/** `1=5-8` is a dead heat for first. `pays` is the odds of every hit, or the odds by combination. */
export function finish(order, { scratched = [], pays = {} } = {}) {
  return { places: order.split('-').map((tied) => tied.split('=').map(Number)), scratched, pays };
}

export function settle(pending, { pays, ...race }, totalYen = null) {
  const odds =
    typeof pays === 'number'
      ? Object.fromEntries(judgeTicket(pending, race).map(({ id }) => [id, pays]))
      : pays;
  const settlement = settleByResult(
    pending,
    { ...race, odds, enteredAt: pending.createdAt },
    totalYen,
  );
  return settlement && { ...pending, ...settlement };
}

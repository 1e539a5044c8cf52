import { MAX_PAYOUT, type Yen } from '@/domain/money';
import { parseYen } from '@/domain/parse/amount';
import type { StakeReading } from './stake';
import { findingOf, hasKind, ofKind, type Finding, type Token } from './token';
import { STATUSES } from './words';

export interface PayoutReading extends Finding<Yen | null> {
  refunded: boolean;
}

const PAYOUT_UNIT: Yen = 10;

const isPayout = (yen: Yen | null): boolean =>
  yen !== null && yen <= MAX_PAYOUT && yen % PAYOUT_UNIT === 0;

const showsDigits = ({ value }: Token): boolean => /\d/.test(value);

function payoutTokens(group: readonly Token[], stake: StakeReading): Token[] {
  const free = group.filter((token) => !stake.sources.includes(token));
  if (hasKind(free, 'payout')) return ofKind(free, 'payout');
  const isTicketTotal = hasKind(stake.sources, 'stakeTotal') && hasKind(free, 'payoutTotal');
  return isTicketTotal ? ofKind(free, 'payoutTotal') : ofKind(free, 'amount', 'blank');
}

/** A payout that follows the total of several tickets is theirs together. */
const followsWiderTotal = (payout: Token, group: readonly Token[], stake: StakeReading): boolean =>
  ofKind(group, 'stakeTotal').some(
    ({ line, value }) =>
      line <= payout.line &&
      stake.sources.every((source) => source.line < line) &&
      parseYen(value) !== stake.value,
  );

/** Reads the amount, and checks it against the ticket's status. */
export function readPayout(group: readonly Token[], stake: StakeReading): PayoutReading {
  const statuses = ofKind(group, 'status', 'payout').filter(({ value }) => value in STATUSES);
  const says = (status: keyof typeof STATUSES): boolean =>
    statuses.some(({ value }) => value === status);
  const isStatusDoubtful = statuses.some(
    ({ isDoubtful, value }) => isDoubtful || value !== statuses[0].value,
  );
  const tokens = payoutTokens(group, stake);
  const [shown, ...others] = tokens.filter(showsDigits);
  const { value, isDoubtful } = findingOf(shown, parseYen);
  const isPartRefund =
    says('refunded') &&
    ofKind(group, 'amount', 'payout').some(
      (token) =>
        !stake.sources.includes(token) && ![null, 0, stake.value].includes(parseYen(token.value)),
    );

  if (says('refunded') && (!value || value === stake.value)) {
    return {
      value: stake.value,
      isDoubtful: stake.isDoubtful || isStatusDoubtful || isPartRefund,
      refunded: true,
    };
  }
  if (!shown) {
    const isExplained = says('miss') || says('pending') || tokens.length > 0;
    const isMissing = says('hit') || !isExplained || isStatusDoubtful;
    return { value: says('miss') ? 0 : null, isDoubtful: isMissing, refunded: false };
  }
  if (says('pending') && value === 0)
    return { value: null, isDoubtful: isStatusDoubtful, refunded: false };

  const isConfirmed = value === 0 && says('miss');
  const isContradicted =
    (value === 0
      ? says('hit')
      : says('miss') || says('pending') || followsWiderTotal(shown, group, stake)) ||
    others.some((other) => other.value !== shown.value);
  return {
    value,
    isDoubtful: !isPayout(value) || isContradicted || isPartRefund || (isDoubtful && !isConfirmed),
    refunded: false,
  };
}

import { MAX_PAYOUT, type Yen } from '@/domain/money';
import { parseYen } from '@/domain/parse/amount';
import { gapX } from '../geometry';
import type { StakeReading } from './stake';
import { findingOf, hasKind, ofKind, type Finding, type Token } from './token';
import { STATUSES } from './words';

export interface PayoutReading extends Finding<Yen | null> {
  refunded: boolean;
}

type Status = keyof typeof STATUSES;

const PAYOUT_UNIT: Yen = 10;

/** A ticket with a hit on one line and a miss on another has hit. */
const STRONGEST_FIRST: readonly Status[] = ['hit', 'refunded', 'miss', 'pending'];

const isPayout = (yen: Yen | null): boolean =>
  yen !== null && yen <= MAX_PAYOUT && yen % PAYOUT_UNIT === 0;

function statusOf(group: readonly Token[]): Finding<Status | null> {
  const tokens = ofKind(group, 'status', 'payout').filter(({ value }) => value in STATUSES);
  const shown = STRONGEST_FIRST.filter((status) => tokens.some(({ value }) => value === status));
  return {
    value: shown[0] ?? null,
    isDoubtful: shown.length > 1 || tokens.some(({ isDoubtful }) => isDoubtful),
  };
}

function payoutTokens(free: readonly Token[], { sources }: StakeReading): Token[] {
  if (hasKind(free, 'payout')) return ofKind(free, 'payout');
  if (hasKind(sources, 'stakeTotal') && hasKind(free, 'payoutTotal')) {
    return ofKind(free, 'payoutTotal');
  }
  const isInLineWithStake = (token: Token): boolean =>
    sources.some((source) => source.line === token.line || gapX(source, token) < 0);
  return [...ofKind(free, 'amount'), ...ofKind(free, 'blank').filter(isInLineWithStake)];
}

/** A payout that follows the total of several tickets is theirs together. */
const followsWiderTotal = (payout: Token, free: readonly Token[], stake: StakeReading): boolean =>
  ofKind(free, 'stakeTotal').some(
    ({ line, value }) =>
      line <= payout.line &&
      stake.sources.every((source) => source.line < line) &&
      parseYen(value) !== stake.value,
  );

const showsPartRefund = (free: readonly Token[], stake: StakeReading): boolean =>
  free.some(({ value }) => value === 'refunded') &&
  ofKind(free, 'amount', 'payout').some(
    ({ value }) => ![null, 0, stake.value].includes(parseYen(value)),
  );

function withoutAmount(status: Finding<Status | null>, blanks: readonly Token[]): PayoutReading {
  const isDoubtful = status.value
    ? status.value === 'hit' || status.isDoubtful
    : blanks.every((blank) => blank.isDoubtful);
  return { value: status.value === 'miss' ? 0 : null, isDoubtful, refunded: false };
}

/** Reads the amount, and checks it against the ticket's status. */
export function readPayout(group: readonly Token[], stake: StakeReading): PayoutReading {
  const status = statusOf(group);
  const free = group.filter((token) => !stake.sources.includes(token));
  const tokens = payoutTokens(free, stake);
  const [shown, ...others] = tokens.filter((token) => /\d/.test(token.value));
  const { value, isDoubtful } = findingOf(shown, parseYen);
  const isPartRefund = showsPartRefund(free, stake);

  if (status.value === 'refunded' && (!value || value === stake.value)) {
    const isUnsure = stake.isDoubtful || status.isDoubtful || isPartRefund;
    return { value: stake.value, isDoubtful: isUnsure, refunded: true };
  }
  if (!shown || (status.value === 'pending' && value === 0)) return withoutAmount(status, tokens);

  const suitsStatus = status.value === (value === 0 ? 'miss' : 'hit');
  const doubts = [
    isDoubtful && !(value === 0 && suitsStatus),
    !isPayout(value),
    status.value !== null && !suitsStatus,
    isPartRefund,
    value !== 0 && followsWiderTotal(shown, free, stake),
    others.some((other) => other.value !== shown.value),
  ];
  return { value, isDoubtful: doubts.includes(true), refunded: false };
}

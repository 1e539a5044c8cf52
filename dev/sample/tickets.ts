import { parseISO } from 'date-fns/parseISO';
import { BET_RULES, type BetType } from '@/domain/betTypes';
import { shiftDate, type IsoDate } from '@/domain/dates';
import { everyNumber, type Bet } from '@/domain/expansion';
import { combinationsOf, type Line } from '@/domain/lines';
import { ascending, oneTo } from '@/domain/lists';
import type { Yen } from '@/domain/money';
import { ALL, formatPicks } from '@/domain/notation';
import {
  ANCHOR_POSITIONS,
  RACE_NUMBERS,
  SESSIONS,
  type FieldSize,
  type Finish,
} from '@/domain/race';
import {
  judgeTicket,
  settleAsRefund,
  settleByResult,
  settleByTotal,
  withVerdict,
} from '@/domain/settle';
import { DEFAULT_SITES, type Site } from '@/domain/sites';
import type { Purchase, Settlement, Ticket } from '@/domain/ticket';
import { VENUES } from '@/domain/venues';
import { seededRandom, type Random } from './random';

const PAYBACK = 0.75;
const PENDING_COUNT = 3;
const HOUR = 3_600_000;
const MEMOS = ['ライン重視', '番手の差し', '地元の意地に期待', '裏目', '雨走路', '単騎の捲り狙い'];
const FAVOURED_TYPES: BetType[] = [
  ...Array<BetType>(9).fill('trifecta'),
  ...Array<BetType>(4).fill('exacta'),
  ...Array<BetType>(3).fill('trio'),
  ...(['wide', 'wide', 'quinella', 'quinella', 'twoFrameExacta', 'twoFrameQ'] as const),
];

export const SAMPLE_SITES: readonly Site[] = DEFAULT_SITES.map((site, i) => ({
  ...site,
  rebatePct: [3, 1.5, 1][i] ?? 0,
}));

interface Meet extends Pick<Purchase, 'venueId' | 'session' | 'grade' | 'meetDay'> {
  fieldSize: FieldSize;
  finishes: Finish[];
}

function drawMeet(random: Random): Meet {
  const venue = random.pick(VENUES);
  const grade = random.pick([
    'F2',
    'F2',
    'F2',
    'F2',
    'F1',
    'F1',
    'F1',
    'G3',
    'G3',
    'G2',
    'G1',
  ] as const);
  const fieldSize = grade.startsWith('G') ? 9 : 7;
  return {
    venueId: venue.id,
    session: random.pick(venue.nightCapable ? SESSIONS : SESSIONS.slice(0, 2)),
    grade,
    meetDay: random.pick(oneTo(fieldSize === 9 ? 4 : 3)),
    fieldSize,
    finishes: RACE_NUMBERS.map(() => {
      const order = random.shuffle(oneTo(fieldSize));
      return {
        places: order.slice(0, 3).map((bike) => [bike]),
        scratched: random.chance(0.01) ? order.slice(-1) : [],
      };
    }),
  };
}

function drawLine(random: Random, betType: BetType, fieldSize: FieldSize): Line {
  const { size, ordered } = BET_RULES[betType];
  const favourites = random.shuffle(everyNumber(betType, fieldSize));
  const widths = random.pick(
    size === 3
      ? [[4], [5], [1, 4, 6], [2, 4, 6], [2, 3, 5], [1, 3, 5]]
      : [[3], [4], [1, 2], [1, 4], [2, 5]],
  );
  const anchors = widths[0] === 1 ? 1 : 0;
  const columns = widths.map((width, place) =>
    ascending(favourites.slice(place && anchors, width)),
  );
  const joints = columns.slice(1).map(() => (ordered ? ('-' as const) : ('=' as const)));
  return {
    picks: formatPicks({ isBox: columns.length === 1, columns, joints }),
    stakeYen: random.pick(size === 3 ? [100, 100, 100, 200] : [100, 200, 300, 500]),
  };
}

/** Odds that pay back three quarters on average, as the pools do. */
function drawOdds(random: Random, bet: Bet): Yen {
  const onSale = combinationsOf([{ picks: `${ALL}BOX`, stakeYen: 100 }], bet).length;
  const fair = (100 * onSale) / (bet.betType === 'wide' ? 3 : 1);
  const luck = 0.3 - 0.7 * Math.log(1 - random.next());
  return Math.max(100, Math.round((fair * PAYBACK * luck) / 10) * 10);
}

function drawSettlement(
  random: Random,
  purchase: Purchase & Bet,
  finish: Finish,
  enteredAt: number,
): Settlement {
  if (random.chance(0.003)) return settleAsRefund(purchase.stakeYen);
  if (purchase.lines.length === 0) {
    const multiple = random.chance(0.25) ? 0.5 + random.next() * 5 : 0;
    return settleByTotal(Math.round((purchase.stakeYen * multiple) / 10) * 10);
  }
  const hits = withVerdict(judgeTicket(purchase, finish), 'hit');
  const odds = Object.fromEntries(hits.map(({ id }) => [id, drawOdds(random, purchase)]));
  return settleByResult(purchase, { ...finish, odds, enteredAt }) ?? settleByTotal(null);
}

function drawPurchase(random: Random, date: IsoDate, meet: Meet, raceNo: number): Purchase & Bet {
  const { venueId, session, grade, meetDay, fieldSize } = meet;
  const betType = random.pick(FAVOURED_TYPES);
  const lines = random.chance(0.6) ? [drawLine(random, betType, fieldSize)] : [];
  const combinationCount = combinationsOf(lines, { betType, fieldSize }).length;
  return {
    date,
    venueId,
    raceNo,
    session,
    grade,
    meetDay,
    fieldSize,
    betType,
    lines,
    combinationCount,
    raceClass: grade === 'F2' ? random.pick(['A', 'A', 'Achallenge', 'Girls'] as const) : 'S',
    anchorPosition: random.chance(0.8) ? random.pick(ANCHOR_POSITIONS) : null,
    siteId: SAMPLE_SITES[random.pick([0, 0, 0, 1, 1, 2, 6])].id,
    isAir: random.chance(0.04),
    memo: random.chance(0.05) ? random.pick(MEMOS) : '',
    stakeYen:
      lines.length > 0
        ? combinationCount * lines[0].stakeYen
        : random.pick([500, 1000, 1000, 2000, 3000]),
  };
}

export interface SampleOptions {
  count: number;
  /** Tickets on an average day. */
  perDay: number;
  lastDay: IsoDate;
  seed?: number;
}

/** A believable bettor's tickets in ledger order, bought on `SAMPLE_SITES`. The last few are pending. */
export function sampleTickets({ count, perDay, lastDay, seed = 1 }: SampleOptions): Ticket[] {
  const random = seededRandom(seed);
  const tickets: Ticket[] = [];
  for (let date = lastDay; tickets.length < count; date = shiftDate(date, -1)) {
    const meets = [
      ...new Map(
        oneTo(4)
          .map(() => drawMeet(random))
          .map((meet) => [meet.venueId, meet]),
      ).values(),
    ];
    const drawn = Math.round(perDay * 2 * random.next()) + (date === lastDay ? PENDING_COUNT : 0);
    const dayCount = Math.min(drawn, count - tickets.length);
    const midnight = parseISO(date).getTime();
    for (let nth = dayCount; nth > 0; nth--) {
      const meet = random.pick(meets);
      const raceNo = Math.ceil((12 * (nth - random.next())) / dayCount);
      const purchase = drawPurchase(random, date, meet, raceNo);
      const createdAt = midnight + Math.round((HOUR * nth) / dayCount);
      const isPending = tickets.length < PENDING_COUNT;
      const updatedAt = isPending ? createdAt : createdAt + Math.round(HOUR * random.next());
      const settlement = isPending
        ? settleByTotal(null)
        : drawSettlement(random, purchase, meet.finishes[raceNo - 1], updatedAt);
      tickets.push({
        id: random.uuid(),
        source: 'manual',
        createdAt,
        updatedAt,
        ...purchase,
        ...settlement,
      });
    }
  }
  return tickets.reverse();
}

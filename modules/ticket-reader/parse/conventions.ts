import { heightOf } from '../geometry';
import { hasKind, ofKind, type Token } from './token';

/** How far a ticket may begin above its date, venue, race or bet type, in heights of that. */
const TICKET_HEADROOM = 1.5;

/** Where no race day is shown, the day of purchase stands for it. */
function withRaceDays(screen: readonly Token[]): Token[] {
  const kind = hasKind(screen, 'date') ? 'ignored' : 'date';
  return screen.map((token) => (token.kind === 'boughtOn' ? { ...token, kind } : token));
}

/** An unlabelled +1,500 is a payout on a screen that shows losses without a minus, else maybe a profit. */
function withoutPlusSigns(screen: readonly Token[]): Token[] {
  const values = ofKind(screen, 'amount', 'status').map(({ value }) => value);
  const showsLoss = values.includes('0') || values.includes('miss');
  const mayBeProfit = !showsLoss || values.some((value) => value.startsWith('-'));
  return screen.map((token) => {
    if (!token.value.startsWith('+')) return token;
    const isDoubtful = token.isDoubtful || (token.kind === 'amount' && mayBeProfit);
    return { ...token, value: token.value.slice(1), isDoubtful };
  });
}

/** Drops the status bar, the title and the balance, whose digits would pass for picks. */
function withoutTopMatter(screen: readonly Token[]): Token[] {
  const headings = ofKind(screen, 'date', 'venue', 'race', 'betType');
  const first = headings.find(({ isDoubtful, line }) => !isDoubtful || line > 0);
  return screen.filter(
    (token) => first && first.top - token.bottom < TICKET_HEADROOM * heightOf(first),
  );
}

/** Settles what only the screen as a whole can tell. */
export const applyConventions = (screen: readonly Token[]): Token[] =>
  withoutPlusSigns(withoutTopMatter(withRaceDays(screen)));

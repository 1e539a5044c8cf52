import { heightOf } from '../geometry';
import { hasKind, ofKind, type Token } from './token';

/** How far a ticket may begin above its date, venue, race or bet type, in heights of that. */
const TICKET_HEADROOM = 1.5;

/** Where no race day is shown, the day of purchase stands for it. */
function withRaceDays(screen: readonly Token[]): Token[] {
  const kind = hasKind(screen, 'date') ? 'ignored' : 'date';
  return screen.map((token) => (token.kind === 'boughtOn' ? { ...token, kind } : token));
}

const showsLoss = (screen: readonly Token[]): boolean =>
  ofKind(screen, 'amount', 'payout', 'status').some(({ value }) => ['0', 'miss'].includes(value));

/** A dash means pending, unless it is all that the screen shows for tickets that did not hit. */
function withDoubtedDashes(screen: readonly Token[]): Token[] {
  const payouts = ofKind(screen, 'payout');
  const dashes = payouts.filter(({ value }) => /^[-ー一]\D*$/.test(value));
  const mayBeLosses = !showsLoss(screen) && dashes.length > 1 && dashes.length < payouts.length;
  return screen.map((token) =>
    mayBeLosses && dashes.includes(token) ? { ...token, isDoubtful: true } : token,
  );
}

/** An unlabelled +1,500 may be a profit, unless the screen shows its losses without a minus. */
function withoutPlusSigns(screen: readonly Token[]): Token[] {
  const showsMinus = ofKind(screen, 'amount').some(({ value }) => value.startsWith('-'));
  const mayBeProfit = showsMinus || !showsLoss(screen);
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
  withDoubtedDashes(withoutPlusSigns(withoutTopMatter(withRaceDays(screen))));

import type { Span } from './matchWords';
import type { Kind } from './token';

const BROKEN_OFF = /[\d,.?]$|\d[,.:/()]{1,2}$/;

/** What, just before and just after each kind of number, looks like more of it. */
const MORE_OF: Partial<Record<Kind, { before: RegExp; after: RegExp }>> = {
  date: { before: BROKEN_OFF, after: /^ ?\d$|^[.:]?\d(?!\d?:)/ },
  race: { before: /[\d?]$/, after: /^\d/ },
  amount: { before: BROKEN_OFF, after: /^[,.:・)]{0,2}\d/ },
  picks: { before: BROKEN_OFF, after: /^[,.・)]{1,2}\d/ },
};

/** A number or a name that runs on into something unreadable may be part of a longer one. */
export function isFragment(
  { kind, value, start, end }: Span,
  spans: readonly Span[],
  text: string,
): boolean {
  const debris = spans.filter((other) => other.kind === 'unknown' || other.kind === 'picks');
  const followsDebris = debris.some((other) => other.end === start);
  const precedesDebris = debris.some((other) => other.start === end);
  const more = MORE_OF[kind];
  if (!more) return kind === 'venue' && followsDebris;
  // What touches the front of a race number is its venue, however that was read.
  const lacksStart = more.before.test(text.slice(0, start)) || (followsDebris && kind !== 'race');
  const lacksEnd = more.after.test(text.slice(end)) || precedesDebris;
  return (
    (lacksStart && /\d/.test(text[start])) ||
    (lacksEnd && /\d/.test(text[end - 1])) ||
    (kind === 'amount' && /^0./.test(value))
  );
}

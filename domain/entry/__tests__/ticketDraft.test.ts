import { bet, finish, settle, ticket } from '../../__tests__/bets';
import { EMPTY_LEDGER } from '../../ledger';
import { rejudge } from '../rejudge';
import { blankDraft, draftOf, movedTo, nextDraft, ticketDraftSchema } from '../ticketDraft';

const DAY = '2027-01-15';
const submit = (typed) => ticketDraftSchema.safeParse({ ...blankDraft(DAY), ...typed });

describe('submitting', () => {
  it('needs only a stake, and guesses nothing', () => {
    expect(submit({ stake: '¥1,000' }).data).toMatchObject({
      stakeYen: 1000,
      payoutYen: null,
      status: 'pending',
      venueId: null,
      fieldSize: null,
    });
  });

  it('takes the stake from the lines, whatever was typed before', () => {
    const { betType, lines } = bet('trifecta', '1357BOX');
    expect(submit({ stake: 'x', betType, lines, refunded: true }).data).toMatchObject({
      stakeYen: 2400,
      combinationCount: 24,
      payoutYen: 2400,
      status: 'refunded',
    });
  });

  it('reports every faulty field at once', () => {
    const { error } = submit({ stake: '150', payout: '-1', memo: 'あ'.repeat(501) });
    expect(error.issues.map(({ message }) => message).sort()).toEqual([
      'memoTooLong',
      'notAStake',
      'notAnAmount',
    ]);
  });
});

describe('the next entry', () => {
  const matsudo = { venueId: '31', session: 'night', grade: 'F1', meetDay: 2 };
  const kokura = { venueId: '81', session: 'midnight', grade: 'F2', meetDay: 1 };
  const tickets = [ticket(kokura), ticket({ ...matsudo, raceNo: 7 })];
  const lastEntry = { venueId: '31', session: 'night', siteId: '2', betType: 'trio' };
  const ledger = { ...EMPTY_LEDGER, tickets, settings: { ...EMPTY_LEDGER.settings, lastEntry } };

  it('carries over everything but the race number', () => {
    expect(nextDraft(ledger, DAY, true)).toMatchObject({
      ...matsudo,
      ...lastEntry,
      raceNo: null,
      isAir: true,
    });
  });

  it('leaves the grade and meet day behind on another day', () => {
    expect(nextDraft(ledger, '2027-01-16', false)).toMatchObject({
      venueId: '31',
      grade: null,
      meetDay: null,
    });
  });

  it('does not carry over a removed site', () => {
    const sites = ledger.sites.map((site) => ({ ...site, removed: true }));
    expect(nextDraft({ ...ledger, sites }, DAY, false).siteId).toBeNull();
  });

  it("brings back a venue's own meet, and takes none to a new venue", () => {
    const draft = nextDraft(ledger, DAY, false);
    expect(movedTo({ venueId: '81' }, draft, tickets)).toMatchObject(kokura);
    expect(movedTo({ venueId: '11' }, draft, tickets)).toMatchObject({
      session: 'night',
      grade: null,
      meetDay: null,
    });
    expect(movedTo({ venueId: '11' }, { ...draft, grade: 'G1' }, tickets).grade).toBe('G1');
  });
});

describe('editing a ticket that has a result', () => {
  const original = settle(bet('exacta', '5-12'), finish('5-1-8', { pays: 820 }));
  const edit = (changes) =>
    rejudge(original, ticketDraftSchema.parse({ ...draftOf(original), ...changes }));

  it('keeps the result when the same combinations hit', () => {
    const { entry, needsConfirming } = edit({ memo: 'x', lines: bet('exacta', '5-123').lines });
    expect(needsConfirming).toBe(false);
    expect(entry).toMatchObject({
      stakeYen: 300,
      payoutYen: 820,
      hit: true,
      result: original.result,
    });
  });

  it('keeps the result under an overwritten payout', () => {
    expect(edit({ payout: '900' }).entry).toMatchObject({
      payoutYen: 900,
      result: original.result,
    });
  });

  it.each([
    ['the hit is gone', { lines: bet('exacta', '5-23').lines }],
    ["the hit's stake changed", { lines: bet('exacta', '5-12@200').lines }],
    ['the bet type changed', { betType: 'quinella' }],
    ['a finisher is no longer in the field', { fieldSize: 7 }],
  ])('asks again when %s', (_, changes) => {
    expect(edit(changes)).toMatchObject({ needsConfirming: true, entry: { payoutYen: null } });
  });

  it.each([{ raceNo: 8 }, { venueId: '11' }, { date: '2027-01-14' }])(
    'asks again after a move to %j',
    (race) => {
      expect(edit(race).needsConfirming).toBe(true);
    },
  );

  it("does not reuse one bet type's odds for another", () => {
    expect(edit({ betType: 'twoFrameExacta' }).entry.result.odds).toEqual({});
  });

  it('goes back to pending when the payout is cleared', () => {
    expect(edit({ payout: '' }).entry).toMatchObject({
      status: 'pending',
      hit: false,
      result: null,
    });
  });
});

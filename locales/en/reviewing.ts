import type { reviewing as japanese } from '../ja/reviewing';

export const reviewing: typeof japanese = {
  history: {
    anyVenue: 'All venues',
    anyBetType: 'All bet types',
    emptyTitle: 'No tickets here',
    emptyHint: 'Record one with + below, and it appears here under its day.',
    filteredHint: 'Try another period or filter, or switch between real and air.',
    deleted: 'Ticket deleted',
    deletedMany: '{{n}} tickets deleted',
    undo: 'Undo',
  },
  calendar: {
    add: 'Add a ticket for {{day}}',
    emptyDay: 'No tickets on this day.',
  },
  analysis: {
    page: {
      overview: 'Overview',
      venues: 'Venues',
      betTypes: 'Bet types',
      conditions: 'Conditions',
      habits: 'Habits',
      matrix: 'Matrix',
      rebates: 'Rebates',
    },
    cumulative: 'Cumulative profit',
    monthly: 'Monthly profit',
    venuesOf: 'Venues in {{year}}',
    emptyTitle: 'Nothing to analyse yet',
    emptyHint: 'Record tickets with + below, and their charts and return rates appear here.',
    emptyAirHint:
      'Record picks as Air without buying them, and they are totalled here on their own.',
    noChartTitle: 'No ticket is settled yet',
    noChartHint: 'Enter a result from Home, and the charts appear.',
    emptyPeriod: 'There are no tickets in this period. Try another.',
    emptyRowHint: 'Nothing matches this row. Go back and try another row or period.',
    column: {
      count: 'Tickets',
      returnRate: 'Return',
      profit: 'Profit',
    },
    sort: {
      unsorted: 'Sort by {{column}}',
      descending: '{{column}}, highest first',
      ascending: '{{column}}, lowest first',
    },
    fewMark: '*',
    fewNote: '* Fewer than {{n}} settled tickets: too few to mean much.',
    averageStake: 'Avg. stake {{amount}}',
    withoutRebate: '{{rate}} without rebate',
    firstCondition: 'First condition',
    secondCondition: 'Second condition',
    columnsShown: 'Columns {{from}}–{{to}} of {{total}}',
  },
  report: {
    venue: {
      title: 'Venues across the years',
      teaser: 'Each venue’s return rate in past years and over all time',
      method: 'Payout ÷ stake at each venue. Pending tickets add to the count only.',
    },
    betType: {
      title: 'By bet type',
      method: 'Payout ÷ stake for each bet type. A refund counts its stake as its payout.',
    },
    trackLength: {
      title: 'By track length',
      teaser: 'How you do on 333m, 400m and 500m tracks',
      method: 'Grouped by the track length of each ticket’s venue.',
    },
    session: {
      title: 'By session',
      teaser: 'Return rates from morning to midnight',
      method: 'Grouped by the session on each ticket.',
    },
    grade: {
      title: 'By grade',
      teaser: 'Return rates from GP and G1 to F2',
      method: 'Grouped by the grade under each ticket’s Details.',
    },
    raceClass: {
      title: 'By class',
      teaser: 'Return rates in S class, A class, Challenge and Girls',
      method: 'Grouped by the class under each ticket’s Details.',
    },
    fieldSize: {
      title: 'By field size',
      teaser: 'Races of 7 bikes against races of 9',
      method: 'Grouped by the field size on each ticket.',
    },
    meetDay: {
      title: 'By meet day',
      teaser: 'Return rates from a meet’s first day to its last',
      method: 'Grouped by the meet day under each ticket’s Details.',
    },
    site: {
      title: 'By site',
      teaser: 'Profit and return rate on each site',
      method: 'Grouped by where each ticket was bought, without rebates.',
    },
    streak: {
      title: 'After losing streaks',
      teaser: 'Your return rate and stakes after losses in a row',
      method:
        'Grouped by the losses in a row just before each ticket, hits at a loss included. Always real tickets only; pending and refunded ones neither extend nor end a streak.',
    },
    combinationCount: {
      title: 'By number of combinations',
      teaser: 'Return rates with few combinations and with many',
      method:
        'Grouped by each ticket’s number of combinations. Those without any are “Not entered”.',
    },
    stakeSize: {
      title: 'By stake size',
      teaser: 'Return rates on small stakes and on large ones',
      method: 'Grouped by each ticket’s total stake.',
    },
    anchorPosition: {
      title: 'By anchor position',
      teaser: 'Return rates with a leader, second, third or solo rider as anchor',
      method: 'Grouped by the anchor position under each ticket’s Details.',
    },
    matrix: {
      title: 'Two-condition matrix',
      teaser: 'Return rates for any two conditions, such as venue × bet type',
      method:
        'The return rate and count of the tickets that meet both conditions. Green is over 100%, red is under.',
    },
    rebates: {
      title: 'Effective return rate',
      teaser: 'Your return rate with each site’s rebate added',
      method: '(Payout + stake × rebate) ÷ stake, at each site’s current rebate.',
    },
  },
};

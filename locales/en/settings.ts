import type { settings as japanese } from '../ja/settings';

export const settings: typeof japanese = {
  welcome: {
    purpose: 'Record a keirin bet in three seconds, and see where the money goes.',
    confirmAge: 'I am 20 or over',
  },
  notice: {
    noBets: 'Rincho sells no tickets and places no bets.',
    noAffiliation: 'It is not affiliated with any race organiser, venue or betting site.',
    privacy: 'It sends your records nowhere. The phone’s own backup may include them.',
    adults: 'Keirin tickets are for people aged 20 and over.',
  },
  settings: {
    title: 'Settings',
    budget: 'Monthly budget',
    noBudget: 'None',
    budgetHint:
      'Home warns you once the month’s stakes reach 80% of it. Leave it blank for no budget.',
    presets: 'Stake presets',
    presetsHint: 'These stakes take one tap when you record a ticket. Leave unused ones blank.',
    preset: 'Preset {{n}}',
    language: 'Language',
    languageName: 'English',
    deviceLanguage: 'Follow the phone',
    about: 'About Rincho',
  },
  sites: {
    title: 'Sites and rebates',
    hint: 'Rebates go into the effective return rate.',
    add: 'Add a site',
    edit: 'Edit site',
    name: 'Name',
    rebate: 'Rebate (0–20%)',
    rebateOf: '{{percent}}% rebate',
    remove: 'Remove this site',
    removeHint: 'It just leaves the list of choices. Its tickets keep its name and rebate.',
  },
  help: {
    title: 'Help with gambling',
    intro:
      'If you cannot stop when you want to, or find yourself chasing losses, you need not face it alone. Family members can ask too. These services answer in Japanese.',
    contact: {
      counselling: 'Counselling by phone, free of charge, on weekdays',
      jka: 'Keirin’s customer desk, weekdays 10:00–17:00',
      nationalCentre: 'Finds counselling and clinics across Japan',
      families: 'Supports gamblers and their families',
    },
    cannotOpen: 'This device cannot open that. Please use the contact as shown.',
  },
  plan: {
    title: 'Plan',
    current: 'Your plan',
    free: 'Free',
    standard: 'Standard',
    trial: 'free trial',
    expiry: 'until {{date}}',
    expired:
      'Your plan has expired, so the paid reports are locked. All your records are still here.',
    unverified:
      'Your plan could not be verified for over 7 days. Go online and tap Restore purchases. All your records are still here.',
    notOnSale: 'The paid plan is not on sale yet.',
    locked: '{{title}} (locked)',
    tryFree: 'Try it free',
    see: 'See plan',
    adds: 'What Standard adds',
    paidFeature: {
      conditions:
        'Results by track length, session, grade, class, field size, meet day and site, and by venue in past years',
      matrix: 'A matrix of any two conditions',
      habits: 'Your habits: losing streaks, combinations, stake size and anchor',
      rebates: 'The effective return rate, with rebates',
      imports: 'Unlimited screenshot imports',
    },
    freeForGood: 'Free for good',
    freeFeature: {
      recording: 'Recording, judging and the budget',
      reports: 'All-time totals, charts, the calendar, bet types and this year’s venues',
      csv: 'CSV export and restore',
      imports: '{{n}} screenshot imports a month',
    },
    promise: 'Nothing free will become paid, and no record is deleted when a plan ends.',
    billing: 'Billing',
    period: {
      monthly: 'Monthly',
      yearly: 'Yearly',
    },
    priceNote:
      'The store shows the price and the length of the trial before you confirm. You cancel there too.',
    startTrial: 'Start the free trial',
    renew: 'Subscribe again',
    contacting: 'Contacting the store',
    restore: 'Restore purchases',
    outcome: {
      started: 'Standard has started',
      restored: 'Your plan is restored',
      refused: 'The store refused the purchase. Your plan has not changed.',
      nothingToRestore: 'No active purchase was found.',
      unreachable: 'The store could not be reached. Check your connection and try again.',
    },
  },
};

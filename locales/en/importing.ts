import type { importing as japanese } from '../ja/importing';

export const importing: typeof japanese = {
  import: {
    title: 'Import screenshots',
    reviewTitle: 'Review',
    rowTitle: 'Check ticket',
    privacy: 'Images never leave this phone',
    left: '{{n}} left this month',
    unlimited: 'No limit',
    introTitle: 'Record many tickets at once',
    introHint:
      'Choose screenshots of your betting site’s history. You can check and correct what is read before anything is saved.',
    choose: 'Choose images',
    reading: 'Reading images',
    pickFailed: 'That file could not be opened. Choose an image.',
    deniedTitle: 'Photos are not allowed',
    deniedHint:
      'Rincho has no access to your photos. Allow it in the phone’s Settings to import. Entering by hand still works.',
    openSettings: 'Open Settings',
    enterByHand: 'Enter by hand',
    fruitless: {
      noTickets: 'Image {{position}} shows no ticket, and is not counted.',
      notAnImage: 'File {{position}} is not an image, and is not counted.',
      tooLarge:
        'Image {{position}} is over the limit of 40 megapixels or 32 MB, and is not counted.',
      readerFailed: 'Image {{position}} could not be read, and is not counted. Try it again.',
    },
    blocked: '{{n}} image{{n, s}} went unread, because this month’s limit is reached.',
    limitTitle: 'Unlimited imports',
    limitTeaser: 'The free plan reads {{n}} images a month. Next month brings {{n}} more.',
    site: 'Site for all of these',
    doubt: '{{field}}?',
    needsCheck: 'Check this',
    duplicate: 'Duplicate?',
    amounts: 'Stake {{stake}} · Payout {{payout}}',
    settlesHint: 'You have this ticket as pending. Tick it to settle it with this payout.',
    saveRow: 'Save {{race}}',
    settleRow: 'Settle {{race}}',
    reviewHint: 'Tap a row to correct it. A doubtful row can be saved once you have checked it.',
    confirmRow: 'This is right',
    selectedProfit: 'Profit of the {{n}} ticked',
    save: 'Save {{n}}',
    saved: 'Saved {{n}} ticket{{n, s}}',
  },
};

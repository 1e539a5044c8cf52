import type { problems as japanese } from '../ja/problems';

export const problems: typeof japanese = {
  field: {
    required: 'This is required.',
    notAnAmount: 'Enter whole yen, 0 or more, such as 1500.',
    notAStake: 'A stake is ¥100 or more, in multiples of ¥100.',
    stakeTooLarge: 'A stake can be at most ¥100,000,000.',
    payoutTooLarge: 'A payout can be at most ¥10,000,000,000.',
    oddsTooSmall: 'Enter the payout per ¥100. Odds of 5.4 are 540.',
    notARebate: 'A rebate is from 0 to 20%, with at most two decimals.',
    memoTooLong: 'A memo can be at most 500 characters.',
    siteNameTooLong: 'A site’s name can be at most 40 characters.',
  },
  form: {
    notABudget: 'A budget is from ¥1 to ¥100,000,000. Leave it blank for none.',
    siteNameTaken: 'There is already a site of that name.',
    siteNameRemoved: 'A removed site has that name. Add the name as a site to bring it back.',
    unreadablePicks: 'Those picks cannot be read. Type them like 1-23-2345 or 1357BOX.',
    unfinishedLine: 'A line is unfinished. Pick the rest of its numbers, or remove it.',
    needsFieldSize: '“All” depends on how many bikes race. Choose the field size.',
    noCombinations: 'Those picks make no combination. Choose different numbers.',
    wrongColumnCount: 'This bet type takes {{size}} groups of numbers.',
    noSuchBike: 'There is no bike {{number}} in a race of {{highest}} bikes.',
    noSuchFrame: 'There is no frame {{number}} in this race.',
    tooManyCombinations: 'A ticket holds at most {{limit}} combinations.',
    linesOverStakeLimit: 'The lines can add up to at most ¥100,000,000.',
    frameNeedsFieldSize: 'Choose the field size to judge a frame bet.',
    doesNotFitField:
      'This ticket’s picks or field size do not fit the race. Edit it, or settle it without the finish.',
  },
};

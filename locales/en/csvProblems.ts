import type { CsvProblem } from '@/domain/csv/errors';
import type { FieldProblem } from '@/domain/fields';

export const csvProblems: Record<Exclude<CsvProblem, FieldProblem>, string> = {
  fileTooLarge: 'The file is over the limit of 50 MB. Split it and merge the parts one by one.',
  tooManyRows:
    'The file is over the limit of 200,000 rows. Split it and merge the parts one by one.',
  cutOff: 'The file ends in the middle of this row. Copy or export it again.',
  tooManySites: 'A file can name at most 200 sites. Rename this column if it holds something else.',
  noTickets: 'The file holds no tickets. It needs at least one bet below its header.',
  noHeader:
    'No header was found. Put a row with Date, Stake and Payout above your bets, and save the sheet as “CSV UTF-8”. Excel workbooks (.xlsx) cannot be read.',
  noDateColumn: 'The header has no date column. Name that column “Date”.',
  noStakeColumn: 'The header has no stake column. Name the column of yen spent “Stake”.',
  noPayoutColumn: 'The header has no payout column. Name the column of yen paid back “Payout”.',
  duplicateColumn: 'These columns mean the same thing. Keep one, and rename or delete the others.',
  brokenQuotes:
    'A quotation mark (") in this row is not closed where its cell ends. Close or remove it.',
  tooManyCells:
    'This row is split into more cells than it should have. Put text with a comma in quotation marks, as in "1,200".',
  noDate:
    'Each bet needs its own date, also where it is the same as the row above. If this row is a total, write “Total” here.',
  notADate: 'This is not a date, or there is no such day. Write it like 2026-01-05.',
  ambiguousDate:
    'The year, month and day cannot be told apart. Put the full year first, like 2026-01-05.',
  dateWithoutYear:
    'This date has no year. Format the column to show it, like 2026-01-05, and save again.',
  unknownVenue: 'This is not a keirin venue. Write one name, such as Hiratsuka, or leave it empty.',
  notARaceNo: 'Write one race number from 1 to 12, or leave it empty.',
  unknownBetType:
    'Write one of Trifecta, Trio, Exacta, Quinella, Wide, Frame exacta and Frame quinella, or leave it empty.',
  unknownOutcome: 'Write Pending, Hit, Hit at a loss, Miss or Refunded, or leave it empty.',
  unknownSession: 'Write Morning, Day, Night or Midnight, or leave it empty.',
  unknownGrade: 'Write GP, G1, G2, G3, F1 or F2, or leave it empty.',
  unknownRaceClass: 'Write S class, A class, Challenge, Girls or Other, or leave it empty.',
  notAFieldSize: 'Write the number of bikes, from 5 to 9, or leave it empty.',
  notAMeetDay: 'Write the day of the meet, from 1 to 6, or leave it empty.',
  unknownAnchorPosition: 'Write Leader, Second, Third or Solo, or leave it empty.',
  notAirOrReal: 'Write Air for an air prediction, and leave it empty for a real bet.',
  unknownSource: 'Write Manual or Import, or leave it empty.',
  notAFinish:
    'Write the finishing order with each bike once, like [5-1-7], or [1=5-7] for a dead heat.',
  notScratchedBikes: 'Write each scratched bike’s number once: 14 stands for bikes 1 and 4.',
  notOdds: 'Write the combination and its payout of 100 yen or more, like 5-1-7@1150.',
  notAnId: 'Rincho did not write this ID. Empty the cell to add the row as a new ticket.',
  notATime: 'Write the time as Rincho does, like 2026-01-05T11:30:00.000Z, or leave it empty.',
  unreadablePicks:
    'These picks cannot be read. Write them like 1-23-2345@100 / 1357BOX@200, with stakes in multiples of 100.',
  needsFieldSize: '全 depends on the number of bikes. Fill in the field size.',
  noCombinations: 'These picks make no combination. Each place needs a different bike.',
  wrongColumnCount:
    'The picks do not fit the bet type. A trifecta or trio has three places, and other bets have two.',
  noSuchBike: 'A bike number is higher than the field size. Correct one of them.',
  noSuchFrame: 'This race has no such frame. Check the frame numbers and the field size.',
  tooManyCombinations: 'A ticket holds at most 720 combinations. Split it over several rows.',
  linesOverStakeLimit: 'These picks add up to more than ¥100,000,000. Check their stakes.',
  picksWithoutBetType: 'Picks need a bet type. Fill it in, or empty the picks.',
  picksTooLongForMemo:
    'These picks cannot be read, and do not fit in a memo of 500 characters. Shorten the picks or the memo.',
  unevenStake:
    'The stake does not divide over these picks in multiples of 100. Give each line its own, like 1-2-3@300.',
  stakeNotSumOfLines:
    'These picks do not add up to the stake. Correct the stake, or the amounts after @.',
  resultWithoutPicks: 'A finishing order needs picks to judge. Fill them in, or empty the finish.',
  resultWithoutFinish:
    'Scratched bikes and payouts per 100 need a finishing order. Fill it in, or empty them.',
  resultWithoutFieldSize: 'A frame bet is judged by the number of bikes. Fill in the field size.',
  scratchedBikeFinished: 'A scratched bike is also in the finishing order. Take it out of one.',
  oddsWithoutHit:
    'This combination is not one of the ticket’s hits. Check the picks and the finishing order, or empty this cell.',
  hitWithoutPayout: 'This ticket hit, but has no payout. Fill it in.',
  refundNotStake:
    'A refunded ticket pays its stake back. Make the payout equal the stake, or change the outcome.',
  conflictingRebate: 'A row above gives this site another rebate. Use one rate in all its rows.',
  duplicateId:
    'A row above has the same ID. If you copied that row to add a ticket, empty this cell.',
};

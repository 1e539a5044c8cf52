import { localDate } from '@/domain/dates';
import { parseYen } from '@/domain/parse/amount';
import { parseBetType } from '@/domain/parse/betType';
import { parseRaceNo } from '@/domain/parse/raceNo';
import { parseVenueId } from '@/domain/parse/venue';
import type { ScannedRow } from '@/domain/scan/scannedRow';
import type { ImageTicketReader } from '@/services/imageTicketReader';

const SAMPLE_TEXT = [
  '岸和田 11R 3連単 9-12-1258 600円 3,840円',
  '岸和田 10R 2車単 3-14 1,000円 0円',
  '岸和田 ?R 3連複 2=4=6 500円 0円',
  '松戸 7R 2車単 1-5 1,000円 0円',
];

function rowOf(text: string): ScannedRow {
  const [venue, race, betType, picks, stake, payout] = text.split(' ');
  const raceNo = parseRaceNo(race);
  return {
    date: localDate(Date.now()),
    venueId: parseVenueId(venue),
    raceNo,
    betType: parseBetType(betType),
    fieldSize: null,
    lines: [{ picks, stakeYen: null }],
    stakeYen: parseYen(stake),
    payoutYen: parseYen(payout),
    refunded: false,
    flagged: raceNo === null ? ['raceNo'] : [],
  };
}

export const fixedRowReader: ImageTicketReader = {
  read: async () => ({ rows: SAMPLE_TEXT.map(rowOf), failure: null }),
};

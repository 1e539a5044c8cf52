import { localDate } from '@/domain/dates';
import { platform } from '../platform';
import { BUSY_DAY, writeSampleLedger } from '../sample/ledger';
import { currentStorage } from '../services';
import { switches } from '../switches';

const MOST_IN_SMALL_STORAGE = 10_000;

/** A seed at which two years return about 75%. */
const TYPICAL_LUCK = 6;

async function erase(): Promise<void> {
  const keys = (await currentStorage().getAllKeys()).filter((key) => key.startsWith('rincho:'));
  if (keys.length > 0) await currentStorage().multiRemove(keys);
  await Promise.all((await platform.copyFolder.list()).map(platform.copyFolder.remove));
  switches.setState({ usesLargeStorage: false });
}

const load = (count: number, perDay: number, seed?: number) => async (): Promise<void> => {
  await erase();
  switches.setState({ usesLargeStorage: count > MOST_IN_SMALL_STORAGE });
  await writeSampleLedger(currentStorage(), {
    count,
    perDay,
    seed,
    lastDay: localDate(Date.now()),
  });
};

export const LEDGER_ACTIONS: Record<string, () => Promise<void>> = {
  'two years': load(2200, 3, TYPICAL_LUCK),
  '30,000 tickets': load(30_000, BUSY_DAY),
  '100,000 tickets': load(100_000, BUSY_DAY),
  erase,
};

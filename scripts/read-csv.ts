import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readCsv } from '@/domain/csv/read';
import { finishNow } from '@/domain/job';

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: npm run -s read:csv -- FILE');
  process.exit(2);
}

const read = finishNow(readCsv(readFileSync(file), { now: Date.now(), newId: randomUUID }));
if ('errors' in read) {
  console.log(JSON.stringify(read));
  process.exitCode = 1;
} else {
  const { tickets, sites, blankPayoutCount, picksInMemoCount } = read.sheet;
  const counts = { blankPayoutCount, picksInMemoCount };
  console.log(JSON.stringify({ tickets, sites: Object.fromEntries(sites), ...counts }));
}

// Reads screenshots with the app's reader in Chromium, and prints one JSON line for each.
import { chromium } from '@playwright/test';
import { combinationsOf } from '@/domain/lines';
import { STAKE_UNIT } from '@/domain/money';
import type { ScannedRow } from '@/domain/scan/scannedRow';
import { chromiumOptions } from './chromium';
import { createTabTicketReader } from './reader/tabTicketReader';

function combinationsIn({ betType, fieldSize, lines }: ScannedRow): (readonly number[])[] {
  if (!betType) return [];
  const staked = lines.map(({ picks }) => ({ picks, stakeYen: STAKE_UNIT }));
  return combinationsOf(staked, { betType, fieldSize }).map(({ numbers }) => numbers);
}

async function printReadings(files: string[]): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const reader = createTabTicketReader(await browser.newContext());
    for (const file of files) {
      const start = performance.now();
      const { rows, failure } = await reader.read(file);
      const ms = Math.round(performance.now() - start);
      const expanded = rows.map((row) => ({ ...row, combinations: combinationsIn(row) }));
      console.log(JSON.stringify({ file, ms, failure, rows: expanded }));
    }
  } finally {
    await browser.close();
  }
}

const files = process.argv.slice(2);
if (files.length > 0) {
  void printReadings(files);
} else {
  console.error('Usage: npm run read:images -- FILE...');
  process.exitCode = 1;
}

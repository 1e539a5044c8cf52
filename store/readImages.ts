import { importRowOf, type ImportRow } from '@/domain/scan/importRow';
import { MAX_IMAGE_PIXELS } from '@/domain/scan/scannedRow';
import type { Services } from '@/services';
import type { ImageReading, ReadFailure } from '@/services/imageTicketReader';
import type { PickedImage } from '@/services/photos';
import type { Watch } from './runJob';

export interface Batch {
  rows: ImportRow[];
  /** The images that gave no ticket, numbered from 1. */
  fruitless: { position: number; cause: ReadFailure | 'noTickets' }[];
  /** How many were left unread because the allowance ran out. */
  blockedCount: number;
}

export interface Allowance {
  imagesLeft: number;
  /** Called for each image that gave tickets. */
  spend(): Promise<void>;
}

/** Reads in order until cancelled or out of allowance. Every image is discarded, read or not. */
export async function readImages(
  { ticketReader, photos }: Pick<Services, 'ticketReader' | 'photos'>,
  images: readonly PickedImage[],
  allowance: Allowance,
  { signal, onProgress }: Watch = {},
): Promise<Batch> {
  const read = async ({ uri, pixels }: PickedImage): Promise<ImageReading> =>
    pixels > MAX_IMAGE_PIXELS ? { rows: [], failure: 'tooLarge' } : ticketReader.read(uri, signal);

  const batch: Batch = { rows: [], fruitless: [], blockedCount: 0 };
  let { imagesLeft } = allowance;
  try {
    for (const [index, image] of images.entries()) {
      if (imagesLeft === 0) return { ...batch, blockedCount: images.length - index };
      onProgress?.(index / images.length);
      const { rows, failure } = await read(image);
      if (signal?.aborted) break;
      if (rows.length === 0) {
        batch.fruitless.push({ position: index + 1, cause: failure ?? 'noTickets' });
        continue;
      }
      await allowance.spend();
      imagesLeft--;
      batch.rows.push(...rows.map((row) => importRowOf(row, index)));
    }
    return batch;
  } finally {
    await Promise.allSettled(images.map(({ uri }) => photos.discard(uri)));
  }
}

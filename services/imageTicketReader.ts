import type { ScannedRow } from '@/domain/scan/scannedRow';

export type ReadFailure = 'notAnImage' | 'tooLarge' | 'readerFailed';

export interface ImageReading {
  /** From the top of the image down, and empty after a failure. */
  rows: ScannedRow[];
  failure: ReadFailure | null;
}

export interface ImageTicketReader {
  /** Reads a screenshot on the device. It never rejects, and ends early once `signal` aborts. */
  read(imageUri: string, signal?: AbortSignal): Promise<ImageReading>;
}

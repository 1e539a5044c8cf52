import type { IsoDate } from '@/domain/dates';
import type { ImageReading, ReadFailure } from '@/services/imageTicketReader';

/** Sent to the page as JSON, one at a time. */
export interface ReadRequest {
  imageBase64: string;
  today: IsoDate;
}

/** Sent by the page as JSON. `working` tells a long read from a hung one. */
export type PageMessage =
  { type: 'ready' } | { type: 'working' } | { type: 'done'; reading: ImageReading };

export const failedReading = (failure: ReadFailure): ImageReading => ({ rows: [], failure });

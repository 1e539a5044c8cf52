import { MAX_IMAGE_PIXELS } from '@/domain/scan/scannedRow';
import type { ImageReading } from '@/services/imageTicketReader';
import { failedReading, type ReadRequest } from '../protocol';
import { decodeBase64 } from './bytes';
import { loadPicture } from './picture';

export async function readImage(
  { imageBase64 }: ReadRequest,
  heartbeat: () => Promise<void>,
): Promise<ImageReading> {
  const url = URL.createObjectURL(decodeBase64(imageBase64));
  try {
    const picture = await loadPicture(url);
    if (!picture) return failedReading('notAnImage');
    if (picture.width * picture.height > MAX_IMAGE_PIXELS) return failedReading('tooLarge');
    await heartbeat();
    return { rows: [], failure: null };
  } finally {
    URL.revokeObjectURL(url);
  }
}

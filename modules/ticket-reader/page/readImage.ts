import { MAX_IMAGE_PIXELS } from '@/domain/scan/scannedRow';
import type { ImageReading } from '@/services/imageTicketReader';
import type { Engine } from '../ocr/engine';
import { parseTickets } from '../parse/parseTickets';
import { failedReading, type ReadRequest } from '../protocol';
import { decodeBase64 } from './bytes';
import { loadPicture, pixelsInPng } from './picture';
import { readPicture } from './readPicture';
import { startTesseract } from './tesseract';

let engine: Engine | undefined;

export async function readImage(
  { imageBase64, today }: ReadRequest,
  heartbeat: () => Promise<void>,
): Promise<ImageReading> {
  const file = decodeBase64(imageBase64);
  const url = URL.createObjectURL(file);
  try {
    const picture = await loadPicture(url);
    const pixels = picture ? picture.width * picture.height : await pixelsInPng(file);
    if (pixels > MAX_IMAGE_PIXELS) return failedReading('tooLarge');
    if (!picture) return failedReading('notAnImage');
    engine ??= await startTesseract();
    const texts = await readPicture(picture, engine, heartbeat);
    return { rows: parseTickets(texts, today), failure: null };
  } finally {
    URL.revokeObjectURL(url);
  }
}

import { localDate } from '@/domain/dates';
import { createQueue } from '@/domain/queue';
import type { ImageReading, ImageTicketReader } from '@/services/imageTicketReader';
import { failedReading } from '../protocol';
import { openPageSession, type PageLink, type PageSession } from './pageSession';

/** Long enough for the next image of a batch to find the engine still warm. */
export const IDLE_LIMIT_MS = 5_000;

/** A file crosses to the page as one string, which has to fit in the app's memory. */
export const MAX_FILE_BYTES = 32 * 1024 * 1024;

export interface ImageFile {
  size: number;
  base64(): Promise<string>;
}

export interface PagePlatform {
  openImage(uri: string): Promise<ImageFile>;
  locatePage(): Promise<string>;
  /** Mounts the page afresh, or unmounts it. */
  showPage(link: PageLink | null): void;
}

export function createPageReader(platform: PagePlatform): ImageTicketReader {
  const enqueue = createQueue();
  let session: PageSession | null = null;
  let idle: ReturnType<typeof setTimeout> | undefined;

  const release = (): void => session?.close();

  function startSession(pageUri: string): PageSession {
    const started = openPageSession(pageUri, () => {
      session = null;
      platform.showPage(null);
    });
    platform.showPage(started);
    return started;
  }

  async function askPage(imageUri: string, signal?: AbortSignal): Promise<ImageReading> {
    const file = await platform.openImage(imageUri);
    if (file.size > MAX_FILE_BYTES) return failedReading('tooLarge');
    const [imageBase64, pageUri] = await Promise.all([file.base64(), platform.locatePage()]);
    if (signal?.aborted) return failedReading('readerFailed');
    session ??= startSession(pageUri);
    return session.read({ imageBase64, today: localDate(Date.now()) });
  }

  async function readNow(imageUri: string, signal?: AbortSignal): Promise<ImageReading> {
    clearTimeout(idle);
    signal?.addEventListener('abort', release);
    try {
      return await askPage(imageUri, signal);
    } catch {
      release();
      return failedReading('readerFailed');
    } finally {
      signal?.removeEventListener('abort', release);
      if (session) idle = setTimeout(release, IDLE_LIMIT_MS);
    }
  }

  return { read: (imageUri, signal) => enqueue(() => readNow(imageUri, signal)) };
}

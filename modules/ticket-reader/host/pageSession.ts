import type { ImageReading } from '@/services/imageTicketReader';
import { failedReading, type PageMessage, type ReadRequest } from '../protocol';

export const SILENCE_LIMIT_MS = 30_000;

type Send = (message: string) => void;

/** What a WebView or an iframe needs to show the page and carry its messages. */
export interface PageLink {
  uri: string;
  /** Takes a message from the page, and the way to answer it. */
  receive(message: string, reply: Send): void;
  close(): void;
}

/** One life of the page, from loading it to its end. */
export interface PageSession extends PageLink {
  read(request: ReadRequest): Promise<ImageReading>;
}

export function openPageSession(uri: string, onClose: () => void): PageSession {
  let isClosed = false;
  let send: Send | null = null;
  let unsent: ReadRequest | null = null;
  let answer: ((reading: ImageReading) => void) | null = null;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function finish(reading: ImageReading): void {
    clearTimeout(silence);
    answer?.(reading);
    answer = null;
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    finish(failedReading('readerFailed'));
    onClose();
  }

  function carryOn(): void {
    clearTimeout(silence);
    silence = setTimeout(close, SILENCE_LIMIT_MS);
    if (!send || !unsent) return;
    const message = JSON.stringify(unsent);
    unsent = null;
    send(message);
  }

  return {
    uri,
    close,
    receive(text, reply) {
      if (isClosed) return;
      send = reply;
      const message = JSON.parse(text) as PageMessage;
      if (message.type === 'done') finish(message.reading);
      else carryOn();
    },
    read: (request) =>
      new Promise((resolve) => {
        answer = resolve;
        unsent = request;
        carryOn();
      }),
  };
}

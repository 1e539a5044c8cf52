import { useLayoutEffect, useRef, type ReactElement } from 'react';
import {
  createHostedReader,
  type FrameProps,
  type HostedReader,
} from '@/modules/ticket-reader/host/hostedReader';
import type { ImageFile } from '@/modules/ticket-reader/host/pageReader';

function InlineFrame({ link }: FrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    function receive({ source, data }: MessageEvent<string>): void {
      const page = frame.current?.contentWindow;
      // A sandboxed frame has no origin to address.
      if (page && source === page) link.receive(data, (message) => page.postMessage(message, '*'));
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [link]);

  return <iframe ref={frame} src={link.uri} sandbox="allow-scripts" title="Ticket reader" hidden />;
}

const base64Of = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

async function openImage(uri: string): Promise<ImageFile> {
  const blob = await (await fetch(uri)).blob();
  return { size: blob.size, base64: () => base64Of(blob) };
}

export const createBrowserTicketReader = (): HostedReader =>
  createHostedReader(InlineFrame, openImage);

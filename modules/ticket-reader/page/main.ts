import { failedReading, type PageMessage, type ReadRequest } from '../protocol';
import { readImage } from './readImage';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const HEARTBEAT_MS = 250;

let lastHeartbeat = 0;

function tell(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

// Timers are throttled in a hidden page, and messages are not.
const nextTask = (): Promise<unknown> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });

/** Shows that the page is alive, and gives a host that shares its thread a turn. */
async function heartbeat(): Promise<void> {
  if (performance.now() - lastHeartbeat < HEARTBEAT_MS) return;
  lastHeartbeat = performance.now();
  tell({ type: 'working' });
  await nextTask();
}

async function answer({ data }: MessageEvent<string>): Promise<void> {
  const reading = await readImage(JSON.parse(data) as ReadRequest, heartbeat).catch((error) => {
    console.error(error);
    return failedReading('readerFailed');
  });
  tell({ type: 'done', reading });
}

// Android's WebView dispatches on the document without bubbling, which only capturing hears.
window.addEventListener('message', answer, { capture: true });
tell({ type: 'ready' });

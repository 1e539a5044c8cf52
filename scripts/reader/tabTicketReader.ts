import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { BrowserContext, Page } from '@playwright/test';
import { buildPage } from '@/modules/ticket-reader/buildPage';
import { createPageReader, type ImageFile } from '@/modules/ticket-reader/host/pageReader';
import type { PageLink } from '@/modules/ticket-reader/host/pageSession';
import type { ImageTicketReader } from '@/services/imageTicketReader';

async function openImage(path: string): Promise<ImageFile> {
  const bytes = await readFile(path);
  return { size: bytes.length, base64: async () => bytes.toString('base64') };
}

/** Loads the page from its file, and talks to it the way that Android's WebView does. */
async function connect(tab: Page, link: PageLink): Promise<void> {
  function reply(message: string): void {
    tab
      .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), message)
      .catch(link.close);
  }
  tab.on('crash', link.close).on('close', link.close);
  await tab.exposeFunction('tellHost', (message: string) => link.receive(message, reply));
  await tab.addInitScript('window.ReactNativeWebView = { postMessage: (text) => tellHost(text) }');
  await tab.goto(link.uri);
}

/** The shipped reader with a browser tab for its WebView. It takes paths of files. */
export function createTabTicketReader(browser: BrowserContext): ImageTicketReader {
  const pageUri = pathToFileURL(buildPage()).href;
  let tab: Promise<Page> | null = null;
  return createPageReader({
    openImage,
    locatePage: async () => pageUri,
    showPage(link) {
      void tab?.then((shown) => shown.close());
      tab = link && browser.newPage();
      if (link) tab?.then((opened) => connect(opened, link)).catch(link.close);
    },
  });
}

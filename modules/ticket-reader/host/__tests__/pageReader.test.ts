import type { PageMessage } from '../../protocol';
import { createPageReader, IDLE_LIMIT_MS, MAX_FILE_BYTES } from '../pageReader';
import { SILENCE_LIMIT_MS, type PageLink } from '../pageSession';

const NO_TICKETS = { rows: [], failure: null };
const FAILED = { rows: [], failure: 'readerFailed' };

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function setUp() {
  const page = { link: null as PageLink | null, loads: 0, images: [] as string[] };
  const reader = createPageReader({
    async openImage(uri) {
      if (uri === 'gone') throw new Error('No such file');
      return { size: uri === 'huge' ? MAX_FILE_BYTES + 1 : 1, base64: async () => uri };
    },
    locatePage: async () => 'file:///reader.html',
    showPage(link) {
      page.link = link;
      if (link) page.loads++;
    },
  });
  async function pageSays(message: PageMessage) {
    await wait();
    page.link!.receive(JSON.stringify(message), (text) =>
      page.images.push(JSON.parse(text).imageBase64),
    );
  }
  async function pageAnswers() {
    await pageSays({ type: 'ready' });
    await pageSays({ type: 'done', reading: NO_TICKETS });
  }
  return { reader, page, pageSays, pageAnswers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads a batch in turn on one page, and releases it when idle', async () => {
  const { reader, page, pageSays, pageAnswers } = setUp();
  const readings = Promise.all([reader.read('first'), reader.read('second')]);
  await pageAnswers();
  await pageSays({ type: 'done', reading: NO_TICKETS });
  expect(await readings).toEqual([NO_TICKETS, NO_TICKETS]);
  expect(page).toMatchObject({ loads: 1, images: ['first', 'second'] });
  await wait(IDLE_LIMIT_MS);
  expect(page.link).toBeNull();
});

it('waits for as long as the page keeps working', async () => {
  const { reader, pageSays } = setUp();
  const reading = reader.read('long');
  await pageSays({ type: 'ready' });
  await wait(SILENCE_LIMIT_MS - 1);
  await pageSays({ type: 'working' });
  await wait(SILENCE_LIMIT_MS - 1);
  await pageSays({ type: 'done', reading: NO_TICKETS });
  expect(await reading).toEqual(NO_TICKETS);
});

it.each<[string, (link: PageLink, cancel: AbortController) => unknown]>([
  ['the page hangs', () => wait(SILENCE_LIMIT_MS)],
  ['its view dies', (link) => link.close()],
  ['the user cancels', (_, cancel) => cancel.abort()],
])('gives up and starts afresh when %s', async (_, mishap) => {
  const { reader, page, pageAnswers } = setUp();
  const cancel = new AbortController();
  const first = reader.read('first', cancel.signal);
  await wait();
  await mishap(page.link!, cancel);
  expect(await first).toEqual(FAILED);
  expect(page.link).toBeNull();

  const second = reader.read('second');
  await pageAnswers();
  expect(await second).toEqual(NO_TICKETS);
  expect(page).toMatchObject({ loads: 2, images: ['second'] });
});

it('loads no page for a missing file, a huge one or a cancelled read', async () => {
  const { reader, page } = setUp();
  expect(await reader.read('gone')).toEqual(FAILED);
  expect(await reader.read('huge')).toEqual({ rows: [], failure: 'tooLarge' });
  expect(await reader.read('late', AbortSignal.abort())).toEqual(FAILED);
  expect(page.loads).toBe(0);
});

import { fixedRowReader } from '@/dev/standIns/fixedRowReader';
import { readImages } from '../readImages';

function importing(uris, imagesLeft, { spend = jest.fn(), ...watch } = {}) {
  const read = jest.fn(async (uri) =>
    uri === 'news' ? { rows: [], failure: null } : fixedRowReader.read(uri),
  );
  const discarded = [];
  const photos = { discard: async (uri) => discarded.push(uri) };
  const images = uris.map((uri) => ({ uri, pixels: uri === 'huge' ? 40_000_001 : 3_000_000 }));
  return {
    read,
    spend,
    discarded,
    batch: readImages({ ticketReader: { read }, photos }, images, { imagesLeft, spend }, watch),
  };
}

it('reads until the images left have given tickets, and parses none after', async () => {
  const uris = ['a', 'news', 'huge', 'b', 'c', 'd'];
  const { batch, read, spend, discarded } = importing(uris, 2);
  expect(await batch).toMatchObject({
    blockedCount: 2,
    fruitless: [
      { position: 2, cause: 'noTickets' },
      { position: 3, cause: 'tooLarge' },
    ],
  });
  expect(read.mock.calls.map(([uri]) => uri)).toEqual(['a', 'news', 'b']);
  expect(spend).toHaveBeenCalledTimes(2);
  expect(discarded).toEqual(uris);
});

it('keeps the rows that were paid for when cancelled, and discards every image', async () => {
  const cancel = new AbortController();
  const onProgress = (share) => share > 0 && cancel.abort();
  const { batch, spend, discarded } = importing(['a', 'b', 'c'], Infinity, {
    signal: cancel.signal,
    onProgress,
  });
  expect((await batch).rows).toHaveLength(4);
  expect(spend).toHaveBeenCalledTimes(1);
  expect(discarded).toHaveLength(3);
});

it('discards every image after a failure', async () => {
  const { batch, discarded } = importing(['a', 'b'], 5, {
    spend: () => Promise.reject(new Error('The disk is full')),
  });
  await expect(batch).rejects.toThrow('full');
  expect(discarded).toEqual(['a', 'b']);
});

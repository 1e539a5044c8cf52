import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { copyFolder } from '../copyFolder';
import { files } from '../files';
import { photos } from '../photos';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

it('shows a safety copy only once it is whole', async () => {
  await copyFolder.write('good.csv', '日付');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('The disk is full');
  });
  await expect(copyFolder.write('cut.csv', '日付')).rejects.toThrow('full');
  expect(await copyFolder.list()).toEqual(['good.csv']);
  expect(Buffer.from(await copyFolder.read('good.csv')).toString()).toBe('日付');
});

it.each([
  [4, 4],
  [3, undefined],
])(
  "reads a file within a limit of %i bytes, and deletes the picker's copy",
  async (limit, length) => {
    const copy = cached('picked', 'date');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'bets.csv' }] });
    expect((await files.pick(limit)).bytes?.length).toBe(length);
    expect(copy.exists).toBe(false);
  },
);

it('keeps only the latest export for the share sheet', async () => {
  await files.share('first.csv', 'a');
  await files.share('second.csv', 'b');
  const [first, second] = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect([first.exists, await second.text()]).toEqual([false, 'b']);
});

it('measures and discards picked images, and tells a refusal from a failure', async () => {
  const copy = cached('shot.png', 'pixels');
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: copy.uri, width: 20, height: 30 }],
  });
  expect(await photos.pick()).toEqual([{ uri: copy.uri, pixels: 600 }]);
  await photos.discard(copy.uri);
  expect(copy.exists).toBe(false);

  launchImageLibraryAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  expect(await photos.pick()).toBe('denied');
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('Unreadable'));
  await expect(photos.pick()).rejects.toThrow('Unreadable');
});

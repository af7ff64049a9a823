import { File } from 'expo-file-system';

import { expoFileStore } from '@/services/expo/expo-file-store';

afterEach(() => jest.restoreAllMocks());

it('reads back a file written into missing directories', async () => {
  await expoFileStore.writeFile('documents/a/b/c.png', Uint8Array.of(1, 2, 3));

  expect([...(await expoFileStore.readFile('documents/a/b/c.png'))]).toEqual([1, 2, 3]);
});

it('appends the chunks of a writer', async () => {
  const writer = await expoFileStore.openFileWriter('cache/run/a.zip');

  await writer.writeBytes(Uint8Array.of(1));
  await writer.writeBytes(Uint8Array.of(2, 3));
  await writer.close();

  expect([...(await expoFileStore.readFile('cache/run/a.zip'))]).toEqual([1, 2, 3]);
});

it('closes the handle when a write fails', async () => {
  const close = jest.fn();
  jest.spyOn(File.prototype, 'open').mockReturnValue({
    writeBytes: () => {
      throw new Error('ENOSPC');
    },
    close,
  });

  await expect(expoFileStore.writeFile('cache/full.png', Uint8Array.of(1))).rejects.toThrow('ENOSPC');

  expect(close).toHaveBeenCalledTimes(1);
});

it.each([
  ['a file', 'cache/tree/file', ['directory']],
  ['a directory', 'cache/tree/directory', ['file']],
  ['a missing path', 'cache/tree/missing', ['directory', 'file']],
])('deletes %s', async (_, path, expected) => {
  await expoFileStore.writeFile('cache/tree/directory/child', Uint8Array.of(1));
  await expoFileStore.writeFile('cache/tree/file', Uint8Array.of(1));

  await expoFileStore.deletePath(path);

  expect((await expoFileStore.listDirectory('cache/tree')).sort()).toEqual(expected);
});

it('lists nothing for a missing directory', async () => {
  expect(await expoFileStore.listDirectory('documents/missing')).toEqual([]);
});

it('percent-encodes a name in a URI', () => {
  expect(expoFileStore.getUri('cache/run/图 #1.zip')).toMatch(/^file:.*\/run\/%E5%9B%BE%20%231\.zip$/);
});

import { File } from 'expo-file-system';

import { nativeFiles } from '../native';

// expo-file-system ships an in-memory native module for Jest.

describe('native files', () => {
  it('replaces an existing file', async () => {
    await nativeFiles.write('a.jpg', Uint8Array.of(1, 2, 3));

    await nativeFiles.write('a.jpg', Uint8Array.of(4));

    expect([...((await nativeFiles.read('a.jpg')) ?? [])]).toEqual([4]);
  });

  it('stores files in the document directory, which the system does not purge', async () => {
    await nativeFiles.write('b.jpg', Uint8Array.of(1));

    expect(await nativeFiles.getUri('b.jpg')).toMatch(/document\/files\/b\.jpg$/);
    expect(await nativeFiles.listNames()).toContain('b.jpg');
  });

  it('rejects a write that stored only part of the bytes', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => undefined);

    await expect(nativeFiles.write('c.jpg', Uint8Array.of(1))).rejects.toThrow('holds 0 bytes');
  });

  it('treats an absent file as null, and its removal as done', async () => {
    await nativeFiles.remove('absent.jpg');

    expect([await nativeFiles.read('absent.jpg'), await nativeFiles.getUri('absent.jpg')]).toEqual([
      null,
      null,
    ]);
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { documents } from './documents';
import { photoFiles } from './photoFiles';
import { thumbnails } from './thumbnails';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function temporaryFile(name, content = JPEG) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('photo files', () => {
  test('a kept photo leaves the cache for the documents folder', async () => {
    await photoFiles.keep(temporaryFile('cropped.jpg'), 'maple.jpg');

    expect(Paths.cache.list()).toEqual([]);
    expect(await photoFiles.list()).toEqual(['maple.jpg']);
    expect(photoFiles.uriOf('maple.jpg')).toBe(new File(Paths.document, 'photos/maple.jpg').uri);
    expect(await (await photoFiles.open('maple.jpg')).bytes()).toEqual(JPEG);
  });

  test('a photo that is gone opens as null and can be removed again', async () => {
    expect(await photoFiles.list()).toEqual([]);
    await photoFiles.keep(temporaryFile('cropped.jpg'), 'maple.jpg');

    await photoFiles.remove('maple.jpg');
    await photoFiles.remove('maple.jpg');

    expect(await photoFiles.open('maple.jpg')).toBeNull();
  });
});

describe('thumbnails', () => {
  const photo = { key: 'abc', url: 'https://stockbed.test/media/abc?size=thumb' };

  function download(content, failure?) {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
      file.write(content);
      if (failure) throw failure;
      return file;
    });
    return thumbnails.keep(photo, new AbortController().signal);
  }

  test('the stored copy is shown until everything is cleared', async () => {
    await download(JPEG);
    expect(thumbnails.uriOf(photo)).toBe(new File(Paths.document, 'thumbnails/abc.jpg').uri);

    await thumbnails.clear();

    expect(thumbnails.uriOf(photo)).toBe(photo.url);
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test.each([
    ["a captive portal's page", () => download('<html>Sign in to the Wi-Fi')],
    ['the half that Android leaves of a failed download', () => download(JPEG, new Error('Reset'))],
  ])('%s is not kept', async (_name, attempt) => {
    await expect(attempt()).rejects.toThrow();

    expect(thumbnails.uriOf(photo)).toBe(photo.url);
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('documents', () => {
  test('a picked file keeps its own name, and has a size when its provider gives none', async () => {
    const uri = temporaryFile('3f2a.csv', 'Name,Qty');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Week 12.csv' }] });

    const picked = await documents.pick();

    expect(picked).toMatchObject({ name: 'Week 12.csv', size: 8 });
    expect(await picked.file.text()).toBe('Name,Qty');
  });

  test('cancelling the picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pick()).toBeNull();
  });

  test('sharing again replaces the file, whatever its name holds', async () => {
    const shared = { name: '../A/B #1.pdf', mimeType: 'application/pdf' };
    await documents.share({ ...shared, bytes: new Uint8Array([1, 2, 3]) });
    await documents.share({ ...shared, bytes: new Uint8Array([4]) });

    const file = new File(Paths.cache, 'shared', '..-A-B -1.pdf');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'application/pdf' });
    expect([...(await file.bytes())]).toEqual([4]);
  });
});

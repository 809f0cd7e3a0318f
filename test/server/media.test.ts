import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PHOTO_LIMITS } from '@stockbed/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { afterRestore } from '../../server/src/manage/afterRestore';
import { removeUnusedPhotos } from '../../server/src/media/unusedPhotos';
import { makeJpeg } from '../support/jpeg';
import { listingOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/server';
import { addApprovedListing, addListing, addPhoto, applied } from '../support/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const download = ({ key }, query = '') => server.anonymous.get(`/media/${key}${query}`);
const filesOf = ({ supplierId }) => readdir(join(server.mediaDir, supplierId));
const paddedTo = async (bytes) => Buffer.concat([await makeJpeg()], bytes);

async function claimingToBe(edge) {
  const jpeg = await makeJpeg();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(edge, frameHeader + 5);
  jpeg.writeUInt16BE(edge, frameHeader + 7);
  return jpeg;
}

test('a camera photo is stored upright, within 2048 px, with a thumbnail and no EXIF', async () => {
  const grower = await server.addSupplier();
  const sideways = await sharp(await makeJpeg({ width: 4000, height: 3000 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ana Reyes' } })
    .toBuffer();
  expect(sideways.includes('Ana Reyes')).toBe(true);

  const { body: photo } = await grower.upload('/media', sideways);
  expect(photo).toMatchObject({
    url: `${server.url}/media/${photo.key}`,
    width: 1536,
    height: 2048,
  });
  const full = await download(photo);
  expect(full.headers.get('Content-Type')).toBe('image/jpeg');
  expect(full.headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
  expect(await sharp(full.body).metadata()).not.toHaveProperty('exif');
  const thumb = await download(photo, '?size=thumb');
  expect(await sharp(thumb.body).metadata()).toMatchObject({ width: 240, height: 320 });
});

test('the same bytes give one supplier the same key, and another supplier its own', async () => {
  const [grower, rival] = [await server.addSupplier(), await server.addSupplier()];
  const jpeg = await makeJpeg();
  const replies = await Promise.all(
    [grower, grower, grower, rival].map((one) => one.upload('/media', jpeg)),
  );
  const [first, second, third, rivals] = replies.map(({ body }) => body.key);
  expect([second, third]).toEqual([first, first]);
  expect(rivals).not.toBe(first);
  expect((await filesOf(grower)).sort()).toEqual([
    `${first}.jpg`,
    `${first}.print.jpg`,
    `${first}.thumb.jpg`,
  ]);
});

test('uploading again mends a photo whose files were lost', async () => {
  const grower = await server.addSupplier();
  const jpeg = await makeJpeg();
  const { body: photo } = await grower.upload('/media', jpeg);
  await rm(join(server.mediaDir, grower.supplierId), { recursive: true });
  const missing = await download(photo);
  expect([missing.status, missing.headers.get('Cache-Control')]).toEqual([404, 'no-store']);
  await grower.upload('/media', jpeg);
  expect((await download(photo)).status).toBe(200);
});

test('a photo of exactly 10 MB is taken', async () => {
  const grower = await server.addSupplier();
  expect((await grower.upload('/media', await paddedTo(PHOTO_LIMITS.maxBytes))).status).toBe(200);
});

test.each([
  [
    'a PNG named as a JPEG',
    'unsupported_media',
    async () =>
      sharp(await makeJpeg())
        .png()
        .toBuffer(),
  ],
  ['an empty file', 'unsupported_media', async () => Buffer.alloc(0)],
  ['a JPEG signature alone', 'unreadable_file', async () => Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  [
    'a JPEG cut short',
    'unreadable_file',
    async () => (await makeJpeg({ width: 900, height: 900 })).subarray(0, 3000),
  ],
  ['a byte more than 10 MB', 'too_large', () => paddedTo(PHOTO_LIMITS.maxBytes + 1)],
  ['a small file that claims 3,600 megapixels', 'too_large', () => claimingToBe(60_000)],
])('%s is refused as %s, and nothing is stored', async (_, code, make) => {
  const grower = await server.addSupplier();
  expect((await grower.upload('/media', await make())).body.error.code).toBe(code);
  await expect(filesOf(grower)).rejects.toMatchObject({ code: 'ENOENT' });
});

describe('the nightly sweep', () => {
  async function sweepNowAndAfter(days) {
    await removeUnusedPhotos(server);
    await server.db.$client.query('update media set unused_since = unused_since - $1::interval', [
      `${days} days`,
    ]);
    await removeUnusedPhotos(server);
  }
  const withPhotos = (listing, ...photos) =>
    listingOp.update(listing, { photos: photos.map(({ key }) => ({ key })) });

  test('lets a phone that was away for a month attach an uploaded or a detached photo', async () => {
    const grower = await server.addSupplier();
    const listing = await addListing(grower);
    await sweepNowAndAfter(400);
    const uploaded = await addPhoto(grower);
    const bare = await applied(grower, withPhotos(listing));
    await sweepNowAndAfter(35);

    const { photos } = await applied(grower, withPhotos(bare, uploaded, listing.photos[0]));
    await sweepNowAndAfter(400);
    expect(photos).toHaveLength(2);
    for (const photo of photos) expect((await download(photo)).status).toBe(200);
  });

  test('removes what no listing or approval has used for half a year', async () => {
    const grower = await server.addSupplier();
    const approved = await addApprovedListing(grower, await server.addAdmin());
    const [current, unused] = [await addPhoto(grower), await addPhoto(grower)];
    await applied(grower, withPhotos(approved, current));
    await sweepNowAndAfter(181);

    expect((await download(unused)).status).toBe(404);
    expect((await download(current)).status).toBe(200);
    expect((await download(approved.photos[0])).status).toBe(200);
    expect(await filesOf(grower)).toHaveLength(6);
  });
});

test('after a restore, a photo newer than the backup belongs to its supplier again', async () => {
  const [grower, rival] = [await server.addSupplier(), await server.addSupplier()];
  const photo = await addPhoto(grower);
  await server.db.$client.query('delete from media where key = $1', [photo.key]);

  expect(await afterRestore(server)).toEqual({ adopted: 1, unreadable: 0 });
  const photos = [{ key: photo.key }];
  expect((await addListing(grower, { photos })).photos).toEqual([photo]);
  await expect(addListing(rival, { photos })).rejects.toThrow('422');
});

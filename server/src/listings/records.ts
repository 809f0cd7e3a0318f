import type { Listing, Photo } from '@stockbed/domain';

/** Stored photo addresses are relative, so that they follow a change of PUBLIC_URL. */
export const toPhoto = ({ key, width, height }: Omit<Photo, 'url'>, publicUrl = ''): Photo => ({
  key,
  url: `${publicUrl}/media/${key}`,
  width,
  height,
});

/** Makes the photo addresses in any JSON absolute. Users' text cannot match: its quotes are escaped. */
export const withPublicUrls = (json: string, publicUrl: string) =>
  json.split('"url":"/media/').join(`"url":"${publicUrl}/media/`);

/** Reads a stored record. Leave `publicUrl` out for a listing that will be stored again. */
export const parseListing = (record: string, publicUrl?: string): Listing =>
  JSON.parse(publicUrl ? withPublicUrls(record, publicUrl) : record);

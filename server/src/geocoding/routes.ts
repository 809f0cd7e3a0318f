import { BLANK_ADDRESS, geocodedSchema, sentAddressSchema, type Address } from '@stockbed/domain';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { createRouter, jsonBody, jsonReply, route } from '../http/router';
import { findTown } from './gazetteer';
import { searchNominatim } from './nominatim';

const geocode = route({
  method: 'post',
  path: '/geocode',
  access: 'supplier',
  summary: 'Find the position of an address. It is 404 when unknown or ambiguous.',
  request: { body: jsonBody(sentAddressSchema) },
  responses: { 200: jsonReply(geocodedSchema, 'The position') },
});

export function geocodingRoutes({ settings: { geocoderUrl }, log }: ServerContext) {
  async function findStreet(address: Address) {
    if (!geocoderUrl) return undefined;
    return searchNominatim(geocoderUrl, address).catch((err: unknown) => {
      log.warn({ err }, 'The geocoder failed, so the gazetteer answers');
      return undefined;
    });
  }

  return createRouter().openapi(geocode, async (c) => {
    const address = { ...BLANK_ADDRESS, ...c.req.valid('json') };
    const found = (await findStreet(address)) ?? (await findTown(address));
    if (!found) throw new HttpError('not_found', "Couldn't find that address");
    return c.json(found, 200);
  });
}

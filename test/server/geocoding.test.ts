import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { listen } from '../../server/src/http/listen';
import { siteFields } from '../support/ops';
import { startTestServer } from '../support/server';

const near = (lat, lng) => ({
  lat: expect.closeTo(lat, 0),
  lng: expect.closeTo(lng, 0),
  precision: 'town',
});

describe('the gazetteer', () => {
  let server, grower;
  beforeAll(async () => {
    server = await startTestServer();
    grower = await server.addSupplier();
  });
  afterAll(() => server.close());

  test.each([
    ['McMinnville', 'Oregon', 'US', 45.2, -123.2],
    ['McMinnville', 'TN', 'US', 35.7, -85.8],
    ['MC MINNVILLE', 'tenn.', 'us', 35.7, -85.8],
    ['St Paul', 'mn', 'US', 44.9, -93.1],
    ['Mt. Vernon', 'Washington', 'US', 48.4, -122.3],
    ['Dover', 'DE', 'US', 39.2, -75.5],
    ['Aurora', 'CO', 'US', 39.7, -104.8],
    ['New York', 'NY', 'US', 40.7, -74],
    ['Richmond', 'B.C.', 'CA', 49.2, -123.1],
    ['Ashford', 'Kent', 'GB', 51.1, 0.9],
    ['malaga', '', 'ES', 36.7, -4.4],
    ['Boskoop', 'Zuid-Holland', 'NL', 52.1, 4.7],
    ['Lodz', '', 'PL', 51.8, 19.5],
  ])('finds %s, %s, %s', async (city, region, country, lat, lng) => {
    const address = { city, region, country, postcode: null };
    expect((await grower.post('/geocode', address)).body).toEqual(near(lat, lng));
  });

  test.each([
    ['a name that two states have', 'McMinnville', ''],
    ['a town that is only in another state', 'Seattle', 'Texas'],
    ['an unknown town', 'Nowhere At All', 'Oregon'],
    ['a pattern', '.*(', 'Oregon'],
    ['no town', '', 'Oregon'],
  ])('makes no guess for %s', async (_, city, region) => {
    expect(await grower.post('/geocode', siteFields({ city, region }))).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found', message: "Couldn't find that address" } },
    });
  });
});

describe("with the operator's Nominatim", () => {
  const answer = vi.fn();
  let nominatim, server, grower;
  beforeAll(async () => {
    nominatim = await listen(answer, { host: '127.0.0.1', port: 0 });
    server = await startTestServer({
      settings: { geocoderUrl: `http://127.0.0.1:${nominatim.port}/osm` },
    });
    grower = await server.addSupplier();
  });
  afterAll(() => Promise.all([server.close(), nominatim.drain()]));

  const place = (rank) => Response.json([{ lat: '45.2345', lon: '-123.1234', place_rank: rank }]);

  test('a street is found by a structured search, with each line kept as text', async () => {
    answer.mockImplementation(() => place(30));
    const { body } = await grower.post(
      '/geocode',
      siteFields({ addressLine1: '5 Elm&limit=9 #2' }),
    );
    expect(body).toEqual({ lat: 45.2345, lng: -123.1234, precision: 'street' });
    const asked = new URL(answer.mock.lastCall[0].url);
    expect(asked.pathname).toBe('/osm/search');
    expect(Object.fromEntries(asked.searchParams)).toEqual({
      street: '5 Elm&limit=9 #2',
      city: 'McMinnville',
      state: 'Oregon',
      postalcode: '97128',
      countrycodes: 'us',
      format: 'jsonv2',
      limit: '1',
    });
  });

  test('a village is not passed off as a street', async () => {
    answer.mockImplementation(() => place(19));
    expect((await grower.post('/geocode', siteFields())).body.precision).toBe('town');
  });

  test.each([
    ['finds nothing', () => Response.json([])],
    ['finds only the state', () => place(8)],
    ['fails', () => new Response('Down', { status: 503 })],
    ['answers with a page', () => new Response('<html></html>')],
  ])('the gazetteer answers when it %s', async (_, reply) => {
    answer.mockImplementation(reply);
    const { body } = await grower.post('/geocode', siteFields({ region: 'TN' }));
    expect(body).toEqual(near(35.7, -85.8));
  });
});

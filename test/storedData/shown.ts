/** A photo's address holds the port of one test server, so it is no part of what is stored. */
const withoutUrls = (value) =>
  JSON.parse(JSON.stringify(value, (key, inner) => (key === 'url' ? undefined : inner)));

export async function shownOnPhone(app) {
  const reviews = await app.reviews.list();
  return withoutUrls({
    account: app.session.state.getState().profile.account,
    listings: await app.listings.find({}, { sort: 'name' }),
    sites: await app.sites.list(),
    siteNames: await app.sites.names(),
    requests: await app.requests.open({}),
    notifications: await app.notifications.list(100),
    outbox: await app.outbox.counts(),
    reviews: reviews.map(({ entityId, was, mine }) => ({ entityId, was, mine })),
  });
}

export async function shownByServer(supplier) {
  const { listings, locations, requests, notifications, deleted } = (await supplier.get('/sync'))
    .body;
  const history = await Promise.all(
    listings.map(async ({ id }) => (await supplier.get(`/listings/${id}/history`)).body.items),
  );
  return withoutUrls({ listings, locations, requests, notifications, deleted, history });
}

import { randomUUID } from 'node:crypto';
import {
  buyerRequestSchema,
  newRequestSchema,
  reviewDecisionSchema,
  reviewListing,
  type BuyerRequest,
} from '@stockbed/domain';
import { Hono } from 'hono';
import { HttpError, notFound } from '../../server/src/http/errors';
import { notify } from './nursery';
import { callerOf, found, parse, type MemoryEnv, type State } from './state';

function findListing({ nurseries }: State, id: string) {
  const nursery = found(nurseries.find(({ listings }) => listings.has(id)));
  return { nursery, listing: found(nursery.listings.get(id)) };
}

/** Every listing of a status, whole and on one page. Search and paging are the real server's. */
function pageOf({ nurseries, epoch }: State, status: string) {
  const items = nurseries
    .flatMap(({ listings }) => [...listings.values()])
    .filter((listing) => listing.status === status)
    .map((listing) => ({ ...listing, epoch }));
  return { items, nextCursor: null };
}

export const staffRoutes = new Hono<MemoryEnv>()
  .get('/admin/listings', (c) => {
    callerOf(c, 'admin');
    return c.json(pageOf(c.env, c.req.query('status') ?? 'pending'));
  })
  .post('/admin/listings/:id/review', async (c) => {
    callerOf(c, 'admin');
    const review = parse(reviewDecisionSchema, await c.req.json());
    const { nursery, listing: before } = findListing(c.env, c.req.param('id'));
    const listing = reviewListing(before, review, { now: c.env.now(), epoch: c.env.epoch });
    if (!listing) throw new HttpError('conflict', 'This listing has changed since you saw it.');

    const { id, commonName: plantName, rejectionReason } = listing;
    nursery.listings.set(id, listing);
    notify(nursery, {
      type: listing.status === 'approved' ? 'listing_approved' : 'listing_rejected',
      refId: id,
      facts: { listingId: id, plantName, reason: rejectionReason ?? undefined },
      createdAt: listing.updatedAt,
    });
    return c.json(listing);
  })
  .get('/marketplace/listings', (c) => {
    callerOf(c, 'buyer');
    return c.json(pageOf(c.env, 'approved'));
  })
  .post('/marketplace/requests', async (c) => {
    const { account } = callerOf(c, 'buyer');
    const wanted = parse(newRequestSchema, await c.req.json());
    const { nursery, listing } = findListing(c.env, wanted.listingId);
    if (listing.status !== 'approved') throw notFound();

    const request: BuyerRequest = {
      ...wanted,
      id: randomUUID(),
      supplierId: listing.supplierId,
      plantName: listing.commonName,
      status: 'open',
      createdAt: c.env.now(),
    };
    const { id, listingId, plantName, projectName, quantity, createdAt } = request;
    nursery.requests.set(id, request);
    c.env.buyers.set(id, account.id);
    const facts = { listingId, plantName, projectName, quantity };
    notify(nursery, { type: 'request_new', refId: id, facts, createdAt });
    return c.json(request);
  })
  .patch('/marketplace/requests/:id', async (c) => {
    const { account } = callerOf(c, 'buyer');
    const { status } = parse(buyerRequestSchema.pick({ status: true }), await c.req.json());
    const id = c.req.param('id');
    if (c.env.buyers.get(id) !== account.id) throw notFound();

    const { requests, listings } = found(
      c.env.nurseries.find((nursery) => nursery.requests.has(id)),
    );
    const request = { ...found(requests.get(id)), status };
    if (status !== 'closed' && !listings.has(request.listingId)) {
      throw new HttpError('wrong_status', 'The listing was deleted.');
    }
    requests.set(id, request);
    return c.json(request);
  });

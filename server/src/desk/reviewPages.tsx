/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { idSchema, reviewDecisionSchema, versionSchema } from '@stockbed/domain';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/connect';
import { check, notFound } from '../http/errors';
import { decide } from '../review/decide';
import { findQueueItem, readQueue } from '../review/queue';
import { readForm, readQuery, refusalOf, type FormState } from './forms';
import type { SignedIn } from './guards';
import { link, PATHS, reviewLink } from './links';
import { findNextId, readWaitingNurseries } from './queries';
import { PricesPage } from './views/PricesPage';
import { QueuePage } from './views/QueuePage';
import { ReviewPage } from './views/ReviewPage';

const QUEUE_PAGE_SIZE = 50;
const PRICES_PAGE_SIZE = 200;

/** Leaves photo addresses relative, so that they are on the page's own origin. */
const SAME_ORIGIN = '';

const typedVersion = z.string().transform(Number).pipe(versionSchema);

/** Each ticked box is named by its listing's id, and holds the version that was shown. */
const tickedSchema = z.array(z.tuple([idSchema, typedVersion])).max(PRICES_PAGE_SIZE);

const findItem = async (db: Database, id?: string) =>
  id ? findQueueItem(db, SAME_ORIGIN, id) : undefined;

async function readItem(db: Database, c: Context) {
  const item = await findItem(db, idSchema.safeParse(c.req.param('id')).data);
  if (!item) throw notFound();
  return item;
}

async function showQueue(db: Database, c: Context<SignedIn>) {
  const { nursery, cursor, decided } = readQuery(c);
  const page = await readQueue(db, SAME_ORIGIN, {
    status: 'pending',
    supplierId: nursery,
    cursor,
    limit: QUEUE_PAGE_SIZE,
  });
  return c.html(
    <QueuePage
      admin={c.var.caller.account}
      nurseries={await readWaitingNurseries(db)}
      nursery={nursery}
      decided={await findItem(db, decided)}
      isFirstPage={!cursor}
      {...page}
    />,
  );
}

async function showListing(db: Database, c: Context<SignedIn>, form: FormState = {}) {
  const { nursery, decided } = readQuery(c);
  const item = await readItem(db, c);
  return c.html(
    <ReviewPage
      admin={c.var.caller.account}
      item={item}
      nursery={nursery}
      nextId={await findNextId(db, item, nursery)}
      decided={await findItem(db, decided)}
      form={form}
    />,
    form.refusal?.status,
  );
}

async function takeDecision(db: Database, c: Context<SignedIn>) {
  const item = await readItem(db, c);
  const typed = await readForm(c);
  // A browser counts a line break as one character and sends it as two.
  const reason = typed.reason?.replaceAll('\r\n', '\n');
  const review = { ...typed, reason, version: Number(typed.version) };
  const refusal = await refusalOf(() => decide(db, item.id, check(reviewDecisionSchema, review)));
  if (refusal) return showListing(db, c, { typed, refusal });

  const query = { nursery: readQuery(c).nursery, decided: item.id };
  const nextId = await findNextId(db, item, query.nursery);
  return c.redirect(nextId ? reviewLink(nextId, query) : link(PATHS.queue, query), 303);
}

async function showPrices(db: Database, c: Context<SignedIn>) {
  const { nursery, approved, outdated } = readQuery(c);
  const { items } = await readQueue(db, SAME_ORIGIN, {
    status: 'pending',
    supplierId: nursery,
    onlyPrices: true,
    limit: PRICES_PAGE_SIZE,
  });
  return c.html(
    <PricesPage
      admin={c.var.caller.account}
      nurseries={await readWaitingNurseries(db, { onlyPrices: true })}
      nursery={nursery}
      changes={items}
      outcome={{ approved, outdated }}
    />,
  );
}

/** Each is a decision of its own, so one listing that has changed does not hold up the others. */
async function approvePrices(db: Database, c: Context) {
  const { epoch, ...boxes } = await readForm(c);
  const outcome = { approved: 0, outdated: 0 };
  for (const [id, version] of check(tickedSchema, Object.entries(boxes))) {
    const refusal = await refusalOf(() => decide(db, id, { decision: 'approve', version, epoch }));
    outcome[refusal ? 'outdated' : 'approved']++;
  }
  return c.redirect(link(PATHS.prices, { nursery: readQuery(c).nursery, ...outcome }), 303);
}

export const reviewPages = ({ db }: ServerContext) =>
  new Hono<SignedIn>()
    .get(PATHS.queue, (c) => showQueue(db, c))
    .get(`${PATHS.review}/:id`, (c) => showListing(db, c))
    .post(`${PATHS.review}/:id`, (c) => takeDecision(db, c))
    .get(PATHS.prices, (c) => showPrices(db, c))
    .post(PATHS.prices, (c) => approvePrices(db, c));

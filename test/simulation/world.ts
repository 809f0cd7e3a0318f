import { randomBytes } from 'node:crypto';
import { REVIEWED_FIELDS } from '@stockbed/domain';
import { makeJpeg } from '../support/jpeg';
import { healthy, pathOf, type Fault } from '../support/phone/faults';
import { createPhone } from '../support/phone/phone';
import { addListing, addSite } from '../support/stock';

const jpeg = await makeJpeg();

/** Decoders stop at the end of the image, so what follows it only makes the bytes unique. */
export const uniqueJpeg = () => Buffer.concat([jpeg, randomBytes(8)]);

export const contentOf = (listing) =>
  JSON.stringify(
    REVIEWED_FIELDS.map((field) =>
      field === 'photos' ? listing.photos.map(({ key }) => key) : listing[field],
    ),
  );

// Kept by SQLite itself, so that it holds exactly the ops whose transaction committed.
const RECORD_SAVED_OPS = `
  create temp table saved_ops (id, saved);
  create temp trigger op_saved after insert on outbox
    begin insert into saved_ops values (new.id, new.op); end;
  create temp table dropped_drafts (id);
  create temp trigger draft_dropped after delete on outbox when old.held
    begin insert into dropped_drafts values (old.id); end;
`;

/** One nursery with its phones, and a record of everything that the server told anyone. */
export async function createWorld(server, phones = 3) {
  const supplier = await server.addSupplier();
  const world = {
    server,
    supplier,
    admin: await server.addAdmin(),
    buyer: await server.addBuyer(),
    /** The listings that were there before the phones. */
    seeded: [],
    accounts: [],
    users: [],
    /** Each op that the server answered, by id, with every outcome that it gave. */
    answers: new Map<string, { op; outcomes: Set<string> }>(),
    /** The ops that were applied after a backup from which the server was then restored. */
    undoneByRestore: [],
    backups: [] as (() => void)[],
    /** Each decision that the server accepted, with the listing as the administrator saw it. */
    decisions: [],
    seenApproved: [],
    openAtDesk: undefined,
    /** Requests and replies that the network is still holding. */
    delayed: [] as (() => unknown)[],
  };

  async function witness(request: Request, deliver) {
    const sent = pathOf(request) === '/outbox' ? await request.clone().json() : undefined;
    const reply = await deliver(request);
    if (!['/outbox', '/sync'].includes(pathOf(request))) return reply;

    const { results = [], listings = [] } = await reply.clone().json();
    results.forEach(({ id, outcome }, index) => {
      if (outcome === 'skipped') return;
      if (!world.answers.has(id))
        world.answers.set(id, { op: sent.ops[index], outcomes: new Set() });
      world.answers.get(id).outcomes.add(outcome);
    });
    const records = [...listings, ...results.map(({ record }) => record)];
    world.seenApproved.push(...records.filter((record) => record?.status === 'approved'));
    return reply;
  }

  const locationId = (await addSite(supplier)).id;
  await addSite(supplier, { name: 'Yard' });
  const photos = [{ key: (await supplier.upload('/media', uniqueJpeg())).body.key }];
  for (const commonName of ['Ash', 'Beech']) {
    world.seeded.push(
      await addListing(supplier, { commonName, locationId, photos, action: 'submit' }),
    );
  }
  await decide(world, world.seeded[0], 'approve');

  for (let count = 0; count < phones; count += 1) {
    const phone = await createPhone(server);
    world.accounts.push(await server.addColleague(supplier));
    const user = {
      phone,
      account: world.accounts[count],
      clockSkewMs: 0,
      /** The ops of conflict drafts that the user applied or discarded. */
      settledOps: [] as string[],
      lastSale: {},
      /** What becomes of this phone's next requests. */
      faults: [] as Fault[],
      async signIn() {
        const { email, password } = user.account;
        const handover = await phone.app.session.signIn({ email, password });
        await handover?.send();
      },
    };
    phone.network = (request, deliver) => {
      const isThumbnail = pathOf(request).startsWith('/media/');
      const fault = (!isThumbnail && user.faults.shift()) || healthy;
      return fault(request, (passed) => witness(passed, deliver));
    };
    phone.database.exec(RECORD_SAVED_OPS);
    await user.signIn();
    await phone.app.sync.syncNow();
    world.users.push(user);
  }
  backUp(world);
  return world;
}

/** A restore takes the record of what happened back with the server. Only the in-memory one can. */
export function backUp(world) {
  const restoreServer = world.server.backUp?.();
  if (!restoreServer) return;
  const { answers, decisions, seenApproved } = world;
  const record = structuredClone({ answers, decisions, seenApproved });
  world.backups.push(() => {
    for (const [id, { op, outcomes }] of world.answers) {
      if (outcomes.has('applied') && !record.answers.has(id)) world.undoneByRestore.push(op);
    }
    Object.assign(world, structuredClone(record), { openAtDesk: undefined });
    restoreServer();
  });
}

export async function decide(world, seen, decision: 'approve' | 'reject') {
  const review = { decision, reason: 'Photo unclear', version: seen.version };
  const { status, body } = await world.admin.post(`/admin/listings/${seen.id}/review`, review);
  if (status === 200) world.decisions.push({ seen, result: body });
}

import { randomInt, randomUUID } from 'node:crypto';
import { inviteAccount } from '../../../server/src/accounts/provisioning';
import { takeMail } from '../../support/inbox';
import { makeJpeg } from '../../support/jpeg';
import { listingFields, listingOp, siteFields, siteOp } from '../../support/ops';
import { addApprovedListing, addListing, addRequest, addSite } from '../../support/stock';

/** A nursery with a record of each kind, all of which bear `secretName`. */
export async function addScene(server) {
  const secretName = randomUUID();
  const grower = await server.addSupplier({ nursery: secretName });
  const [admin, buyer] = [await server.addAdmin(), await server.addBuyer()];
  const { id: locationId } = await addSite(grower, { name: secretName });
  const listing = await addApprovedListing(grower, admin, { commonName: secretName, locationId });
  const request = await addRequest(buyer, listing);
  const { cursor, epoch, notifications } = (await grower.get('/sync')).body;
  const placed = { locationId, photos: [{ key: listing.photos[0].key }] };
  return {
    server,
    secretName,
    grower,
    admin,
    buyer,
    listing,
    request,
    cursor,
    epoch,
    notifications,
    placed,
  };
}

const credentialsOf = ({ email, password }) => ({ email, password });

async function newPassword({ server }) {
  const account = await server.addAdmin();
  await inviteAccount(server.db, account.email);
  const { code } = await takeMail(server.mails, account);
  return { ...credentialsOf(account), code };
}

async function aRefreshToken({ server }) {
  return { json: { refreshToken: (await server.addBuyer()).refreshToken } };
}

async function rejection({ grower, admin, placed, epoch }, encoding) {
  const { id, version } = await addListing(grower, { ...placed, action: 'submit' });
  return {
    as: admin,
    params: { id },
    [encoding]: { decision: 'reject', reason: 'Blurred', version, epoch },
  };
}

const page = { cursor: '', limit: 5 };
const dated = { language: 'en', date: '2031-04-01' };
const plain = () => ({});

/** A call that succeeds, for each route of the server. */
export const CALLS = {
  'GET /health': plain,
  'GET /openapi.json': plain,
  'POST /auth/login': ({ grower }) => ({ json: credentialsOf(grower) }),
  'POST /auth/staff-login': ({ buyer }) => ({ json: credentialsOf(buyer) }),
  'POST /auth/refresh': aRefreshToken,
  'POST /auth/logout': aRefreshToken,
  'POST /auth/password-code': ({ grower }) => ({ json: { email: grower.email } }),
  'POST /auth/password': async (scene) => ({ json: await newPassword(scene) }),
  'GET /media/:key': ({ placed }) => ({ params: placed.photos[0], query: { size: 'thumb' } }),

  'PATCH /account': ({ grower }) => ({ as: grower, json: { language: 'en', emailDigest: true } }),
  'GET /sync': ({ grower, cursor }) => ({ as: grower, query: { since: cursor, limit: 5 } }),
  'POST /outbox': ({ grower, placed, epoch }) => ({
    as: grower,
    json: {
      ops: [
        { ...siteOp.create(siteFields()), epoch, attempts: 1, createdAt: new Date().toISOString() },
        listingOp.create(
          listingFields({ ...placed, notes: 'Potted', sku: '00417', action: 'submit' }),
        ),
      ],
    },
  }),
  'GET /listings/:id/history': ({ grower, listing: { id } }) => ({
    as: grower,
    params: { id },
    query: page,
  }),
  'POST /media': async ({ grower }) => ({
    as: grower,
    multipart: { file: new File([await makeJpeg()], 'photo.jpg') },
  }),
  'GET /events': ({ grower }) => ({ as: grower }),
  'GET /notifications': ({ grower }) => ({ as: grower, query: page }),
  'POST /notifications/read': ({ grower, notifications }) => ({
    as: grower,
    json: { ids: [notifications[0].id] },
  }),
  'PUT /devices': ({ grower }) => ({ as: grower, json: { token: randomUUID(), platform: 'ios' } }),
  'POST /geocode': ({ grower }) => ({
    as: grower,
    json: { addressLine1: '1 Elm Road', city: 'Salem', region: 'OR', postcode: '', country: 'US' },
  }),
  'POST /imports/preview': ({ grower }) => ({
    as: grower,
    multipart: { file: new File(['Name,Quantity\nRed Maple,5'], 'stock.csv'), columns: '[]' },
  }),
  'GET /exports/availability': ({ grower, placed: { locationId } }) => ({
    as: grower,
    query: { ...dated, format: 'csv', locationId },
  }),
  'GET /exports/inventory': ({ grower, placed: { locationId } }) => ({
    as: grower,
    query: { ...dated, format: 'csv', locationId },
  }),
  'POST /exports/labels': ({ grower, listing }) => ({
    as: grower,
    json: { ...dated, listingIds: [listing.id], paper: 'a4', copies: 1, skip: 0 },
  }),

  'GET /admin/listings': ({ admin, grower: { supplierId } }) => ({
    as: admin,
    query: { ...page, status: 'pending', supplierId },
  }),
  'POST /admin/listings/:id/review': (scene) => rejection(scene, 'json'),
  'GET /marketplace/listings': ({ buyer }) => ({ as: buyer, query: { ...page, q: 'acer' } }),
  'POST /marketplace/requests': ({ buyer, listing }) => ({
    as: buyer,
    json: { listingId: listing.id, projectName: 'Park', quantity: 2, neededBy: '2031-04-01' },
  }),
  'PATCH /marketplace/requests/:id': ({ buyer, request: { id } }) => ({
    as: buyer,
    params: { id },
    json: { status: 'accepted' },
  }),
};

const deskList = ({ admin, grower, listing }) => ({
  as: admin,
  query: { nursery: grower.supplierId, decided: listing.id, approved: 1, cursor: '' },
});

/** The same for the desk, which answers with pages. */
export const DESK_CALLS = {
  'GET /admin/sign-in': () => ({ query: { next: '/admin' } }),
  'POST /admin/sign-in': ({ admin }) => ({ query: { next: '/admin' }, form: credentialsOf(admin) }),
  'POST /admin/sign-out': async ({ server }) => ({ as: await server.addAdmin(), form: {} }),
  'GET /admin/password-code': plain,
  'POST /admin/password-code': ({ admin }) => ({ form: { email: admin.email } }),
  'GET /admin/password': plain,
  'POST /admin/password': async (scene) => ({ form: await newPassword(scene) }),
  'GET /admin': deskList,
  'GET /admin/review/:id': ({ admin, listing: { id } }) => ({ as: admin, params: { id } }),
  'POST /admin/review/:id': (scene) => rejection(scene, 'form'),
  'GET /admin/prices': deskList,
  'POST /admin/prices': ({ admin, listing, epoch }) => ({
    as: admin,
    form: { epoch, [listing.id]: listing.version },
  }),
};

function bodyOf({ json, form, multipart }) {
  if (json) return new Blob([JSON.stringify(json)], { type: 'application/json' });
  if (!multipart) return form && new URLSearchParams(form);
  const parts = new FormData();
  for (const [name, value] of Object.entries(multipart)) parts.set(name, value);
  return parts;
}

/** Each call comes as from a new client behind a proxy, so that no limit on attempts answers it. */
export async function perform({ url }, route, call) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(call.params[name]).toWellFormed()),
  );
  const token = call.as?.accessToken ?? '';
  const reply = await fetch(`${url}${path}?${new URLSearchParams(call.query)}`, {
    method,
    redirect: 'manual',
    body: call.body ?? bodyOf(call),
    headers: {
      Authorization: `Bearer ${token}`,
      Cookie: `stockbed_desk=${token}`,
      Origin: url,
      'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
    },
  });
  const isEndless = reply.headers.get('Content-Type') === 'text/event-stream';
  const text = await (isEndless ? reply.body.cancel() : reply.text());
  return { status: reply.status, location: reply.headers.get('Location'), text: text ?? '' };
}

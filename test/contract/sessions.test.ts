import { loginReplySchema } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { onBothServers } from './servers';

onBothServers((server) => {
  const logIn = (email, password) => server.anonymous.post('/auth/login', { email, password });
  const refresh = ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken });

  test('a supplier signs in whatever the case and spacing of their email', async () => {
    const { email, password, supplierId, accountId } = await server.addSupplier();
    const { body } = await logIn(` ${email.toUpperCase()} `, password);
    expect(loginReplySchema.parse(body)).toMatchObject({
      supplier: { id: supplierId, role: 'supplier' },
      account: { id: accountId },
    });
  });

  test('a wrong password is 401, and an unknown or staff email has no supplier access', async () => {
    const [supplier, admin] = [await server.addSupplier(), await server.addAdmin()];
    const noAccess = {
      status: 403,
      body: { error: { message: 'This account has no supplier access.' } },
    };
    expect((await logIn(supplier.email, 'not the password')).status).toBe(401);
    expect(await logIn('nobody@example.test', supplier.password)).toMatchObject(noAccess);
    expect(await logIn(admin.email, admin.password)).toMatchObject(noAccess);
  });

  test('sync needs a live token of a supplier', async () => {
    const [supplier, buyer] = [await server.addSupplier(), await server.addBuyer()];
    await server.expireAccessTokens(supplier);
    expect((await server.anonymous.get('/sync')).status).toBe(401);
    expect((await supplier.get('/sync')).status).toBe(401);
    expect((await buyer.get('/sync')).status).toBe(403);
    expect((await refresh(supplier)).status).toBe(200);
  });

  test('a refresh token works until its successor is first used', async () => {
    const supplier = await server.addSupplier();
    await refresh(supplier);
    const afterLostReply = await refresh(supplier);
    expect(afterLostReply.body.refreshToken).not.toBe(supplier.refreshToken);
    expect((await refresh(afterLostReply.body)).status).toBe(200);
    expect((await refresh(supplier)).status).toBe(401);
  });

  test('signing out ends both tokens, and leaves a colleague signed in', async () => {
    const supplier = await server.addSupplier();
    const colleague = await server.addColleague(supplier);
    await server.anonymous.post('/auth/logout', { refreshToken: supplier.refreshToken });
    expect((await supplier.get('/sync')).status).toBe(401);
    expect((await refresh(supplier)).status).toBe(401);
    expect((await colleague.get('/sync')).status).toBe(200);
  });

  test('an ended session cannot be refreshed', async () => {
    const supplier = await server.addSupplier();
    await server.endSessions(supplier);
    expect((await refresh(supplier)).body.error.code).toBe('unauthorized');
  });

  test('a phone registers its token, for a platform that exists', async () => {
    const supplier = await server.addSupplier();
    const token = crypto.randomUUID();
    expect((await supplier.put('/devices', { token, platform: 'ios' })).status).toBe(204);
    expect((await supplier.put('/devices', { token, platform: 'pager' })).status).toBe(400);
  });
});

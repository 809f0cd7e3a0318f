import type { Device } from '@stockbed/domain';
import { and, eq, ne } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import { NOW } from '../database/clock';
import type { Database } from '../database/connect';
import { isAnyOf } from '../database/sets';
import { devices } from './tables';

/** A session has one device, and a device belongs to the session that registered it last. */
export const registerDevice = (db: Database, sessionId: string, { token, platform }: Device) =>
  db.transaction(async (tx) => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('update');
    if (!session) return;
    const registration = { sessionId, platform, updatedAt: NOW };
    await tx.delete(devices).where(and(eq(devices.sessionId, sessionId), ne(devices.token, token)));
    await tx
      .insert(devices)
      .values({ token, ...registration })
      .onConflictDoUpdate({ target: devices.token, set: registration });
  });

export async function sessionsWithDevices(db: Database, sessionIds: string[]) {
  const rows = await db.select().from(devices).where(isAnyOf(devices.sessionId, sessionIds));
  return new Set(rows.map(({ sessionId }) => sessionId));
}

import { randomUUID } from 'node:crypto';
import type { Account, Entity, ListingEdit } from '@stockbed/domain';
import { savePhoto, type PhotoStore } from '../../server/src/media/photos';
import { push } from '../../server/src/sync/push';

/** A record as far as the next op needs to know it. Version 0 is one that does not exist yet. */
export interface Tracked {
  id: string;
  version: number;
}

export const newRecord = (): Tracked => ({ id: randomUUID(), version: 0 });

/** Does what this account's phone would ask of the server, under the same rules. */
export function actAsGrower(store: PhotoStore, account: Account & { supplierId: string | null }) {
  const { supplierId } = account;
  if (!supplierId) throw new Error(`${account.email} belongs to no nursery.`);
  const caller = { account, supplierId, sessionId: randomUUID() };

  async function save(entity: Entity, record: Tracked, payload: object) {
    const { id: entityId, version: baseVersion } = record;
    const op = baseVersion === 0 ? 'create' : 'update';
    const { results } = await push(store.db, caller, {
      ops: [{ id: randomUUID(), entity, entityId, op, baseVersion, payload }],
    });
    if (results[0]?.outcome !== 'applied') throw new Error(JSON.stringify(results));
    record.version++;
  }

  return {
    save,
    edit: (listing: Tracked, edit: ListingEdit) => save('listing', listing, edit),
    upload: async (jpeg: Buffer) => ({ key: (await savePhoto(store, supplierId, jpeg)).key }),
  };
}

export type Grower = ReturnType<typeof actAsGrower>;

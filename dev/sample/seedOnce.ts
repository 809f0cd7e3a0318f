import { createAccount } from '../../server/src/accounts/provisioning';
import { accounts } from '../../server/src/accounts/tables';
import type { PhotoStore } from '../../server/src/media/photos';
import { actAsGrower } from './grower';
import { LOGINS } from './logins';
import { playStory } from './story';

/** Fills a database that has no account yet, so a real one never gains a test login. */
export async function seedOnce({ db: pool, mediaDir }: PhotoStore) {
  if ((await pool.$count(accounts)) > 0) return;
  console.log('Planting the sample nursery.');

  // In one transaction, so that an interrupted start leaves nothing half made.
  await pool.transaction(async (tx) => {
    const db = Object.assign(tx, { $client: pool.$client });
    const grower = actAsGrower({ db, mediaDir }, await createAccount(db, LOGINS.grower));
    const colleague = actAsGrower({ db, mediaDir }, await createAccount(db, LOGINS.colleague));
    const buyer = await createAccount(db, LOGINS.buyer);
    await createAccount(db, LOGINS.newcomer);
    await createAccount(db, LOGINS.admin);
    await playStory({ db, grower, colleague, buyerId: buyer.id });
  });
}

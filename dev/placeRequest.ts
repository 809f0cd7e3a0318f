import { newRequestSchema } from '@stockbed/domain';
import { Command } from 'commander';
import { findAccount } from '../server/src/accounts/accounts';
import { placeRequest } from '../server/src/marketplace/requests';
import { searchOffers } from '../server/src/marketplace/search';
import { fail, parseOrFail } from './command';
import { dateInDays } from './sample/calendar';
import { LOGINS } from './sample/logins';
import { openDevDatabase } from './server/openDevDatabase';

const command = new Command('npm run dev:request --')
  .description('Places a request as the sample buyer.')
  .argument('[name...]', 'words of an approved plant’s name; without them, the first on offer')
  .option('--quantity <number>', 'how many', '12')
  .option('--project-name <name>', 'what for', 'Harbor View apartments')
  .option('--needed-by <date>', 'by when', dateInDays(30))
  .parse();

const db = await openDevDatabase();
const buyer = await findAccount(db, LOGINS.buyer);
if (!buyer) fail('There is no sample buyer yet. Run npm run dev first.');

const q = command.args.join(' ');
const [offer] = (await searchOffers(db, '', { q, limit: 1 })).items;
if (!offer) fail(`No approved listing matches "${q}".`);

const wanted = parseOrFail(newRequestSchema, {
  ...command.opts(),
  listingId: offer.id,
  quantity: Number(command.opts().quantity),
});
const { quantity, plantName, neededBy } = await placeRequest(db, buyer.id, wanted);
console.log(`Asked ${offer.nurseryName} for ${quantity} × ${plantName} by ${neededBy}.`);
await db.$client.end();

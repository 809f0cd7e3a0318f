import type { ListingStatus, StockReason } from '@stockbed/domain';
import type { Database } from '../../server/src/database/connect';
import { placeRequest } from '../../server/src/marketplace/requests';
import { notifications } from '../../server/src/notifications/tables';
import { decide } from '../../server/src/review/decide';
import { dateInDays, daysAgo } from './calendar';
import { newRecord, type Grower, type Tracked } from './grower';
import { drawPlant } from './pictures/drawPlant';
import { readPlants, type Plant } from './plants';
import { SITES } from './sites';

interface Cast {
  db: Database;
  grower: Grower;
  colleague: Grower;
  buyerId: string;
}

type Line = Tracked & { plant: Plant; pictures: Buffer[] };

/** `above` is how far the stock stood over today's after the movement, in tenths of it. */
const MOVEMENTS: { day: number; above: number; stockReason: StockReason }[] = [
  { day: 34, above: 3, stockReason: 'sold' },
  { day: 26, above: 2, stockReason: 'loss' },
  { day: 18, above: 5, stockReason: 'newStock' },
  { day: 11, above: 4, stockReason: 'recount' },
  { day: 4, above: 0, stockReason: 'sold' },
];

const REJECTIONS: Record<string, string> = {
  'MIS-GRA-3': 'Photo unclear',
  'AME-AUT-BB': 'The photo shows a container, but the listing says B&B.',
  'CEA-VIC-5': 'Please add a photo of this season’s crop.',
};

const PRICE_RISES: Record<string, string> = { 'THU-GRE-15': '72.00', 'PRU-LUS-10': '61.00' };

const REQUESTS = [
  { sku: 'TAX-HIC-BB', projectName: 'Laurelhurst courtyard', quantity: 45, day: 12, due: -2 },
  { sku: 'CAL-KAR-2', projectName: 'Transit center planting', quantity: 400, day: 3, due: 34 },
  { sku: 'ACE-BLO-15', projectName: 'Lakeside library garden', quantity: 6, day: 1, due: 21 },
  { sku: 'CAR-FAS-BB', projectName: 'Riverside Park avenue', quantity: 60, day: 0.1, due: 9 },
];

const stockAt = ({ quantity }: Plant, above: number) =>
  quantity + above * Math.max(2, Math.round(quantity / 10));

async function photograph(plant: Plant): Promise<Line> {
  const views = plant.notes ? ['front', 'side', 'back'] : ['front'];
  const pictures = await Promise.all(views.map((view) => drawPlant(plant.look, plant.sku + view)));
  return { ...newRecord(), plant, pictures };
}

/** A few at a time, because an interrupted process first finishes every picture it has begun. */
async function photographAll(plants: Plant[]) {
  const lines: Line[] = [];
  for (let start = 0; start < plants.length; start += 6) {
    lines.push(...(await Promise.all(plants.slice(start, start + 6).map(photograph))));
  }
  return lines;
}

/** Six weeks at the sample nursery, which leave it with listings in every state. */
export async function playStory({ db, grower, colleague, buyerId }: Cast) {
  const lines = await photographAll(await readPlants());
  const sites = SITES.map(({ grows, ...fields }) => ({ ...newRecord(), grows, fields }));

  /** Acts on the lines that end in one of `statuses`, a minute apart and the first one last. */
  async function onDay(day: number, statuses: ListingStatus[], act: (line: Line) => Promise<void>) {
    for (const [minutes, line] of lines.entries()) {
      if (statuses.includes(line.plant.status))
        await daysAgo(day + minutes / 1_440, () => act(line));
    }
  }

  const list = (above: number) => async (line: Line) => {
    const { status, look, ...fields } = line.plant;
    const photos = [];
    for (const picture of line.pictures) photos.push(await grower.upload(picture));
    await grower.save('listing', line, {
      ...fields,
      photos,
      quantity: stockAt(line.plant, above),
      locationId: sites.find(({ grows }) => grows.some((kind) => kind === fields.category))?.id,
    });
  };
  const submit = (line: Line) => grower.edit(line, { action: 'submit' });

  async function review(line: Line) {
    const reason = REJECTIONS[line.plant.sku];
    const decision = reason ? 'reject' : 'approve';
    line.version = (await decide(db, line.id, { decision, reason, version: line.version })).version;
  }

  for (const [index, site] of sites.entries()) {
    await daysAgo(46 - index, () => grower.save('location', site, site.fields));
  }
  await onDay(42, ['approved', 'withdrawn'], list(6));
  await onDay(42, ['draft', 'pending', 'rejected'], list(0));
  await onDay(41, ['approved', 'withdrawn'], submit);
  await onDay(40, ['approved', 'withdrawn'], review);
  await db.update(notifications).set({ read: true });
  for (const { day, above, stockReason } of MOVEMENTS) {
    const worker = stockReason === 'sold' ? grower : colleague;
    await onDay(day, ['approved', 'withdrawn'], (line) =>
      worker.edit(line, { quantity: stockAt(line.plant, above), stockReason }),
    );
  }
  await onDay(3, ['withdrawn'], (line) => grower.edit(line, { action: 'takeDown' }));
  await onDay(2, ['pending', 'rejected'], submit);
  await onDay(1, ['rejected'], review);
  await onDay(1, ['approved'], async (line) => {
    const unitPrice = PRICE_RISES[line.plant.sku];
    if (unitPrice) await grower.edit(line, { unitPrice });
  });

  for (const { sku, day, due, ...request } of REQUESTS) {
    const neededBy = dateInDays(due);
    await onDay(day, ['approved'], async ({ id: listingId, plant }) => {
      if (plant.sku === sku) await placeRequest(db, buyerId, { ...request, listingId, neededBy });
    });
  }
  // News this old has had its e-mail already.
  await db.update(notifications).set({ digestedAt: new Date() });
}

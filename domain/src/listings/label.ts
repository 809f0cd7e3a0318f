import { idSchema } from '../values';

const LINK = 'stockbed://listing/';

/** What a label's QR code holds. It is the app's deep link, so a phone's own camera opens it too. */
export const labelCode = (listingId: string) => LINK + listingId;

/** The listing that a scanned code names, or null for any other barcode. */
export function listingIdOfLabel(code: string): string | null {
  return code.startsWith(LINK) ? (idSchema.safeParse(code.slice(LINK.length)).data ?? null) : null;
}

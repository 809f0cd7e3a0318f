import { z } from 'zod';
import type { Language } from './accounts';
import { idSchema, timestampSchema } from './values';

export const NOTIFICATION_TYPES = ['listing_approved', 'listing_rejected', 'request_new'] as const;

export const notificationSchema = z
  .object({
    id: idSchema,
    supplierId: idSchema,
    type: z.enum(NOTIFICATION_TYPES),
    /** The listing that was reviewed, or the request that was placed. */
    refId: idSchema,
    title: z.string(),
    body: z.string(),
    /** What `title` and `body` say in English, for wording them in the reader's language. */
    facts: z.object({
      listingId: idSchema,
      plantName: z.string(),
      reason: z.string().optional(),
      projectName: z.string().optional(),
      quantity: z.int().optional(),
    }),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

type Wording = (facts: Notification['facts']) => Pick<Notification, 'title' | 'body'>;

const WORDINGS: Record<Language, Record<Notification['type'], Wording>> = {
  en: {
    listing_approved: ({ plantName }) => ({
      title: 'Listing approved',
      body: `${plantName} is now on the marketplace.`,
    }),
    listing_rejected: ({ plantName, reason }) => ({
      title: 'Listing rejected',
      body: `${plantName}: ${reason}`,
    }),
    request_new: ({ plantName, projectName, quantity }) => ({
      title: 'New request',
      body: `${quantity} × ${plantName} for ${projectName}`,
    }),
  },
  es: {
    listing_approved: ({ plantName }) => ({
      title: 'Anuncio aprobado',
      body: `${plantName} ya está en el mercado.`,
    }),
    listing_rejected: ({ plantName, reason }) => ({
      title: 'Anuncio rechazado',
      body: `${plantName}: ${reason}`,
    }),
    request_new: ({ plantName, projectName, quantity }) => ({
      title: 'Nueva solicitud',
      body: `${quantity} × ${plantName} para ${projectName}`,
    }),
  },
};

/** One wording serves the API, the feed, system notifications and the e-mail digest. */
export const wordNotification = (
  { type, facts }: Pick<Notification, 'type' | 'facts'>,
  language: Language,
) => WORDINGS[language][type](facts);

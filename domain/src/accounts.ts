import { z } from 'zod';
import { FIELD_LIMITS } from './limits';
import { asProblem, idSchema, isStorable, requiredText, timestampSchema } from './values';

export const ROLES = ['supplier', 'admin', 'buyer'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A nursery. It owns its sites, listings, requests and notifications. */
export const supplierSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    email: z.string(),
    role: z.literal('supplier'),
    currency: z.string(),
    primaryLocationId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Supplier' });
export type Supplier = z.infer<typeof supplierSchema>;

export const accountPreferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  emailDigest: z.boolean(),
});
export type AccountPreferences = z.infer<typeof accountPreferencesSchema>;

/** One person's login. Several may belong to one supplier. */
export const accountSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    ...accountPreferencesSchema.shape,
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const emailSchema = requiredText(FIELD_LIMITS.email.max)
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+$/, asProblem('invalid'));

const passwordSchema = z
  .string(asProblem('required'))
  .min(1, asProblem('required'))
  .max(FIELD_LIMITS.password.max, asProblem('too_long'))
  .refine(isStorable, asProblem('bad_characters'));

export const newPasswordSchema = passwordSchema.min(
  FIELD_LIMITS.password.min,
  asProblem('too_short'),
);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: requiredText(FIELD_LIMITS.code.max),
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const loginReplySchema = tokensSchema.extend({
  supplier: supplierSchema,
  account: accountSchema,
  organization: z.object({ id: idSchema, name: z.string() }),
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const deviceSchema = z.object({
  token: requiredText(FIELD_LIMITS.token.max),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

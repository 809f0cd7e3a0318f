import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const newToken = () => randomBytes(32).toString('base64url');

export const digestOf = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('base64url');

/** Keyboards differ in how they encode an accented letter. */
const normalized = (password: string) => password.normalize('NFKC');

/** The library's default is Argon2id. */
export const hashPassword = (password: string) => hash(normalized(password));

export const isPasswordOf = async (passwordHash: string | null, password: string) =>
  passwordHash !== null && verify(passwordHash, normalized(password));

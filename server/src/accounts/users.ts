import { createHash } from 'node:crypto';
import type { PasswordCredentials } from '@forum/core/features/accounts/routes';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../db/database';

export interface User {
  id: string;
  email: string;
  displayName: string;
  loginSecretHash: string;
  keyVerifierHash: string;
  passwordWrap: string;
  sealedKeyring: string;
  /** Both `null` unless the user has a recovery code. */
  recoverySecretHash: string | null;
  recoveryWrap: string | null;
  /** When a pending request to start over ends the membership. */
  startOverAt: string | null;
  createdAt: string;
}

declare module '../db/database' {
  interface Tables {
    users: User;
  }
}

export function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  return db.kysely.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(db: Database, userId: string): Promise<User> {
  return db.kysely.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Argon2id with the library's defaults. The device has already run its own, costlier Argon2id. */
function hashLoginSecret(loginSecret: string): Promise<string> {
  return hash(loginSecret);
}

/** Does the same work without a `user`, so that the response time does not reveal whether an account exists. */
export async function verifyLoginSecret(
  user: Pick<User, 'loginSecretHash'> | undefined,
  loginSecret: string,
): Promise<boolean> {
  if (user) return verify(user.loginSecretHash, loginSecret);
  await hashLoginSecret(loginSecret);
  return false;
}

/** A verifier cannot be guessed, so a fast hash is enough. It is unkeyed to survive the loss of the server's secret. */
export function hashVerifier(verifier: string): string {
  return createHash('sha256').update(verifier).digest('base64url');
}

export type PasswordColumns = Pick<User, 'loginSecretHash' | 'keyVerifierHash' | 'passwordWrap'>;

export async function hashCredentials(credentials: PasswordCredentials): Promise<PasswordColumns> {
  return {
    loginSecretHash: await hashLoginSecret(credentials.loginSecret),
    keyVerifierHash: hashVerifier(credentials.keyVerifier),
    passwordWrap: credentials.passwordWrap,
  };
}

import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@forum/core/features/accounts/forms';
import { getInstant, type ServerServices } from '../server-context';

export const EMAIL_CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export type EmailCodePurpose = 'sign-up' | 'sign-in' | 'new-password';

declare module '../db/database' {
  interface Tables {
    /** `id` is a keyed hash of the purpose and the address. */
    emailCodes: { id: string; codeHash: string; attemptCount: number; expiresAt: string };
  }
}

export function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

/** Replaces any earlier code for the same address and purpose. */
export async function storeEmailCode(
  { db, secret, clock }: ServerServices,
  purpose: EmailCodePurpose,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const id = secret.computeHash('email-code-id', purpose, email);
  const values = {
    codeHash: secret.computeHash('email-code', id, code),
    attemptCount: 0,
    expiresAt: getInstant(clock, EMAIL_CODE_LIFETIME_MINUTES * 60_000),
  };
  await db.kysely
    .insertInto('emailCodes')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

/** Spends one attempt, and the code itself if it matches. Each step is one statement, so concurrent calls are safe. */
export async function redeemEmailCode(
  { db, secret, clock }: ServerServices,
  purpose: EmailCodePurpose,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  const id = secret.computeHash('email-code-id', purpose, email);
  const { numUpdatedRows } = await db.kysely
    .updateTable('emailCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', id)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', getInstant(clock))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await db.kysely
    .deleteFrom('emailCodes')
    .where('id', '=', id)
    .where('codeHash', '=', secret.computeHash('email-code', id, code))
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export async function deleteExpiredEmailCodes({ db, clock }: ServerServices): Promise<void> {
  await db.kysely.deleteFrom('emailCodes').where('expiresAt', '<=', getInstant(clock)).execute();
}

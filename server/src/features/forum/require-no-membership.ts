import { refuseUnless } from '@forum/core/sync/errors';
import { findActiveMembership } from '../../accounts/memberships';
import type { Database } from '../../db/database';

/** Gives the refusal its message. Under concurrency, the index `members_one_active_membership` enforces the rule. */
export async function requireNoMembership(db: Database, userId: string): Promise<void> {
  refuseUnless((await findActiveMembership(db, userId)) === null, 'You already belong to a forum.');
}

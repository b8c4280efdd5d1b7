import type { Membership } from '@forum/core/features/accounts/routes';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export async function findActiveMembership(db: Database, userId: string): Promise<Membership | null> {
  const query = sql<Membership>`select forum_id, id as member_id from members where user_id = ${userId} and active`;
  const { rows } = await query.execute(db.kysely);
  return rows[0] ?? null;
}

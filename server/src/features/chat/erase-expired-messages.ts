import { buildMessageDeletion, type DeletableMessage } from '@forum/core/features/chat/deletion';
import { sql } from 'kysely';
import { getInstant, type ServerContext } from '../../server-context';

/** Bounds the time for which one commit delays the forum's commands. */
const MAX_MESSAGES_PER_COMMIT = 500;

async function eraseForumBatches({ db, engine }: ServerContext, forumId: string): Promise<void> {
  for (;;) {
    const { messageCount } = await engine.commit(forumId, async ({ now }) => {
      const { rows } = await sql<DeletableMessage>`
        select id, media_id, reactor_ids from messages
        where forum_id = ${forumId} and expires_at <= ${now}
        limit ${MAX_MESSAGES_PER_COMMIT}`.execute(db.kysely);
      return { changes: rows.flatMap(buildMessageDeletion), messageCount: rows.length };
    });
    if (messageCount < MAX_MESSAGES_PER_COMMIT) return;
  }
}

/** Erases the messages past their `expiresAt`, with their reactions and media rows. */
export async function eraseExpiredMessages(context: ServerContext): Promise<void> {
  const { db, clock, logger } = context;
  const { rows } = await sql<{ forumId: string }>`
    select distinct forum_id from messages where expires_at <= ${getInstant(clock)}`.execute(db.kysely);

  for (const { forumId } of rows) {
    await eraseForumBatches(context, forumId).catch((error: unknown) =>
      logger.error({ err: error, forumId }, 'Erasing expired messages failed'),
    );
  }
}

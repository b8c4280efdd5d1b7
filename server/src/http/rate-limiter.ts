import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import type { ServerSecret } from '../server-secret';
import { HttpError } from './http-error';

declare module '../db/database' {
  interface Tables {
    rateLimits: { key: string; points: number; expire: number | null };
  }
}

export interface RateLimit {
  name: string;
  /** Before the setting `RATE_LIMIT_MULTIPLIER` is applied. */
  maxCount: number;
  windowSeconds: number;
}

/** Counters shared by all processes. Their windows follow the system clock. */
export interface RateLimiter {
  /** Counts one attempt by `subject`, which is stored hashed. Rejects with status 429 past the limit. */
  consume: (limit: RateLimit, subject: string) => Promise<void>;
  /** Like `consume` followed by `attempt`, except that an attempt that resolves is not counted. */
  limitFailures: <Result>(limit: RateLimit, subject: string, attempt: () => Promise<Result>) => Promise<Result>;
  /** Like `consume` followed by `attempt`, except that an attempt that rejects is not counted. */
  limitSuccesses: <Result>(limit: RateLimit, subject: string, attempt: () => Promise<Result>) => Promise<Result>;
  deleteExpiredCounters: () => Promise<void>;
}

function createLimitError({ msBeforeNext }: RateLimiterRes): HttpError {
  const seconds = Math.ceil(msBeforeNext / 1000);
  const delay = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  return new HttpError(429, { message: `Too many tries. Try again in ${delay}.` }, { 'retry-after': String(seconds) });
}

export function createRateLimiter(db: Database, secret: ServerSecret, multiplier: number): RateLimiter {
  function createCounterStore({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: db.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount * multiplier,
      duration: windowSeconds,
    });
  }

  async function consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await createCounterStore(limit).consume(secret.computeHash('rate-limit', subject));
    } catch (error) {
      throw error instanceof RateLimiterRes ? createLimitError(error) : error;
    }
  }

  async function refundAttempt(limit: RateLimit, subject: string): Promise<void> {
    await createCounterStore(limit).reward(secret.computeHash('rate-limit', subject));
  }

  return {
    consume,
    async limitFailures(limit, subject, attempt) {
      // Counting first keeps concurrent attempts within the limit.
      await consume(limit, subject);
      const result = await attempt();
      await refundAttempt(limit, subject);
      return result;
    },
    async limitSuccesses(limit, subject, attempt) {
      await consume(limit, subject);
      try {
        return await attempt();
      } catch (error) {
        await refundAttempt(limit, subject);
        throw error;
      }
    },
    async deleteExpiredCounters() {
      await db.kysely.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
    },
  };
}

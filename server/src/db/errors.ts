import pg from 'pg';

/** SQLSTATE classes 22 (data exception), 23 (constraint violation) and 54 (limit exceeded): a retry would fail again. */
export function isInvalidDataError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^(22|23|54)/.test(error.code ?? '');
}

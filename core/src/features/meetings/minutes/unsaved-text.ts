import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import type * as z from '../../../zod';
import type { saveMinutes } from './commands';
import { splitLines } from './find-actions';

export type MinutesRevision = z.input<typeof saveMinutes.args>;

/** Returns the lines of `refusedRevisions` that `savedBody` lacks. A revision that another one continues is skipped. */
export function findUnsavedText(refusedRevisions: readonly MinutesRevision[], savedBody: string): string {
  const lines = refusedRevisions
    .filter(({ revisionId }) => !refusedRevisions.some(({ baseRevisionId }) => baseRevisionId === revisionId))
    .flatMap(({ body }) => splitLines(body))
    .filter((line) => line.trim() !== '');
  return difference(uniq(lines), splitLines(savedBody)).join('\n');
}

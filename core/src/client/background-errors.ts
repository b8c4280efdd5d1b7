import { ConnectionRequiredError, RefusalError } from '../sync/errors';
import type { Session } from './session';

/** Returns the rejection handler of a best-effort request, for which being offline or refused is a normal outcome. */
export function logUnexpectedError({ platform }: Session, message: string): (error: unknown) => void {
  return (error) => {
    const isExpected = error instanceof ConnectionRequiredError || error instanceof RefusalError;
    if (!isExpected) platform.logError(message, error);
  };
}

import { AiError } from '@forum/core/features/assistant/ai-error';
import { SignInUnavailableError } from '@forum/core/http/errors';
import { ConnectionRequiredError, DeviceStorageError, RefusalError } from '@forum/core/sync/errors';
import * as z from '@forum/core/zod';
import { useCallback } from 'react';
import { useDevice } from '@/device/device-context';

/** A failure in the members' words. */
export interface Failure {
  title: string;
  message?: string;
}

function describeKnownError(error: unknown): Failure | undefined {
  if (error instanceof SignInUnavailableError) return { title: error.message };
  if (error instanceof AiError) return { title: error.title, message: error.message };
  if (error instanceof RefusalError) return { title: 'Not allowed', message: error.message };
  if (error instanceof ConnectionRequiredError)
    return { title: 'Needs connection', message: 'Try again when you are back online.' };
  if (error instanceof DeviceStorageError) return { title: 'Not saved', message: error.message };
  if (error instanceof z.ZodError) return { title: 'Not saved', message: error.issues[0]?.message };
  return undefined;
}

/** Returns a function that describes an error to the member, and logs it if it is unexpected. */
export function useDescribeError(): (error: unknown) => Failure {
  const { logError } = useDevice();
  return useCallback(
    (error) => {
      const failure = describeKnownError(error);
      if (!failure) logError('An action failed unexpectedly', error);
      return failure ?? { title: 'Something went wrong', message: 'Please try again.' };
    },
    [logError],
  );
}

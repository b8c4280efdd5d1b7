import type { Command } from '@forum/core/sync/command';
import type * as z from '@forum/core/zod';
import { useCallback, useState } from 'react';
import { useToast } from '@/ui/toast';
import { useDescribeError } from './failure';
import { useSync } from './sync-context';

/** Returns a stable function that runs `task` and resolves to whether it succeeded. */
export function useRunWithErrorToast(): (task: () => unknown) => Promise<boolean> {
  const describeError = useDescribeError();
  const showToast = useToast();
  return useCallback(
    async (task) => {
      try {
        await task();
        return true;
      } catch (error) {
        showToast({ ...describeError(error), tone: 'negative' });
        return false;
      }
    },
    [describeError, showToast],
  );
}

interface Action<Args extends unknown[]> {
  /** Resolves to whether the action succeeded. It never rejects: a failure is shown in a toast. */
  run: (...args: Args) => Promise<boolean>;
  isBusy: boolean;
}

/** Wraps an asynchronous action for a button. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown): Action<Args> {
  const runWithErrorToast = useRunWithErrorToast();
  const [runningCount, setRunningCount] = useState(0);

  async function run(...args: Args): Promise<boolean> {
    setRunningCount((count) => count + 1);
    const hasSucceeded = await runWithErrorToast(() => action(...args));
    setRunningCount((count) => count - 1);
    return hasSucceeded;
  }

  return { run, isBusy: runningCount > 0 };
}

type Execute = <Schema extends z.ZodType>(command: Command<Schema>, args: z.input<Schema>) => Promise<boolean>;

/** Returns a function that executes a command and resolves to whether it succeeded. A failure is shown in a toast. */
export function useExecute(): Execute {
  const sync = useSync();
  const runWithErrorToast = useRunWithErrorToast();
  return useCallback(
    (command, args) => runWithErrorToast(() => sync.execute(command, args)),
    [sync, runWithErrorToast],
  );
}

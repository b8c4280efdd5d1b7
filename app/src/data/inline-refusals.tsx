import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '@/ui/use-required-context';
import { useStableValue } from './use-rows';

type CommandIds = readonly string[];

const NO_COMMAND_IDS: CommandIds = [];

const CommandIdsContext = createContext(NO_COMMAND_IDS);
const SetCommandIdsContext = createContext<((commandIds: CommandIds) => void) | null>(null);

export function InlineRefusalsProvider({ children }: { children: ReactNode }): ReactElement {
  const [commandIds, setCommandIds] = useState(NO_COMMAND_IDS);
  return (
    <SetCommandIdsContext value={setCommandIds}>
      <CommandIdsContext value={commandIds}>{children}</CommandIdsContext>
    </SetCommandIdsContext>
  );
}

/** Returns the ids of the refused commands that the focused screen shows itself. */
export function useInlineRefusalIds(): CommandIds {
  return use(CommandIdsContext);
}

/** Keeps `commandIds` out of the app-wide "Not allowed" notice while the calling screen is focused. */
export function useShowRefusalsInline(commandIds: CommandIds): void {
  const setCommandIds = useRequiredContext(SetCommandIdsContext, 'InlineRefusalsProvider');
  const stableIds = useStableValue(commandIds);
  useFocusEffect(
    useCallback(() => {
      if (stableIds.length === 0) return undefined;
      setCommandIds(stableIds);
      return () => setCommandIds(NO_COMMAND_IDS);
    }, [stableIds, setCommandIds]),
  );
}

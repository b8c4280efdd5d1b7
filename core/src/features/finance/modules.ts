import * as financeCommands from './commands';
import * as financeTables from './tables';

/** This feature's part of the registry. */
export const financeModules: readonly object[] = [financeTables, financeCommands];

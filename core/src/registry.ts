import * as forumCommands from './features/forum/commands';
import * as forumTables from './features/forum/tables';
import { meetingModules } from './features/meetings/modules';
import { createRegistry } from './sync/registry';

/** Every table and command of the product. */
export const registry = createRegistry([forumTables, forumCommands, ...meetingModules]);

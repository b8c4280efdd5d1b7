import * as commands from './commands';
import * as sheetCommands from './sheet-commands';
import * as tables from './tables';

export const deepDiveModules = [tables, commands, sheetCommands];

import * as actionCommands from './actions/commands';
import * as actionTables from './actions/tables';
import * as agendaCommands from './agenda/commands';
import * as agendaTables from './agenda/tables';
import * as meetingCommands from './commands';
import * as minutesCommands from './minutes/commands';
import * as minutesTables from './minutes/tables';
import * as roleCommands from './roles/commands';
import * as roleTables from './roles/tables';
import * as seriesCommands from './series/commands';
import * as meetingTables from './tables';
import * as templateCommands from './templates/commands';
import * as templateTables from './templates/tables';

/** This feature's part of the registry. */
export const meetingModules: readonly object[] = [
  meetingTables,
  meetingCommands,
  seriesCommands,
  roleTables,
  roleCommands,
  templateTables,
  templateCommands,
  agendaTables,
  agendaCommands,
  minutesTables,
  minutesCommands,
  actionTables,
  actionCommands,
];

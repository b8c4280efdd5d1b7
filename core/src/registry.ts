import * as assistantCommands from './features/assistant/commands';
import * as assistantTables from './features/assistant/tables';
import * as attendanceCommands from './features/attendance/commands';
import * as attendanceTables from './features/attendance/tables';
import * as chatCommands from './features/chat/commands';
import * as chatTables from './features/chat/tables';
import * as constitutionCommands from './features/constitution/commands';
import * as constitutionTables from './features/constitution/tables';
import { deepDiveModules } from './features/deep-dives/modules';
import { financeModules } from './features/finance/modules';
import * as forumCommands from './features/forum/commands';
import * as forumTables from './features/forum/tables';
import * as mediaTables from './features/media/tables';
import * as meetingModeCommands from './features/meeting-mode/commands';
import * as meetingModeTables from './features/meeting-mode/tables';
import * as timerCommands from './features/meeting-mode/timer-commands';
import { meetingModules } from './features/meetings/modules';
import { membershipModules } from './features/membership/modules';
import * as notificationCommands from './features/notifications/commands';
import * as notificationTables from './features/notifications/tables';
import * as parkingCommands from './features/parking-lot/commands';
import * as parkingTables from './features/parking-lot/tables';
import * as pollCommands from './features/polls/commands';
import * as pollTables from './features/polls/tables';
import * as updateCommands from './features/updates/commands';
import * as updateTables from './features/updates/tables';
import * as vaultCommands from './features/vault/commands';
import * as vaultTables from './features/vault/tables';
import * as wellnessCommands from './features/wellness/commands';
import * as wellnessTables from './features/wellness/tables';
import { createRegistry } from './sync/registry';

/** Every table and command of the product. */
export const registry = createRegistry([
  forumTables,
  forumCommands,
  ...membershipModules,
  ...meetingModules,
  meetingModeTables,
  meetingModeCommands,
  timerCommands,
  attendanceTables,
  attendanceCommands,
  pollTables,
  pollCommands,
  ...financeModules,
  mediaTables,
  assistantTables,
  assistantCommands,
  chatTables,
  chatCommands,
  notificationTables,
  notificationCommands,
  parkingTables,
  parkingCommands,
  ...deepDiveModules,
  constitutionTables,
  constitutionCommands,
  updateTables,
  updateCommands,
  vaultTables,
  vaultCommands,
  wellnessTables,
  wellnessCommands,
]);

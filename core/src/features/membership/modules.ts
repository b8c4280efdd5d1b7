import * as deviceCommands from '../devices/commands';
import * as myDataCommands from '../my-data/commands';
import * as recoveryCommands from '../recovery/commands';
import * as membershipCommands from './commands';

/** The commands and audited actions of leaving, devices, recovery and a member's own data. */
export const membershipModules = [membershipCommands, deviceCommands, recoveryCommands, myDataCommands];

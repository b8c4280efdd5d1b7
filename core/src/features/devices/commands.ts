import { defineServerAction } from '../../sync/command';

export const deviceSignedOut = defineServerAction('device.signed_out', 'signed a device out');
export const deviceReportedStolen = defineServerAction('device.reported_stolen', 'reported a stolen device');

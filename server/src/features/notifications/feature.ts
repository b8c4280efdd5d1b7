import type { ServerFeature } from '../../server-feature';
import { sendMeetingEmails } from './meeting-emails';
import { sendUnreadEmails } from './unread-emails';

export const notificationsFeature: ServerFeature = {
  jobs: [
    { name: 'send-meeting-emails', schedule: '0,15,30,45 * * * *', run: sendMeetingEmails },
    { name: 'send-unread-emails', schedule: '7,22,37,52 * * * *', run: sendUnreadEmails },
  ],
};

import type { ServerFeature } from '../server-feature';
import { resendAccountNotices } from './account-notices';
import { deleteExpiredEmailCodes } from './email-codes';
import { sessionRoutes } from './session-routes';
import { signInRoutes } from './sign-in-routes';

export const accountsFeature: ServerFeature = {
  routes: [...signInRoutes, ...sessionRoutes],
  jobs: [
    { name: 'resend-account-notices', schedule: '*/5 * * * *', run: resendAccountNotices },
    { name: 'delete-expired-email-codes', schedule: '7 * * * *', run: deleteExpiredEmailCodes },
    {
      name: 'delete-expired-rate-limits',
      schedule: '7 * * * *',
      run: ({ rateLimiter }) => rateLimiter.deleteExpiredCounters(),
    },
  ],
};

import { recoveryStatusRoute } from '@forum/core/features/recovery/routes';
import { findActiveMembership } from '../../accounts/memberships';
import { getUser } from '../../accounts/users';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerFeature } from '../../server-feature';
import { formerKeyringRoutes, listFormerKeyrings } from './former-keyrings';
import { passwordRoutes } from './password-routes';
import { endElapsedNoticePeriods, startOverRoutes } from './start-over';
import { vouchRoutes } from './vouch-routes';

const getRecoveryStatus = defineRouteHandler(recoveryStatusRoute, async ({ db }, { caller: { userId } }) => {
  const { recoveryWrap, startOverAt } = await getUser(db, userId);
  return {
    hasForum: (await findActiveMembership(db, userId)) !== null,
    hasRecoveryCode: recoveryWrap !== null,
    hasFormerKeys: (await listFormerKeyrings(db, userId)).length > 0,
    startOverAt,
  };
});

export const recoveryFeature: ServerFeature = {
  routes: [getRecoveryStatus, ...passwordRoutes, ...vouchRoutes, ...startOverRoutes, ...formerKeyringRoutes],
  jobs: [{ name: 'end-start-over-notice-periods', schedule: '*/15 * * * *', run: endElapsedNoticePeriods }],
};

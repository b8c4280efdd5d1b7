import { INVITE_LINK_PATH } from '@forum/core/features/forum/invite-code';
import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from '../settings';

/** Serves the files with which iOS and Android verify that the phone app may open this server's invite links. */
export function registerAppLinkRoutes(app: FastifyInstance, settings: ServerSettings): void {
  const { APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERTIFICATE_SHA256 } = settings;
  const options = { schema: { hide: true } };

  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`], components: [{ '/': INVITE_LINK_PATH }] }],
      },
    }));
  }
  if (ANDROID_CERTIFICATE_SHA256) {
    app.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_IDENTIFIER,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256,
        },
      },
    ]);
  }
}

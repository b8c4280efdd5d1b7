import { isDeepStrictEqual } from 'node:util';
import type { Sealer } from '@forum/core/sync/sealer';
import { forums } from '@forum/core/sync/system-tables';
import { startEpoch } from './fixture-feature';

/** Encodes without encrypting, but names its key and checks its location as the real sealer does. */
export function createFixtureSealer(): Sealer {
  let epoch = 0;
  let keyRotationRequired = false;
  return {
    keyTables: [forums],
    async loadKeys(listRows) {
      epoch = listRows(forums)[0]?.epoch ?? 0;
      keyRotationRequired = listRows(forums)[0]?.keyRotationRequired ?? false;
    },
    async sealValue(location, scope, value) {
      const payload = Buffer.from(JSON.stringify({ location, value })).toString('base64url');
      return `1.${scope === 'forum' ? `f${epoch}` : 'a1'}.${payload}`;
    },
    async openValue(expectedLocation, ciphertext) {
      const { location, value } = JSON.parse(Buffer.from(ciphertext.split('.')[2], 'base64url').toString());
      if (!isDeepStrictEqual(location, expectedLocation)) throw new Error('Ciphertext is bound to another location');
      return value;
    },
    needsKeyRotation: () => keyRotationRequired,
    createKeyRotation: async () => ({ command: startEpoch, args: { epoch: epoch + 1 } }),
  };
}

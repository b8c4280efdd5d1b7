import type { Account, Membership } from '../features/accounts/routes';
import type { KeyStore, KeyValueStorage } from '../platform';

const CREDENTIALS_NAME = 'credentials';
const RECORD_STORAGE_KEY = 'account/session';

/** Values under these prefixes outlast a membership. Signing out erases them too. */
const RETAINED_PREFIXES = ['account/', 'device/'];

/** Kept in the key store. */
interface Credentials {
  /** `null` once it has expired. */
  token: string | null;
  accountKey: string | null;
}

/** Kept in the encrypted storage, because a keyring can outgrow the key store's size limit. */
interface SessionDetails {
  account: Account;
  deviceId: string;
  signOutSecret: string;
  /** By this device's clock. */
  tokenExpiresAt: number;
  /** `null` while the server treats this device as locked. */
  sealedKeys: { passwordWrap: string; sealedKeyring: string } | null;
  membership: Membership | null;
}

/** Everything that a device needs to restore its sign-in without a network. */
export type SessionRecord = Credentials & SessionDetails;

interface Stores {
  keyStore: KeyStore;
  storage: KeyValueStorage<unknown>;
}

/** Returns `null` unless both halves exist: on iOS the key store outlives an uninstall. */
export async function loadSessionRecord({ keyStore, storage }: Stores): Promise<SessionRecord | null> {
  const credentials = await keyStore.getSecret(CREDENTIALS_NAME);
  if (credentials === null) return null;
  const [details] = (await storage.getMany([RECORD_STORAGE_KEY])) as [SessionDetails | undefined];
  return details ? { ...details, ...(JSON.parse(credentials) as Credentials) } : null;
}

export async function saveSessionRecord({ keyStore, storage }: Stores, record: SessionRecord): Promise<void> {
  const { token, accountKey, ...details } = record;
  await storage.writeBatch([[RECORD_STORAGE_KEY, details]]);
  await keyStore.setSecret(CREDENTIALS_NAME, JSON.stringify({ token, accountKey }));
}

/** The credentials go first, so that the next start completes an interrupted wipe. */
export async function wipeDevice({ keyStore, storage }: Stores): Promise<void> {
  await keyStore.deleteSecret(CREDENTIALS_NAME);
  await storage.clear();
}

export async function wipeForum({ storage }: Stores): Promise<void> {
  const keys = await storage.listKeys('');
  const forumKeys = keys.filter((key) => !RETAINED_PREFIXES.some((prefix) => key.startsWith(prefix)));
  await storage.writeBatch(forumKeys.map((key) => [key, null]));
}
